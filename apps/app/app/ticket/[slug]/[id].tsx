export { GuestTicketScreen as default } from '@/features/events/guest-screens';
