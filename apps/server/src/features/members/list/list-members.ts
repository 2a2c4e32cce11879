import type { members } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import { readPage, unindexed, type Member, type Reader } from '#platform';
import { narrowest } from './criteria';
import { criteriaOf, meetsAll } from './filter';
import { presentRollEntry } from '../present';
import { selectRoll } from '../queries';
import { readFound, searchFor } from './search';

const SORTED_BY = {
  name: 'memberships.sortName',
  joined: 'memberships.joinedOn',
  expiry: 'memberships.expiresOn',
} as const;

export async function listMembers(ctx: Reader<Member>, input: Input<typeof members.list>) {
  const present = presentRollEntry.bind(null, ctx);
  const search = await searchFor(ctx, 'record', input.q);
  const criteria = await criteriaOf(ctx, input);
  if (search && (!input.sort || input.sort === 'name')) {
    const byName = input.sort && (input.direction ?? 'asc');
    return readFound(selectRoll(ctx).where(meetsAll(criteria)), input, { search, byName, present });
  }

  if (search) criteria.push(search);
  const key = SORTED_BY[input.sort ?? 'name'];
  const few = (await narrowest(ctx, criteria))?.candidates;
  let matches = selectRoll(ctx).where(meetsAll(criteria));
  if (few) {
    matches = matches.where('memberships.id', 'in', few);
  } else if (input.sort === 'expiry') {
    // The criteria say this already. Said of the index itself, it spares the walk to where the matches begin.
    const from = input.expiresFrom ?? (input.status === 'active' && ctx.today);
    const to = input.expiresTo ?? (input.status === 'expired' && ctx.today);
    if (from) matches = matches.where(key, '>=', from);
    if (to) matches = matches.where(key, '<=', to);
  }
  return readPage(matches, input, {
    order: [few ? unindexed(key) : key, 'memberships.id'],
    descending: input.direction === 'desc',
    present,
  });
}
