export { SiteListScreen as default } from '@/features/setup/SiteListScreen';
