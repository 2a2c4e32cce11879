import type { moderation } from '@rollbook/contract/moderation';
import type { Input } from '@rollbook/contract/operation';
import { expressionBuilder, isExpression, type Expression } from 'kysely';
import {
  presentPerson,
  readFound,
  searchFor,
  selectPeople,
  standingOf,
  takesPartOn,
} from '#features/members';
import { conflict, wholeList, type Member, type Reader, type Tables, type Tx } from '#platform';

type PersonId = string | Expression<string>;

/** A condition: the first has not blocked the second. */
export function hasNotBlocked(blocker: PersonId, blocked: PersonId) {
  const eb = expressionBuilder<Tables>();
  return eb(
    isExpression(blocked) ? blocked : eb.val(blocked),
    'not in',
    eb.selectFrom('blocks').select('blockedId').where('blockerId', '=', blocker),
  );
}

export async function block(tx: Tx<Member>, { id }: { id: string }) {
  const blockerId = tx.actor.membership.id;
  if (id === blockerId) throw conflict('You cannot block yourself.');
  await tx.db
    .insertInto('blocks')
    .values({ blockerId, blockedId: (await standingOf(tx, id)).id })
    .onConflict((existing) => existing.doNothing())
    .execute();
}

export async function unblock(tx: Tx<Member>, { id }: { id: string }) {
  const blockedId = (await standingOf(tx, id)).id;
  await tx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', tx.actor.membership.id)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function blockedBy(ctx: Reader, blockerId: string) {
  const rows = await selectPeople(ctx.db)
    .innerJoin('blocks', 'blocks.blockedId', 'memberships.id')
    .where('blockerId', '=', blockerId)
    .execute();
  return wholeList(rows.map((row) => presentPerson(ctx, row)));
}

export async function findPeople(ctx: Reader<Member>, input: Input<typeof moderation.people>) {
  const { id } = ctx.actor.membership;
  const people = selectPeople(ctx.db)
    .leftJoin('profiles', 'profiles.membershipId', 'memberships.id')
    .where('profiles.listed', 'is distinct from', false)
    .where(takesPartOn(ctx.today))
    .where('memberships.id', '!=', id)
    .where((eb) => hasNotBlocked(id, eb.ref('memberships.id')));
  // It suggests, and is no second directory: it names nobody who opted out of that, and nobody until a name is typed.
  const search = await searchFor(ctx, input.q);
  return search
    ? readFound(people, input, { search, present: (row) => presentPerson(ctx, row) })
    : wholeList([]);
}
