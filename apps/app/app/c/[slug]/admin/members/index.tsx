export { MembersScreen as default } from '@/features/home/members-screen';
