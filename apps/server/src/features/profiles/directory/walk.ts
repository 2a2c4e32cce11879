import { expressionBuilder, sql, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isCurrentOn, selectPeople } from '#features/members';
import { prepared, rowLimit, unindexed, type Db, type Reader, type Tables } from '#platform';
import type { Audience } from '../tables';

/** Every word from the one to the other, both included. */
export type Range = Record<'from' | 'to', string>;

/** Which index to walk, and which words those along it must have. */
export interface Route {
  index: 'memberships' | 'memberWords' | 'profileWords';
  /** The part of an index of words that is walked. */
  lead?: Range | undefined;
  allInName?: Range[];
  notAllInName?: Range[];
  inNameOrProfile?: Range[];
}
const TESTS = ['allInName', 'notAllInName', 'inNameOrProfile'] as const;

interface Walk extends Route {
  audience: Audience;
  chapterId: string | undefined;
  categoryId: string | undefined;
  after: { word: string; name: string; id: string };
  limit: number;
}

export const selectRange = (db: Db, kind: Audience | 'name', { from, to }: Range) =>
  db
    .selectFrom(kind === 'name' ? 'memberWords' : 'profileWords')
    .select('word')
    .where('kind', '=', kind)
    .where('word', '>=', from)
    .where('word', '<=', to);

const isPast = (columns: string[], position: string[]) =>
  sql<SqlBool>`(${sql.join(columns.map((column) => sql.ref(column)))}) > (${sql.join(position)})`;

/** It may depend on the shape of the walk alone. Every value comes from `arg`. */
function selectWalk(db: Db, { index, audience, ...walk }: Walk, arg: (name: string) => string) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const personId = sql.ref<string>(index === 'memberships' ? 'memberships.id' : 'hits.personId');
  const hasWord = (kind: Audience | 'name', range: string) =>
    eb.exists(
      selectRange(db, kind, { from: arg(`${range}From`), to: arg(`${range}To`) }).where(
        'personId',
        '=',
        personId,
      ),
    );
  // SQLite plans a statement again each time a whole pattern is passed as a parameter.
  const containing = (start: string, range: string) =>
    sql<string>`(${sql.lit(`%${start}`)} || ${arg(`${range}From`)} || '%')`;
  // Either way the index that is walked turns most people down by itself.
  const inName = (range: string) =>
    index === 'memberships'
      ? eb(unindexed('memberships.sortName'), 'like', containing('', range)).and(hasWord('name', range))
      : eb(sql.ref('hits.allWords'), 'like', containing(' ', range));
  const rangesOf = (test: (typeof TESTS)[number]) => (walk[test] ?? []).map((_, n) => test + String(n));
  const inGroups = (['chapterId', 'categoryId'] as const)
    .filter((group) => walk[group])
    .map((group, place) => {
      const column = `memberships.${group}` as const;
      return eb(index === 'memberships' && place === 0 ? column : unindexed(column), '=', arg(group));
    });

  const people = selectPeople(db)
    .leftJoin('profiles', 'profiles.membershipId', 'memberships.id')
    .select(`${audience === 'members' ? 'membersSummary' : 'publicSummary'} as summary`)
    .where(eb.and(rangesOf('allInName').map(inName)))
    .where(eb.and(walk.notAllInName ? [eb.not(eb.and(rangesOf('notAllInName').map(inName)))] : []))
    .where(
      eb.and(rangesOf('inNameOrProfile').map((range) => eb.or([inName(range), hasWord(audience, range)]))),
    )
    .where(eb.and([...inGroups, isCurrentOn(arg('today'))]))
    .where('listed', 'is distinct from', false)
    .limit(rowLimit(walk.limit));
  if (index === 'memberships') {
    return people
      .select(sql.lit('').as('word'))
      .where(isPast(['memberships.sortName', 'memberships.id'], [arg('name'), arg('id')]))
      .orderBy('memberships.sortName')
      .orderBy('memberships.id');
  }
  return (
    people
      .innerJoin(`${index as 'profileWords'} as hits`, 'hits.personId', 'memberships.id')
      .select('hits.word')
      .where(sql.ref('hits.kind'), '=', index === 'memberWords' ? 'name' : audience)
      .where(isPast(['hits.word', 'hits.personName', 'hits.personId'], [arg('word'), arg('name'), arg('id')]))
      .where('hits.word', '<=', arg('to'))
      // Someone with two words in the range is found under the first.
      .where('hits.wordBefore', '<', arg('from'))
      .orderBy('hits.word')
      .orderBy('hits.personName')
      .orderBy('hits.personId')
  );
}

const prepareWalk = (walk: Walk) =>
  prepared((db, args: Record<string, string>) => selectWalk(db, walk, (name) => args[name] as string));
const walks = new LRUCache<string, ReturnType<typeof prepareWalk>>({ max: 200 });

/** Walks one index, in its order, until enough people have passed. The query is built once for each shape. */
export function readWalk(ctx: Reader, walk: Walk) {
  const { index, audience, lead, chapterId = '', categoryId = '', after, limit } = walk;
  const shape = [
    index,
    audience,
    !chapterId,
    !categoryId,
    limit,
    ...TESTS.map((test) => walk[test]?.length),
  ].join();
  const read = walks.get(shape) ?? prepareWalk(walk);
  walks.set(shape, read);

  const args: Record<string, string> = { today: ctx.today, chapterId, categoryId, ...lead, ...after };
  for (const test of TESTS)
    walk[test]?.forEach(({ from, to }, n) => {
      args[`${test}${n}From`] = from;
      args[`${test}${n}To`] = to;
    });
  return read(ctx, args);
}
