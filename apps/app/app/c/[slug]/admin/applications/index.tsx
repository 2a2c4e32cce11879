export { QueueScreen as default } from '@/features/applications/review/queue-screen';
