export { BillScreen as default } from '@/features/payments/bill-screen';
