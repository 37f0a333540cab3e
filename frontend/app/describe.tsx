export { DescribeScreen as default } from '@/components/traits/DescribeScreen';
