import { addToDay } from '@rollbook/contract/calendar';
import { addTerm, admitMember, createMembership, recordDeparture } from '#features/members';
import { insertAll, newId } from '#platform';
import { tickOff } from '../../src/features/setup/progress';
import { seededRandom } from '../large/random';
import { nameOf } from '../names';
import type { Demo } from './roll';
import { backOn } from './visit';

export const PAST_DAYS = 3 * 365;
const JOINERS = 130;

/** Three years of the roll: the crowd's earlier terms, and people who joined, renewed, lapsed and came back. */
export const seedPastRoll = ({ ctx, crowd, categories, chapters }: Demo) =>
  ctx.transaction(async (tx) => {
    const random = seededRandom(10);
    await tickOff(tx, { steps: ['import'] });
    const current = await tx.db.selectFrom('terms').selectAll().where('membershipId', 'in', crowd).execute();
    const people = await tx.db.selectFrom('memberships').select(['id', 'joinedOn']).execute();
    const joined = new Map(people.map(({ id, joinedOn }) => [id, joinedOn]));
    const earlier = current.flatMap(({ membershipId, categoryId, startsOn }) =>
      [1, 2, 3].map((ago) => ({
        id: newId(),
        membershipId,
        categoryId,
        startsOn: addToDay(startsOn, { years: -ago }),
        endsOn: addToDay(startsOn, { years: 1 - ago, days: -1 }),
        graceEndsOn: addToDay(startsOn, { years: 1 - ago, months: 1, days: -1 }),
      })),
    );
    await insertAll(
      tx.db,
      'terms',
      earlier.filter(({ membershipId, startsOn }) => startsOn >= (joined.get(membershipId) ?? '')),
    );

    const { chartered, student, fellow } = categories;
    for (let index = 0; index < JOINERS; index++) {
      // A few more join each year than the year before.
      const daysAgo = Math.round(PAST_DAYS * (1 - index / JOINERS) ** 1.15) + random.below(40);
      let startsOn = addToDay(tx.today, { days: -daysAgo });
      const categoryId = random.pick([chartered, chartered, chartered, student, student, fellow]);
      const chapterId = random.pick([chapters.london, chapters.london, chapters.north, chapters.overseas]);
      const term = () => ({ categoryId, startsOn, endsOn: addToDay(startsOn, { years: 1, days: -1 }) });
      const then = backOn(tx, startsOn);
      const id = await createMembership(then, { name: nameOf(crowd.length + index), categoryId, chapterId });
      await admitMember(then, id, term());
      for (let years = 1; ; years++) {
        const stays = random.chance(categoryId === student ? 0.6 : 0.7 + years * 0.08);
        startsOn = addToDay(startsOn, { years: 1, days: stays ? 0 : 60 + random.below(900) });
        if (startsOn > tx.today) break;
        await addTerm(tx, id, term());
      }
      if (index % 30 === 7)
        await recordDeparture(tx, id, 'resigned', addToDay(tx.today, { days: -(daysAgo >> 2) }));
    }
  });
