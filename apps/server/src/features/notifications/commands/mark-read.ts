import { inboxTopic } from '@rollbook/contract/notifications';
import type { Member, Tx } from '#platform';

export async function markRead(tx: Tx<Member>, { id }: { id?: string }) {
  const membershipId = tx.actor.membership.id;
  await tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ membershipId, id, read: false }))
    .execute();
  tx.hint(inboxTopic(membershipId));
}
