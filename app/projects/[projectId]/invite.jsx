export { InviteScreen as default } from '@/features/team/invitations/InviteScreen';
