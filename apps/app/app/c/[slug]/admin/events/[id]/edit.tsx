export { EditEventScreen as default } from '@/features/events/office/plan-screens';
