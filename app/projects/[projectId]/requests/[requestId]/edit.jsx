export { EditRequestScreen as default } from '@/features/requests/form/EditRequestScreen';
