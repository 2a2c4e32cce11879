export { DocumentScreen, FolderScreen, LibraryScreen } from './screens';
