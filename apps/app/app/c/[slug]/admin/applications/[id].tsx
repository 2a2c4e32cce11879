export { ReviewScreen as default } from '@/features/applications/review/review-screen';
