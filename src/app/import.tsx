export { ImportScreen as default } from '@/components/feature/import/ImportScreen';
