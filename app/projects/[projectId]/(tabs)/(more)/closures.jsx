export { ClosuresScreen as default } from '@/features/closures/ClosuresScreen';
