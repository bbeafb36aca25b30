export { JoinScreen as default } from '@/features/team/joining/JoinScreen';
