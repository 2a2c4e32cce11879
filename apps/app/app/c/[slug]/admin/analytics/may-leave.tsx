export { MayLeaveScreen as default } from '@/features/analytics/may-leave-screen';
