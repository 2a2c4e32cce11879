import { MAY_LEAVE, type AtRisk } from '@rollbook/contract/analytics';
import { addToDay } from '@rollbook/contract/calendar';
import type { MemberFilter } from '@rollbook/contract/members';
import type { PageInput } from '@rollbook/contract/schemas';
import { criteriaOf, criterion, exportTable, FOR_LIFE, pageOfRoll, setMarks } from '#features/members';
import {
  everyPage,
  readPage,
  recurringJob,
  todayIn,
  unindexed,
  type Context,
  type Member,
  type Reader,
} from '#platform';
import { checkIns } from './history/engagement';
import { placesTaken } from './history/learning';

// Noting each post or reaction as it happens would slow it. Instead a job looks at those who seem quiet, and marks
// them with the last day on which they took part.

const MARK = 'tookPart';
const PEOPLE_AT_ONCE = 50;

async function quietAndEnding(ctx: Reader, daysAhead = 0) {
  const since = addToDay(ctx.today, { days: daysAhead - MAY_LEAVE.quietFor });
  return [
    ...(await criteriaOf(ctx, { status: 'active', expiresWithin: MAY_LEAVE.endsWithin + daysAhead })),
    criterion.not(criterion.hasMark(MARK, since, FOR_LIFE)),
  ];
}

export const riskCriteria = async (ctx: Reader, { risk }: MemberFilter) => (risk ? quietAndEnding(ctx) : []);

const selectMarked = ({ db }: Reader) =>
  db
    .selectFrom('memberships')
    .select((eb) => [
      'id',
      eb
        .selectFrom('memberMarks')
        .select('value')
        .whereRef('membershipId', '=', 'memberships.id')
        .where('mark', '=', MARK)
        .as('tookPartOn'),
    ]);

export const listMayLeave = (ctx: Context<Member>, { limit, after }: PageInput) =>
  pageOfRoll(ctx, { limit, after, risk: 'may_leave', sort: 'expiry' }, (ids) => readAtRisk(ctx, ids));

async function readAtRisk(ctx: Reader, ids: string[]) {
  const query = selectMarked(ctx)
    .where('id', 'in', ids)
    .select(['name', 'number', 'expiresOn', 'joinedOn', 'userId'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('bills')
            .select('bills.id')
            .whereRef('membershipId', '=', 'memberships.id')
            .where(unindexed('state'), '=', 'open')
            .where('dueOn', '<', ctx.today),
        )
        .as('isOverdue'),
    );
  const aYearAgo = addToDay(ctx.today, { years: -1 });
  return (await query.execute()).map((row): AtRisk => ({
    ...row,
    reasons: Object.entries({
      'Has never taken part': !row.tookPartOn,
      [`Has not taken part for over ${MAY_LEAVE.quietFor} days`]: row.tookPartOn,
      'Has no account': !row.userId,
      'In their first year': row.joinedOn > aYearAgo,
      'Has an overdue bill': row.isOverdue,
    }).flatMap(([reason, holds]) => (holds ? reason : [])),
  }));
}

export const exportMayLeave = exportTable('Who may leave', listMayLeave, () => ({
  Name: ({ name }) => name,
  Number: ({ number }) => number,
  'Term ends': ({ expiresOn }) => ({ day: expiresOn }),
  'Last took part': ({ tookPartOn }) => tookPartOn && { day: tookPartOn },
  Reasons: ({ reasons }) => reasons.join('; '),
}));

/** By the ways of taking part that make an active member. */
async function lastDaysOf({ db, community }: Reader, ids: string[]) {
  const { fn, dynamic } = db;
  const them = dynamic.ref('memberships.id');
  const latest = (column: string) => fn.max(unindexed(column)).as('latest');
  const rows = await db
    .selectFrom('memberships')
    .select([
      'id',
      db.selectFrom('posts').select(latest('posts.createdAt')).whereRef('authorId', '=', them).as('posted'),
      db
        .selectFrom('comments')
        .select(latest('comments.createdAt'))
        .whereRef('authorId', '=', them)
        .as('commented'),
      db.selectFrom('reactions').select(latest('givenOn')).whereRef('reactorId', '=', them).as('reacted'),
      db.selectFrom('videoViews').select(latest('day')).whereRef('membershipId', '=', them).as('watched'),
      checkIns(db).select(latest('startsAt')).whereRef('membershipId', '=', them).as('attended'),
      placesTaken(db).select(latest('lastActiveAt')).whereRef('membershipId', '=', them).as('studied'),
    ])
    .where('id', 'in', ['', ...ids])
    .execute();
  const asDay = (when: string | null) =>
    when?.includes('T') ? todayIn(community.timeZone, when) : (when ?? '');
  return new Map(rows.map(({ id, ...ways }) => [id, Object.values(ways).map(asDay).sort().at(-1)]));
}

async function markWhoTookPart(ctx: Context) {
  // A day ahead, so that nobody joins the list at midnight without having been looked at.
  const criteria = await quietAndEnding(ctx, 1);
  const people = selectMarked(ctx)
    .where('expiresOn', '>=', ctx.today)
    .where('expiresOn', '<=', addToDay(ctx.today, { days: MAY_LEAVE.endsWithin + 1 }))
    .where((eb) => eb.and(criteria.map(({ condition }) => condition)));
  const pageAfter = (after?: string) =>
    readPage(people, { limit: PEOPLE_AT_ONCE, after }, { order: ['expiresOn', 'id'] });
  for await (const page of everyPage(pageAfter)) {
    if (page.length === 0 || ctx.stopping.aborted) return;
    const lastDays = await lastDaysOf(
      ctx,
      page.map(({ id }) => id),
    );
    const marks = page.flatMap(({ id, tookPartOn }) => {
      const day = lastDays.get(id);
      return day && day !== tookPartOn ? { id, mark: MARK, value: day } : [];
    });
    if (marks.length > 0) await ctx.transaction((tx) => setMarks(tx, marks));
  }
}

export const markingWhoTookPart = recurringJob(
  'note who has taken part',
  { everyMinutes: 60 },
  async (ctx) => {
    for (const community of await ctx.db.selectFrom('communities').selectAll().execute())
      await markWhoTookPart(ctx.within(community));
  },
);
