export { FolderScreen as default } from '@/features/library/lazy-screens';
