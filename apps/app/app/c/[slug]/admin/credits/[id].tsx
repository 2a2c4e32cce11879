export { ClaimScreen as default } from '@/features/credits/office/claim-screen';
