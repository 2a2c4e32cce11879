import type { Duty } from '@rollbook/contract/roles';
import { newId, type Tx } from '#platform';
import { updateMembership } from './save-membership';

/** Only staff hold duties, so whoever is given one becomes staff. */
export async function grantDuty(
  tx: Tx,
  membershipId: string,
  grant: { duty: Duty; chapterId?: string | null; endsOn?: string | null },
) {
  await tx.db
    .insertInto('duties')
    .values({ ...grant, id: newId(), membershipId })
    .execute();
  await updateMembership(tx, membershipId, { role: 'staff' });
}
