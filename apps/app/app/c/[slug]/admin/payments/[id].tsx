export { OfficeBillScreen as default } from '@/features/payments/office/bill-screen';
