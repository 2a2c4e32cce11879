export { OverviewScreen as default } from '@/features/courses/overview/overview-screen';
