export { CommunicationsScreen as default } from '@/features/announcements/office/communications-screen';
