export { NewProjectScreen as default } from '@/features/shell/onlineRoutes';
