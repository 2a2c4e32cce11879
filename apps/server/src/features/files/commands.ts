import { isBeingBackedUp, job, later, type Tx } from '#platform';
import { isStranger } from './receive';
import { releasePlace, removeBytes, type StoredFile } from './store';

/**
 * Only a logo is public. Every other file needs a signed address. A file about someone else is not the uploader's own,
 * and so stays out of their "download my data".
 */
export async function recordFile(
  tx: Tx,
  file: StoredFile,
  { isPublic = false, isOwn = true, isLoose = false } = {},
): Promise<string> {
  const { db, actor, now } = tx;
  await db
    .insertInto('files')
    .values({
      ...file,
      ownerId: isOwn ? actor.user?.id : null,
      byStranger: isStranger(actor),
      isPublic,
      isLoose,
      uploadedAt: now,
    })
    .execute();
  await releasePlace(tx, file.storagePath);
  return file.id;
}

/** Call once nothing points at them. The bytes go after commit. */
export async function deleteFiles(tx: Tx, ids: (string | null | undefined)[]) {
  const given = ids.filter((id) => typeof id === 'string');
  if (given.length === 0) return;
  const deleted = await tx.db.deleteFrom('files').where('id', 'in', given).returning('storagePath').execute();
  await removeStoredFiles.enqueue(tx, { storagePaths: deleted.map(({ storagePath }) => storagePath) });
}

export const removeStoredFiles = job(
  'remove stored files',
  { needs: 'storage', insistent: true },
  async (ctx, { storagePaths }: { storagePaths: string[] }): Promise<void> => {
    if (await isBeingBackedUp(ctx))
      return ctx.transaction((tx) =>
        removeStoredFiles.enqueue(tx, { storagePaths }, later(tx.now, { minutes: 5 })),
      );
    for (const storagePath of storagePaths) await removeBytes(ctx, storagePath);
  },
);

/** What a deleted account uploaded for the community, such as its logo, stays and belongs to nobody. */
export async function disownFiles(tx: Tx, userId: string) {
  const loose = await tx.db
    .selectFrom('files')
    .select('id')
    .where((eb) => eb.and({ ownerId: userId, isLoose: true }))
    .execute();
  await deleteFiles(
    tx,
    loose.map(({ id }) => id),
  );
  await tx.db.updateTable('files').set({ ownerId: null }).where('ownerId', '=', userId).execute();
}
