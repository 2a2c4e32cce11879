export { DirectoryLayout as default } from '@/features/profiles/directory-layout';
