import { SETTINGS_TOPIC } from '@rollbook/contract/communities';
import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import type { Tx } from '#platform';

export async function setLogo(tx: Tx, file: StoredFile | null) {
  const { id } = tx.community;
  const before = await tx.db
    .selectFrom('communities')
    .select('logoId')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const logoId = file && (await recordFile(tx, file, { isPublic: true }));
  await tx.db.updateTable('communities').set({ logoId }).where('id', '=', id).execute();
  await deleteFiles(tx, [before.logoId]);
  tx.hint(SETTINGS_TOPIC);
}
