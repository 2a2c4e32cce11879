export { MemberRecordScreen as default } from '@/features/home/member-record-screen';
