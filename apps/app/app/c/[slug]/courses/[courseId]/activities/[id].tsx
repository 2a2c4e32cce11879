export { ActivityScreen as default } from '@/features/activities/activity-screen';
