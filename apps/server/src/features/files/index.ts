import { files } from '@rollbook/contract/files';
import { anyone, read, type Feature } from '#platform';
import { removeStoredFiles } from './commands';
import { downloadFile } from './download';
import createFiles from './migrations/0004-files';

export const filesFeature: Feature = {
  migrations: [createFiles],
  routes: [read(files.download, anyone, downloadFile)],
  jobs: [removeStoredFiles],
};

export { deleteFiles, disownFiles, recordFile } from './commands';
export { describeDownload } from './download';
export { presentDocument, presentPicture, presentPublicPicture } from './present';
export { receiveFile, receiveStaffFile } from './receive';
export { storeFile, type StoredFile } from './store';
