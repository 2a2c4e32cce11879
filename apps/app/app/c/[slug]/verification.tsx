export { VerificationScreen as default } from '@/features/verification/verification-screen';
