export { PublicEventScreen as default } from '@/features/events/guest-screens';
