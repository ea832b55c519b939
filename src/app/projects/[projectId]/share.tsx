export { ShareScreen as default } from '@/components/feature/sharing/ShareScreen';
