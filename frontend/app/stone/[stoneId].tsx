export { StoneProfileScreen as default } from '@/components/profile/StoneProfileScreen';
