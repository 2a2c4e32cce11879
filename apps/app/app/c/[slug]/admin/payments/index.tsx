export { PaymentsScreen as default } from '@/features/payments/office/payments-screen';
