export { ViewerScreen as default } from '@/components/feature/sharing/ViewerScreen';
