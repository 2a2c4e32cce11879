export { NewBillScreen as default } from '@/features/payments/office/new-bill-screen';
