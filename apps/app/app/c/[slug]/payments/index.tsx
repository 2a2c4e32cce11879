export { MyPaymentsScreen as default } from '@/features/dues/my-payments-screen';
