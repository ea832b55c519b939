export { ProjectListScreen as default } from '@/components/feature/projects/ProjectListScreen';
