export { ProjectDetailsScreen as default } from '@/features/setup/ProjectDetailsScreen';
