export { ProjectScreen as default } from '@/components/feature/projects/ProjectScreen';
