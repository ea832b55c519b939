export { SpaceTypesScreen as default } from '@/components/feature/space-types/SpaceTypesScreen';
