export { ReviewScreen as default } from '@/features/verification/review-screen';
