export { RecoveryCodeScreen as default } from '@/components/account/SignInScreen';
