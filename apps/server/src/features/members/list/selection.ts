import type { MemberFilter, Selection } from '@rollbook/contract/members';
import type { Duty } from '@rollbook/contract/roles';
import { expressionBuilder } from 'kysely';
import { reachOf, unindexed, type Member, type Reader, type Tables } from '#platform';
import { withinReach } from '../access';
import { narrowest, type Criterion } from './criteria';
import { criteriaOf, meetsAll } from './filter';
import { recordsFoundBy } from './search';

/** Counting reads every match, so looking candidates up beats walking the roll for longer than it does in a list. */
const FEW_TO_COUNT = 20_000;

/** What limits the actor to their chapters, if anything does. */
function reachCriteria({ db, actor }: Reader<Member>, duty: Duty): Criterion[] {
  const reach = reachOf(actor.membership, duty);
  if (reach === 'everywhere') return [];
  const candidates = db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => (reach.length > 0 ? eb('chapterId', 'in', reach) : eb.lit(false)));
  return [{ condition: withinReach(actor, duty), candidates, isExact: true }];
}

async function criteriaOfFilter(ctx: Reader<Member>, filter: MemberFilter): Promise<Criterion[]> {
  const search = recordsFoundBy(filter.q);
  return [
    // Who matches a condition on a record field gives its value away, and that is for the membership duty alone.
    ...(filter.fields ? reachCriteria(ctx, 'membership') : []),
    ...(await criteriaOf(ctx, filter)),
    ...(search ? [search] : []),
  ];
}

async function criteriaOfSelection(
  ctx: Reader<Member>,
  selection: Selection,
  duty: Duty | null,
): Promise<Criterion[]> {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const reach = duty ? reachCriteria(ctx, duty) : [];
  if ('ids' in selection) return [{ condition: meetsAll(reach).and('memberships.id', 'in', selection.ids) }];
  return [
    ...reach,
    ...(await criteriaOfFilter(ctx, selection.filter)),
    ...(selection.except?.length ? [{ condition: eb('memberships.id', 'not in', selection.except) }] : []),
  ];
}

async function conditionOf(ctx: Reader, criteria: Criterion[]) {
  const lead = await narrowest(ctx, criteria);
  const rest = meetsAll(criteria.filter((criterion) => criterion !== lead || !criterion.isExact));
  return lead?.candidates ? rest.and('memberships.id', 'in', lead.candidates) : rest;
}

/** A condition on `memberships`: those of the selection over whom the actor holds the duty, or with none all of it. */
export const isSelected = async (ctx: Reader<Member>, selection: Selection, duty: Duty | null) =>
  conditionOf(ctx, await criteriaOfSelection(ctx, selection, duty));

/** Asked of everyone, a look-up for each costs more than reading the candidates once. */
function forCounting(criterion: Criterion): Criterion {
  const { looksUp, candidates, condition } = criterion;
  const eb = expressionBuilder<Tables, 'memberships'>();
  return {
    ...criterion,
    fewIs: FEW_TO_COUNT,
    condition: looksUp && candidates ? eb(unindexed('memberships.id'), 'in', candidates) : condition,
  };
}

export async function countSelected(ctx: Reader<Member>, selection: Selection, duty: Duty) {
  const { db } = ctx;
  const criteria = await criteriaOfSelection(ctx, selection, duty);
  const [only, another] = criteria;
  const matches =
    (!another && only?.isExact && only.candidates) ||
    db
      .selectFrom('memberships')
      .select('id')
      .where(await conditionOf(ctx, criteria.map(forCounting)));
  const { count } = await db
    .selectFrom(matches.as('matches'))
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
