import { addToDay } from '@rollbook/contract/calendar';
import { NO_CHAPTER, type MemberFilter } from '@rollbook/contract/members';
import type { MemberStatus } from '@rollbook/contract/roles';
import { expressionBuilder, type ComparisonOperator } from 'kysely';
import { unindexed, type Reader, type Tables } from '#platform';
import { FOR_LIFE, hasStatusOn, NO_DAY } from '../status';
import type { Criterion } from './criteria';
import { fieldCriteria } from './field-criteria';

type Comparison = [
  column: 'categoryId' | 'chapterId' | 'expiresOn',
  operator: ComparisonOperator,
  value: string,
];

/** What a filter asks besides its search. */
export async function criteriaOf(ctx: Reader, filter: MemberFilter): Promise<Criterion[]> {
  const { status, categoryId, chapterId, fields } = filter;
  const { expiresFrom, expiresTo } = expiryRangeOf(ctx, filter);
  const criteria: Criterion[] = [];
  if (status) criteria.push(hasStatus(ctx, status));
  if (categoryId) criteria.push(compares(ctx, ['categoryId', '=', categoryId]));
  if (chapterId === NO_CHAPTER) criteria.push(hasNoChapter(ctx));
  else if (chapterId) criteria.push(compares(ctx, ['chapterId', '=', chapterId]));
  if (expiresFrom ?? expiresTo) {
    const from: Comparison = expiresFrom ? ['expiresOn', '>=', expiresFrom] : ['expiresOn', '>', NO_DAY];
    const to: Comparison = expiresTo ? ['expiresOn', '<=', expiresTo] : ['expiresOn', '<', FOR_LIFE];
    criteria.push(compares(ctx, from, to));
  }
  if (fields) criteria.push(...(await fieldCriteria(ctx, fields)));
  return criteria;
}

/** The days that both the filter's dates and its `expiresWithin` allow. */
export function expiryRangeOf({ today }: Reader, { expiresFrom, expiresTo, expiresWithin }: MemberFilter) {
  if (expiresWithin === undefined) return { expiresFrom, expiresTo };
  const [from, to] = [today, addToDay(today, { days: expiresWithin })].sort();
  return { expiresFrom: [from, expiresFrom ?? from].sort()[1], expiresTo: [to, expiresTo].sort()[0] };
}

/** A condition on `memberships`. */
export const meetsAll = (criteria: Criterion[]) =>
  expressionBuilder<Tables, 'memberships'>().and(criteria.map(({ condition }) => condition));

const everyone = ({ db }: Reader) => db.selectFrom('memberships').select('id');

const hasNoChapter = (ctx: Reader): Criterion => ({
  condition: expressionBuilder<Tables, 'memberships'>()(unindexed('memberships.chapterId'), 'is', null),
  candidates: everyone(ctx).where('chapterId', 'is', null),
});

function compares(ctx: Reader, ...comparisons: Comparison[]): Criterion {
  const eb = expressionBuilder<Tables, 'memberships'>();
  return {
    condition: eb.and(
      comparisons.map(([column, operator, value]) => eb(unindexed(`memberships.${column}`), operator, value)),
    ),
    candidates: everyone(ctx).where(
      eb.and(comparisons.map(([column, operator, value]) => eb(column, operator, value))),
    ),
    isExact: true,
  };
}

function hasStatus(ctx: Reader, status: MemberStatus): Criterion {
  const condition = hasStatusOn(ctx.today, status);
  switch (status) {
    case 'suspended':
      return { condition, candidates: everyone(ctx).where('suspended', '=', true) };
    case 'active':
      return { condition, candidates: everyone(ctx).where('expiresOn', '>=', ctx.today) };
    case 'expired':
      return {
        condition,
        candidates: everyone(ctx).where('expiresOn', '>', NO_DAY).where('expiresOn', '<=', ctx.today),
      };
    default:
      return { condition, candidates: everyone(ctx).where('stage', '=', status) };
  }
}
