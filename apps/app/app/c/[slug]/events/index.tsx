export { EventsScreen as default } from '@/features/events/events-screen';
