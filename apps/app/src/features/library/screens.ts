export { DocumentScreen } from './document-screen';
export { FolderScreen } from './folder-screen';
export { LibraryScreen } from './library-screen';
