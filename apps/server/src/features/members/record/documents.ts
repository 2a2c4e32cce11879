import type { Document } from '@rollbook/contract/files';
import { memberTopics } from '@rollbook/contract/members';
import { deleteFiles, presentDocument, recordFile, type StoredFile } from '#features/files';
import { conflict, found, slot, wholeList, type Member, type Reader, type Tx } from '#platform';
import { logActivity } from '../activity-log';
import { getMember } from '../queries';
import { lockRecord } from './details';

const MAX_ATTACHED = 200;

type SentFile = Omit<Document, 'url'> & { uploadedAt: string; source: string };

/** The files that a person has sent the office through a higher feature. */
export const sentDocuments =
  slot<(ctx: Reader, membershipId: string) => Promise<SentFile[]>>('sentDocuments');

export const attachedTo = ({ db }: Reader, membershipId: string) =>
  db
    .selectFrom('recordDocuments')
    .innerJoin('files', 'files.id', 'recordDocuments.fileId')
    .selectAll('files')
    .where('membershipId', '=', membershipId)
    .execute();

export async function listDocuments(ctx: Reader<Member>, input: { id: string }) {
  const { id } = await getMember(ctx, input);
  const present = (file: SentFile, remove: boolean) => ({
    file: presentDocument(ctx, file),
    source: file.source,
    at: file.uploadedAt,
    can: { remove },
  });
  const sent = await Promise.all(ctx.provided(sentDocuments).map((sentBy) => sentBy(ctx, id)));
  const documents = [
    ...(await attachedTo(ctx, id)).map((file) =>
      present({ ...file, source: 'Attached by the office' }, true),
    ),
    ...sent.flat().map((file) => present(file, false)),
  ];
  return wholeList(documents.sort((a, b) => b.at.localeCompare(a.at)));
}

export async function attachDocument(tx: Tx<Member>, { id }: { id: string }, file: StoredFile) {
  await lockRecord(tx, id, 'edit');
  if ((await attachedTo(tx, id)).length >= MAX_ATTACHED)
    throw conflict(`A record holds at most ${MAX_ATTACHED} attached documents. Delete one first.`);
  const fileId = await recordFile(tx, file, { isOwn: false });
  await tx.db.insertInto('recordDocuments').values({ membershipId: id, fileId }).execute();
  await logActivity(tx, id, 'Document attached', { detail: file.name });
  tx.hint(memberTopics.roll, id);
  return { id: fileId };
}

export async function detachDocument(tx: Tx<Member>, { id, fileId }: { id: string; fileId: string }) {
  await lockRecord(tx, id, 'edit');
  const { name } = found((await attachedTo(tx, id)).find((file) => file.id === fileId));
  await deleteFiles(tx, [fileId]);
  await logActivity(tx, id, 'Document deleted', { detail: name });
  tx.hint(memberTopics.roll, id);
}
