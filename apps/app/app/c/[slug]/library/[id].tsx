export { FolderScreen as default } from '@/features/library/folder-screen';
