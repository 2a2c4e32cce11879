export { ClaimsScreen as default } from '@/features/credits/office/claims-screen';
