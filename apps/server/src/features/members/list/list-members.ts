import type { members } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import type { InferResult } from 'kysely';
import { readPage, unindexed, type Member, type Reader } from '#platform';
import { fieldsOf } from '../fields/definitions';
import { readValues } from '../fields/values';
import { presentRollEntry } from '../present';
import { selectRoll } from '../queries';
import { narrowest } from './criteria';
import { criteriaOf, expiryRangeOf, meetsAll } from './filter';
import { readFound, searchFor } from './search';
import { reachCriteria } from './selection';

const SORTED_BY = {
  name: 'memberships.sortName',
  joined: 'memberships.joinedOn',
  expiry: 'memberships.expiresOn',
} as const;

/** A search that finds more than this is met soon enough by walking the roll in order. */
const QUICK_TO_SORT = 30_000;

export async function listMembers(ctx: Reader<Member>, input: Input<typeof members.list>) {
  const { items, next } = await readMatches(ctx, input);
  const valuesOf = await readValues(
    ctx,
    await fieldsOf(ctx, 'record'),
    items.map(({ id }) => id),
  );
  return { items: items.map((member) => ({ ...member, values: valuesOf(member.id) })), next };
}

async function readMatches(ctx: Reader<Member>, input: Input<typeof members.list>) {
  const roll = selectRoll(ctx).select(['phone', 'address', 'userId']);
  const present = (row: InferResult<typeof roll>[number]) => ({
    phone: row.phone,
    address: row.address,
    hasAccount: row.userId !== null,
    ...presentRollEntry(ctx, row),
  });
  const search = await searchFor(ctx, 'record', input.q);
  const criteria = await criteriaOf(ctx, input);
  const sortsItself =
    input.sort === 'name' && search && (await narrowest(ctx, [{ ...search, fewIs: QUICK_TO_SORT }]));
  if (search && (!input.sort || sortsItself)) {
    const byName = input.sort && (input.direction ?? 'asc');
    return readFound(roll.where(meetsAll(criteria)), input, { search, byName, present });
  }

  if (search) criteria.push(search);
  const key = SORTED_BY[input.sort ?? 'name'];
  const few = (await narrowest(ctx, [...criteria, ...reachCriteria(ctx, 'membership')]))?.candidates;
  let matches = roll.where(meetsAll(criteria));
  if (few) {
    matches = matches.where('memberships.id', 'in', few);
  } else if (input.sort === 'expiry') {
    // The criteria say this already. Said of the index itself, it spares the walk to where the matches begin.
    const { expiresFrom, expiresTo } = expiryRangeOf(ctx, input);
    const from = expiresFrom ?? (input.status === 'active' && ctx.today);
    const to = expiresTo ?? (input.status === 'expired' && ctx.today);
    if (from) matches = matches.where(key, '>=', from);
    if (to) matches = matches.where(key, '<=', to);
  }
  return readPage(matches, input, {
    order: [few ? unindexed(key) : key, 'memberships.id'],
    descending: input.direction === 'desc',
    present,
  });
}
