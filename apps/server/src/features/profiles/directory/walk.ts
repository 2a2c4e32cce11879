import { expressionBuilder, sql, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isCurrentOn, selectPeople } from '#features/members';
import { prepared, rowLimit, unindexed, type Db, type Reader, type Tables } from '#platform';
import type { Audience } from '../tables';

/** Every word from the one to the other, both included. */
export type Range = Record<'from' | 'to', string>;

/** A walk along one index, in its order, until enough people have passed every test. */
export interface Walk {
  index: 'memberships' | 'memberWords' | 'profileWords';
  audience: Audience;
  /** The part of an index of words that is walked. */
  lead?: Range | undefined;
  /** The profile has a word in each of these. */
  ranges: Range[];
  /** Along `memberWords` the name matches all of these. Along `profileWords` it does not, since those were found before. */
  namePrefixes: string[];
  chapterId: string | undefined;
  categoryId: string | undefined;
  after: { word: string; name: string; id: string };
  limit: number;
}

const isPast = (columns: string[], position: string[]) =>
  sql<SqlBool>`(${sql.join(columns.map((column) => sql.ref(column)))}) > (${sql.join(position)})`;

/** It may depend on the shape of the walk alone. Every value comes from `arg`. */
function selectWalk(db: Db, { index, audience, ...walk }: Walk, arg: (name: string) => string) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const inGroups = (['chapterId', 'categoryId'] as const)
    .filter((group) => walk[group])
    .map((group, place) => {
      const column = `memberships.${group}` as const;
      return eb(index === 'memberships' && place === 0 ? column : unindexed(column), '=', arg(group));
    });
  const people = selectPeople(db)
    .leftJoin('profiles', 'profiles.membershipId', 'memberships.id')
    .select(`${audience === 'members' ? 'membersSummary' : 'publicSummary'} as summary`)
    .where(eb.and([isCurrentOn(arg('today')), ...inGroups]))
    .where('listed', 'is distinct from', false)
    .limit(rowLimit(walk.limit));
  if (index === 'memberships') {
    return people
      .select(sql.lit('').as('word'))
      .where(isPast(['memberships.sortName', 'memberships.id'], [arg('name'), arg('id')]))
      .orderBy('memberships.sortName')
      .orderBy('memberships.id');
  }

  const personId = sql.ref<string>('hits.personId');
  const nameMatches = eb.and(
    walk.namePrefixes.map((_, n) => eb(sql.ref('allWords'), 'like', arg(`pattern${n}`))),
  );
  const tests = walk.ranges.map((_, n) =>
    eb.exists(
      selectRange(db, 'profileWords', audience, { from: arg(`from${n}`), to: arg(`to${n}`) }).where(
        'personId',
        '=',
        personId,
      ),
    ),
  );
  if (index === 'memberWords') {
    tests.push(nameMatches);
  } else if (walk.namePrefixes.length > 0) {
    const name = db
      .selectFrom('memberWords')
      .select('word')
      .where('personId', '=', personId)
      .where('kind', '=', 'name');
    tests.push(eb.not(eb.exists(name.where(nameMatches))));
  }
  return (
    people
      .innerJoin(`${index as 'profileWords'} as hits`, 'hits.personId', 'memberships.id')
      .select('hits.word')
      .where(sql.ref('hits.kind'), '=', kindIn(index, audience))
      .where(isPast(['hits.word', 'hits.personName', 'hits.personId'], [arg('word'), arg('name'), arg('id')]))
      .where('hits.word', '<=', arg('to'))
      // Someone with two words in the range is found under the first.
      .where('hits.wordBefore', '<', arg('from'))
      .where(eb.and(tests))
      .orderBy('hits.word')
      .orderBy('hits.personName')
      .orderBy('hits.personId')
  );
}

type WordIndex = Exclude<Walk['index'], 'memberships'>;

const kindIn = (index: WordIndex, audience: Audience) => (index === 'memberWords' ? 'name' : audience);

const selectRange = (db: Db, index: WordIndex, audience: Audience, { from, to }: Range) =>
  db
    .selectFrom(index)
    .select('word')
    .where('kind', '=', kindIn(index, audience))
    .where('word', '>=', from)
    .where('word', '<=', to);

const prepareWalk = (walk: Walk) =>
  prepared((db, args: Record<string, string>) => selectWalk(db, walk, (name) => args[name] as string));
const walks = new LRUCache<string, ReturnType<typeof prepareWalk>>({ max: 200 });

/** Building this query costs more than running it, so it is built once for each shape. */
export function readWalk(ctx: Reader, walk: Walk) {
  const { index, audience, lead, ranges, namePrefixes, chapterId = '', categoryId = '', after, limit } = walk;
  const shape = [index, audience, ranges.length, namePrefixes.length, !chapterId, !categoryId, limit].join();
  const read = walks.get(shape) ?? prepareWalk(walk);
  walks.set(shape, read);

  const args: Record<string, string> = { today: ctx.today, chapterId, categoryId, ...lead, ...after };
  ranges.forEach(({ from, to }, n) => Object.assign(args, { [`from${n}`]: from, [`to${n}`]: to }));
  namePrefixes.forEach((prefix, n) => (args[`pattern${n}`] = `% ${prefix}%`));
  return read(ctx, args);
}

const ENOUGH_TO_COMPARE = 1000;

const counterOf = (index: WordIndex) =>
  prepared((db, { audience, from, to }: Range & { audience: Audience }) =>
    db
      .selectFrom(
        selectRange(db, index, audience, { from, to }).limit(rowLimit(ENOUGH_TO_COMPARE)).as('some'),
      )
      .select(db.fn.countAll<number>().as('count')),
  );
const counters = { memberWords: counterOf('memberWords'), profileWords: counterOf('profileWords') };

/** The range with the fewest words, which is the shortest to walk. Of several long ones, the first. */
export async function shortest(ctx: Reader, index: WordIndex, audience: Audience, ranges: Range[]) {
  if (ranges.length < 2) return ranges[0];
  const counts: number[] = [];
  for (const range of ranges)
    counts.push((await counters[index](ctx, { audience, ...range }))[0]?.count ?? 0);
  return ranges[counts.indexOf(Math.min(...counts))];
}
