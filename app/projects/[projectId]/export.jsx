export { ExportScreen as default } from '@/features/shell/onlineRoutes';
