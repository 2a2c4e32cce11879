export { DocumentScreen as default } from '@/features/library/lazy-screens';
