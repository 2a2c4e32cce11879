import { bulkAction, type MembershipRow } from '#features/members';
import type { Tx } from '#platform';
import { permissions } from '../access';
import { moveTo } from './move-to';

const LEADS_TO = { ask: 'pending', withdraw: 'withdrawn' } as const;

/** Passes over those to whom the deed does not apply, and says to how many it did. */
export async function applyToAll(
  tx: Tx,
  deed: keyof typeof LEADS_TO,
  locked: MembershipRow[],
  note?: string,
) {
  const rows = await tx.db
    .selectFrom('verifications')
    .select(['membershipId', 'status'])
    .where(
      'membershipId',
      'in',
      locked.map(({ id }) => id),
    )
    .execute();
  const statuses = new Map(rows.map(({ membershipId, status }) => [membershipId, status]));
  const ids = locked
    .filter((person) => permissions(tx.actor, person, statuses.get(person.id))[deed])
    .map(({ id }) => id);
  await moveTo(tx, LEADS_TO[deed], ids, note);
  return ids.length;
}

export const asking = bulkAction<{ note: string }>('ask many to verify', {
  duty: 'membership',
  apply: (tx, people, { note }) => applyToAll(tx, 'ask', people, note),
});

export const withdrawing = bulkAction('withdraw many verifications', {
  duty: 'membership',
  apply: (tx, people) => applyToAll(tx, 'withdraw', people),
});
