export { QueueScreen as default } from '@/features/activities/faculty/queue-screen';
