export { AlreadyAMemberScreen as default } from '@/features/invitations/already-a-member-screen';
