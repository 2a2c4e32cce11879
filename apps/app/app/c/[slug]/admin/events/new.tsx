export { NewEventScreen as default } from '@/features/events/office/plan-screens';
