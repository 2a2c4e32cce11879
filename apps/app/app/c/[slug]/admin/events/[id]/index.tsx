export { OfficeEventScreen as default } from '@/features/events/office/event-screen';
