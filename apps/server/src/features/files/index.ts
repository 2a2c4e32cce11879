import { files } from '@rollbook/contract/files';
import { anyone, read, type Feature } from '#platform';
import { removeStoredFiles } from './commands';
import { downloadFile } from './download';
import { dropIfUnattached } from './loose';
import createFiles from './migrations/0004-files';
import createVideoFiles from './migrations/0140-video-files';
import createUploadLocks from './migrations/0230-upload-locks';
import createArrivingFiles from './migrations/0232-arriving-files';
import { clearOrphans } from './orphans';
import { prepareVideo } from './video/jobs';
import { videoRoutes } from './video/routes';
import { clearScratch } from './video/scratch';

export const filesFeature: Feature = {
  migrations: [createFiles, createVideoFiles, createUploadLocks, createArrivingFiles],
  routes: [read(files.download, anyone, downloadFile), ...videoRoutes],
  jobs: [removeStoredFiles, dropIfUnattached, prepareVideo, clearScratch, clearOrphans],
};

export { deleteFiles, disownFiles, recordFile } from './commands';
export { describeDownload } from './download';
export { attachFiles, idsOnlyIn, keepLoose, takeLoose, type Attachment } from './loose';
export { dropUnfinishedUploads, NAMED_FILES } from './named';
export { documentWith, presentDocument, presentPicture, presentPublicPicture } from './present';
export { receiveFile, receiveStaffFile, receiveUnreadFile } from './receive';
export { storeFile, type StoredFile } from './store';
export { videoUses } from './video/access';
export { videoWatched } from './video/playback';
export { presentVideo, videosById } from './video/present';
export { claimVideo } from './video/upload';
