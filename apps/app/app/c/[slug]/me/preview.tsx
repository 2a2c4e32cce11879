export { PreviewScreen as default } from '@/features/profiles/preview-screen';
