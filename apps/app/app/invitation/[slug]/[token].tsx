export { InvitationScreen as default } from '@/features/invitations/invitation-screen';
