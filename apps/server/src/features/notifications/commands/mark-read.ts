import { communityPath } from '@rollbook/contract/links';
import { inboxTopic } from '@rollbook/contract/notifications';
import type { Member, Tx } from '#platform';

export async function markRead(tx: Tx<Member>, which: { id?: string; deepLink?: string }) {
  const membershipId = tx.actor.membership.id;
  await tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ membershipId, ...which }))
    .where('read', '=', (eb) => eb.lit(false))
    .execute();
  tx.hint(inboxTopic(membershipId));
}

/** For when the actor has seen, on the screen at this path, what the notifications told of. */
export const markReadAbout = (tx: Tx<Member>, path: string[]) =>
  markRead(tx, { deepLink: communityPath(tx.community.slug, ...path) });
