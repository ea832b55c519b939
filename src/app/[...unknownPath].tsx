export { NotFoundScreen as default } from '@/components/feature/shell/NotFoundScreen';
