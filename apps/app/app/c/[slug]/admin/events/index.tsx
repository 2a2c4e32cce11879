export { OfficeEventsScreen as default } from '@/features/events/office/events-screen';
