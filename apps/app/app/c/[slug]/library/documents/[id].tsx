export { DocumentScreen as default } from '@/features/library/document-screen';
