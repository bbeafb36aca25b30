export { JoinRequestsScreen as default } from '@/features/team/joining/JoinRequestsScreen';
