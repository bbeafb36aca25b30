export { DeleteAccountScreen as default } from '@/features/leaving/DeleteAccountScreen';
