import { SETTINGS_TOPIC } from '@rollbook/contract/communities';
import type { Tx } from '#platform';

export async function requireTwoStep(tx: Tx, staffNeedTwoStep: boolean) {
  await tx.db
    .updateTable('communities')
    .set({ staffNeedTwoStep })
    .where('id', '=', tx.community.id)
    .execute();
  tx.hint(SETTINGS_TOPIC);
}
