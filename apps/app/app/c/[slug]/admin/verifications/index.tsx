export { QueueScreen as default } from '@/features/verification/queue-screen';
