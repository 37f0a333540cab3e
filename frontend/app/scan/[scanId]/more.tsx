export { MoreMatchesScreen as default } from '@/components/scan/MoreMatchesScreen';
