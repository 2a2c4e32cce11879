import { COMMUNICATIONS_TOPIC, MAX_ATTACHMENTS, type communications } from '@rollbook/contract/announcements';
import type { Channel } from '@rollbook/contract/channels';
import { LIMITS } from '@rollbook/contract/limits';
import { sumOf } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import { conflict, found, newId, Refusal, toRichText, type Member, type Tx } from '#platform';
import { withPlainMarks } from '../merge';
import { attachmentsOf, selectManaged } from '../queries';
import { updateAnnouncement } from './update-announcement';

const NOTHING_YET = { turn: 0, queued: 0, sent: 0, delivered: 0, failed: 0, skipped: 0 };

const wordsOf = ({ title, body }: { title: string; body: string }) => ({
  title: withPlainMarks(title),
  body,
  content: toRichText(withPlainMarks(body)),
});

export async function lockDraft(tx: Tx<Member>, id: string) {
  const row = found(await selectManaged(tx, id).forUpdate().executeTakeFirst());
  if (row.box !== 'draft') throw conflict(`This announcement is already ${row.box}.`);
  return row;
}

async function setChannels({ db }: Tx, announcementId: string, channels: Channel[]) {
  await db.deleteFrom('announcementChannels').where('announcementId', '=', announcementId).execute();
  const rows = [...new Set(channels)].map((channel) => ({ ...NOTHING_YET, announcementId, channel }));
  if (rows.length > 0) await db.insertInto('announcementChannels').values(rows).execute();
}

export async function createDraft(tx: Tx<Member>, draft: Input<typeof communications.create>) {
  const id = newId();
  await tx.db
    .insertInto('announcements')
    .values({
      ...wordsOf(draft),
      id,
      noticeId: id,
      authorId: tx.actor.membership.id,
      box: 'draft',
      audience: draft.audience,
      recipients: 0,
      cancelled: false,
    })
    .execute();
  await setChannels(tx, id, draft.channels ?? ((await tx.mail.isSetUp(tx)) ? ['push', 'email'] : ['push']));
  tx.hint(COMMUNICATIONS_TOPIC);
  return { id };
}

export async function saveDraft(tx: Tx<Member>, draft: Input<typeof communications.save>) {
  await lockDraft(tx, draft.id);
  await updateAnnouncement(tx, draft.id, { ...wordsOf(draft), audience: draft.audience, problem: null });
  await setChannels(tx, draft.id, draft.channels);
}

export async function removeDraft(tx: Tx<Member>, { id }: { id: string }) {
  await lockDraft(tx, id);
  const fileIds = (await attachmentsOf(tx, { id })).map((file) => file.id);
  await tx.db.deleteFrom('announcements').where('id', '=', id).execute();
  await deleteFiles(tx, fileIds);
  tx.hint(COMMUNICATIONS_TOPIC);
}

export async function attach(tx: Tx<Member>, { id }: { id: string }, file: StoredFile) {
  await lockDraft(tx, id);
  const files = [...(await attachmentsOf(tx, { id })), file];
  if (files.length > MAX_ATTACHMENTS)
    throw conflict(`An announcement takes at most ${MAX_ATTACHMENTS} files.`);
  // Mail servers refuse much more than this.
  if (sumOf(files, 'sizeBytes') > LIMITS.uploadBytes)
    throw new Refusal(
      'too_large',
      'The files are too large together (max 10 MB). Link to one in the library.',
    );
  const fileId = await recordFile(tx, file, { isOwn: false });
  await tx.db.insertInto('announcementFiles').values({ announcementId: id, fileId }).execute();
  return { id: fileId };
}

export async function detach(tx: Tx<Member>, { id, fileId }: { id: string; fileId: string }) {
  await lockDraft(tx, id);
  found((await attachmentsOf(tx, { id })).find((file) => file.id === fileId));
  await tx.db.deleteFrom('announcementFiles').where('fileId', '=', fileId).execute();
  await deleteFiles(tx, [fileId]);
}
