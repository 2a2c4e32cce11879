export { DirectoryIndex as default } from '@/features/profiles/directory-screen';
