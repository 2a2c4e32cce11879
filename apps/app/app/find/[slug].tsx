export { FindMemberScreen as default } from '@/features/profiles/find-member-screen';
