import { privacy } from '@rollbook/contract/privacy';
import { isOwner, onRecord, read, signedIn, write } from '#platform';
import { downloadArchive, prepareArchive } from './archive';
import { confirmDeletion, deleteAccount } from './commands/delete-account';
import { leaveCommunity } from './commands/leave-community';
import { gatherData, previewDeletion } from './queries';
import { getRetention, setRetention } from './retention';

export const routes = [
  read(privacy.data, signedIn, (ctx) => gatherData(ctx, ctx.actor.user.id)),
  read(privacy.prepareArchive, signedIn, prepareArchive),
  read(privacy.archive, signedIn, downloadArchive),
  read(privacy.deletionPreview, signedIn, previewDeletion),
  write(privacy.deleteAccount, signedIn, { prepare: confirmDeletion, run: deleteAccount }),
  write(privacy.leave, onRecord, leaveCommunity),
  read(privacy.retention, isOwner, getRetention),
  write(privacy.setRetention, isOwner, setRetention),
];
