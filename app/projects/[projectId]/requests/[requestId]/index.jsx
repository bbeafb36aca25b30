export { RequestScreen as default } from '@/features/requests/detail/RequestScreen';
