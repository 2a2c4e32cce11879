export { AccountScreen as default } from '@/features/home/account-screen';
