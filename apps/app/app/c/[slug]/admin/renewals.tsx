export { RenewalsScreen as default } from '@/features/dues/renewals-screen';
