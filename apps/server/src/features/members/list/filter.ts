import { addToDay } from '@rollbook/contract/calendar';
import { NO_CHAPTER, type MemberFilter } from '@rollbook/contract/members';
import type { MemberStatus } from '@rollbook/contract/roles';
import { expressionBuilder } from 'kysely';
import { match, unindexed, type Match, type Reader, type Tables } from '#platform';
import { hasStatusOn } from '../status';
import type { Criterion, FilterCriterion } from './criteria';
import { fieldCriteria } from './field-criteria';
import { filterCriteria } from './marks';

const eb = expressionBuilder<Tables, 'memberships'>();

/** All that lies between `NO_DAY` and `FOR_LIFE`. */
const REAL_DAYS = { first: '0000-01-01', last: '9999-12-30' };

const IN_NO_CHAPTER: FilterCriterion = {
  condition: eb(unindexed('memberships.chapterId'), 'is', null),
  matching: match.is('chapterId', NO_CHAPTER),
};

/** What a filter asks besides its search. */
export async function criteriaOf(ctx: Reader, filter: MemberFilter) {
  const { status, categoryId, chapterId, fields } = filter;
  const { expiresFrom, expiresTo } = expiryRangeOf(ctx, filter);
  const criteria: FilterCriterion[] = [];
  if (status) criteria.push({ condition: hasStatusOn(ctx.today, status), matching: withStatus(ctx, status) });
  if (categoryId) criteria.push(belongsTo(ctx, 'categoryId', categoryId));
  if (chapterId)
    criteria.push(chapterId === NO_CHAPTER ? IN_NO_CHAPTER : belongsTo(ctx, 'chapterId', chapterId));
  if (expiresFrom ?? expiresTo)
    criteria.push(between('expiresOn', expiresFrom ?? REAL_DAYS.first, expiresTo ?? REAL_DAYS.last));
  if (filter.account) criteria.push(hasAccount(filter.account));
  if (filter.address) criteria.push(hasAddress(filter.address));
  if (fields) criteria.push(...(await fieldCriteria(ctx, fields)));
  for (const judge of ctx.provided(filterCriteria)) criteria.push(...(await judge(ctx, filter)));
  return criteria;
}

/** The days that both the filter's dates and its `expiresWithin` allow. */
function expiryRangeOf({ today }: Reader, { expiresFrom, expiresTo, expiresWithin }: MemberFilter) {
  if (expiresWithin === undefined) return { expiresFrom, expiresTo };
  const [from, to] = [today, addToDay(today, { days: expiresWithin })].sort();
  return { expiresFrom: [from, expiresFrom ?? from].sort()[1], expiresTo: [to, expiresTo].sort()[0] };
}

/** A condition on `memberships`. */
export const meetsAll = (criteria: Criterion[]) => eb.and(criteria.map(({ condition }) => condition));

const between = (
  column: 'categoryId' | 'chapterId' | 'expiresOn',
  from: string,
  to = from,
): FilterCriterion => ({
  condition: eb.between(unindexed(`memberships.${column}`), from, to),
  matching: match.between(column, from, to),
});

const belongsTo = ({ db }: Reader, column: 'categoryId' | 'chapterId', id: string): FilterCriterion => ({
  ...between(column, id),
  candidates: db.selectFrom('memberships').select('id').where(column, '=', id),
  isExact: true,
});

const hasAccount = (account: NonNullable<MemberFilter['account']>): FilterCriterion => ({
  condition:
    account === 'signed_in'
      ? eb(unindexed('memberships.userId'), 'is not', null)
      : eb(unindexed('memberships.userId'), 'is', null).and(
          'memberships.invited',
          '=',
          account === 'invited',
        ),
  matching: match.is('account', account),
});

const hasAddress = (address: NonNullable<MemberFilter['address']>): FilterCriterion => ({
  condition: eb(unindexed('memberships.email'), address === 'known' ? 'is not' : 'is', null),
  matching: match.is('address', address),
});

function withStatus({ today }: Reader, status: MemberStatus): Match {
  const whileInTerm = (wanted: MemberStatus) => match.is('statusInTerm', wanted);
  const inTerm = match.between('expiresOn', today);
  if (status === 'active') return match.all(whileInTerm('active'), inTerm);
  if (status !== 'expired') return whileInTerm(status);
  return match.any(whileInTerm('expired'), match.all(whileInTerm('active'), match.not(inTerm)));
}
