export { ImportScreen as default } from '@/features/shell/onlineRoutes';
