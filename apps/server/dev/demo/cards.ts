import { standingOf } from '#features/members';
import { later, newId } from '#platform';
import type { Demo } from './roll';

const ARRIVALS = 12;

/** The door of yesterday's lecture. */
export async function seedScans({ ctx, people, crowd }: Demo) {
  const arrivals = [
    ...crowd.slice(-ARRIVALS),
    people.faculty.id,
    null,
    people.colleague.id,
    people.member.id,
  ];
  await ctx.transaction(async (tx) => {
    for (const [index, membershipId] of arrivals.entries()) {
      await tx.db
        .insertInto('scans')
        .values({
          id: newId(),
          scannerId: people.staff.id,
          membershipId,
          method: index % 5 === 0 ? 'number' : 'code',
          finding: membershipId ? (await standingOf(tx, membershipId)).status : 'unknown_code',
          at: later(tx.now, { days: -1, minutes: index }),
        })
        .execute();
    }
  });
}
