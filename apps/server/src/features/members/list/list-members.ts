import type { MemberFilter, members } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import { match, prefixesIn, prepared, type Context, type Member, type Reader } from '#platform';
import { fieldsOf } from '../fields/definitions';
import { readValues } from '../fields/values';
import { presentRollEntry, selectStandings } from '../present';
import { isWithinReach, rollCatalogue } from './catalogue';
import { matchingsOf } from './criteria';
import { criteriaOf } from './filter';

const SORTED_BY = { name: 'sortName', joined: 'joinedOn', expiry: 'expiresOn' };

async function matchOf(ctx: Reader<Member>, filter: MemberFilter) {
  const criteria = await criteriaOf(ctx, filter);
  return match.all(
    match.words('record', prefixesIn(filter.q)),
    isWithinReach(ctx.actor, 'membership'),
    ...(await matchingsOf(criteria)),
  );
}

export const countMembers = async (ctx: Context<Member>, filter: MemberFilter) => ({
  count: await rollCatalogue.count(ctx, await matchOf(ctx, filter)),
});

export const listMembers = (ctx: Context<Member>, input: Input<typeof members.list>) =>
  pageOfRoll(ctx, input, (ids) => readMembers(ctx, ids));

export async function pageOfRoll<Item extends { id: string }>(
  ctx: Context<Member>,
  input: Input<typeof members.list>,
  read: (ids: string[]) => Promise<Item[]>,
) {
  const matches = await matchOf(ctx, input);
  // Unless a sort is asked for, those who have the very words typed come first.
  const wholeWords = input.sort ? [] : prefixesIn(input.q).map((word) => match.is('record', word));
  return rollCatalogue.page(ctx, input, {
    matching: wholeWords.length > 0 ? [match.all(...wholeWords, matches), matches] : matches,
    by: SORTED_BY[input.sort ?? 'name'],
    descending: input.direction === 'desc',
    read,
  });
}

const readRows = prepared((db, { ids }: { ids: string[] }) =>
  selectStandings(db).select(['email', 'phone', 'address', 'userId']).where('memberships.id', 'in', ids),
);

async function readMembers(ctx: Reader<Member>, ids: string[]) {
  const rows = await readRows(ctx, { ids });
  const valuesOf = await readValues(ctx, await fieldsOf(ctx, 'record'), ids);
  return rows.map((row) => ({
    phone: row.phone,
    address: row.address,
    hasAccount: row.userId !== null,
    values: valuesOf(row.membershipId),
    ...presentRollEntry(ctx, row),
  }));
}
