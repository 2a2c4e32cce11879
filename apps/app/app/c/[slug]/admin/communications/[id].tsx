export { CommunicationScreen as default } from '@/features/announcements/office/communication-screen';
