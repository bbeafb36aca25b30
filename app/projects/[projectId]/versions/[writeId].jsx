export { VersionsScreen as default } from '@/features/sync/VersionsScreen';
