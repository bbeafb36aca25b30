export { ProjectDetailsScreen as default } from '@/features/shell/onlineRoutes';
