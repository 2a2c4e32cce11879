export { AdminHubScreen as default } from '@/features/home/admin-hub-screen';
