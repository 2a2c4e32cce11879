import type { MemberFilter } from '@rollbook/contract/members';
import { criteriaOf, criterion, setMarks } from '#features/members';
import { groupBy, job, prepared, rowLimit, type Reader, type Tx } from '#platform';
import { cycleOn, measure, WHOLE, type Cycle } from './cycle';
import { requirementsOf } from './kinds';

// Each person is marked with their share of every category's requirement, so a change of category or a new cycle needs
// no work: someone with no mark for this cycle has earned nothing in it.

const PEOPLE_A_JOB = 200;

const markOf = (categoryId: string) => `credits ${categoryId}`;
const valueOf = ({ startsOn }: Cycle, share: number) => `${startsOn} ${String(share).padStart(4, '0')}`;

const lockPeople = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('memberships').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate(),
);
const readCredits = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('credits')
    .select(['membershipId', 'kindId', 'quarters', 'earnedOn'])
    .where('membershipId', 'in', ids),
);

/** Call once these people's credits have changed. */
export async function markStandings(tx: Tx, ids: string[]) {
  const requirements = (await requirementsOf(tx)).map((one) => ({ cycle: cycleOn(tx.today, one), ...one }));
  if (requirements.length === 0 || ids.length === 0) return;
  // Of two grants at once, the second waits here, and then counts both.
  await lockPeople(tx, { ids });
  const earned = groupBy(await readCredits(tx, { ids }), ({ membershipId }) => membershipId);
  const marks = [...new Set(ids)].flatMap((id) =>
    requirements.map(({ categoryId, needs, cycle }) => {
      const { share } = measure(needs, cycle, earned.get(id) ?? []);
      return { id, mark: markOf(categoryId), value: share > 0 ? valueOf(cycle, share) : '' };
    }),
  );
  await setMarks(tx, marks);
}

export const markingEveryone = job(
  'measure everyone’s credits',
  {},
  (ctx, { afterId }: { afterId: string }): Promise<void> =>
    ctx.transaction(async (tx) => {
      const people = tx.db.selectFrom('memberships').select('id').where('id', '>', afterId).orderBy('id');
      const ids = (await people.limit(rowLimit(PEOPLE_A_JOB)).execute()).map(({ id }) => id);
      await markStandings(tx, ids);
      const lastId = ids[PEOPLE_A_JOB - 1];
      if (lastId) await markingEveryone.enqueue(tx, { afterId: lastId });
    }),
);

/** Only active members whose category has a requirement have a standing. */
export async function standingCriteria(ctx: Reader, { credits: wanted }: MemberFilter) {
  if (!wanted) return [];
  const { all, any, not, hasMark } = criterion;
  const inCategories = [];
  for (const { categoryId, ...requirement } of await requirementsOf(ctx)) {
    const cycle = cycleOn(ctx.today, requirement);
    const reaches = (share: number) =>
      share > 0 ? hasMark(markOf(categoryId), valueOf(cycle, share), valueOf(cycle, WHOLE)) : all();
    const standings = {
      met: reaches(WHOLE),
      on_track: all(reaches(cycle.expected), not(reaches(WHOLE))),
      short: not(reaches(cycle.expected)),
    };
    inCategories.push(all(...(await criteriaOf(ctx, { categoryId })), standings[wanted]));
  }
  return [...(await criteriaOf(ctx, { status: 'active' })), any(...inCategories)];
}
