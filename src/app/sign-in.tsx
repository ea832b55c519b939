export { SignInScreen as default } from '@/components/feature/sharing/SignInScreen';
