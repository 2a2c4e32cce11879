export { EventScreen as default } from '@/features/home/event-screen';
