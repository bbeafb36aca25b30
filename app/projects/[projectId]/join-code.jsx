export { JoinCodeScreen as default } from '@/features/team/joining/JoinCodeScreen';
