import { selectPeople, takesPartOn } from '#features/members';
import { hasNotBlocked } from '#features/moderation';
import { found, notFound, prepared, type Member, type Reader } from '#platform';
import { mustWait, type Request } from './requests';

export const pairOf = (...ids: [string, string]) => ids.sort().join(' ');

const readRelation = prepared((db, { me, id, today }: { me: string; id: string; today: string }) =>
  selectPeople(db)
    .leftJoin('conversationSides as mine', (join) =>
      join.on('mine.ownerId', '=', me).on('mine.otherId', '=', id),
    )
    .leftJoin('conversationSides as theirs', (join) =>
      join.on('theirs.ownerId', '=', id).on('theirs.otherId', '=', me),
    )
    .select([
      'mine.conversationId',
      'mine.box',
      'mine.unread',
      'theirs.unread as theirUnread',
      'theirs.readUpTo',
    ])
    .select([
      takesPartOn(today).as('takesPart'),
      hasNotBlocked(me, id).as('iAllow'),
      hasNotBlocked(id, me).as('theyAllow'),
    ])
    .where('memberships.id', '=', id),
);

type Relation = Awaited<ReturnType<typeof readRelation>>[number];

/** The other person, and how the actor stands with them. A stranger who cannot take part is not found. */
export async function relationTo(ctx: Reader<Member>, id: string): Promise<Relation> {
  const me = ctx.actor.membership.id;
  const relation = found((await readRelation(ctx, { me, id, today: ctx.today }))[0]);
  if (id === me || !(relation.conversationId ?? relation.takesPart))
    throw notFound('You cannot write to this person.');
  return relation;
}

export function obstacleToWriting(
  { actor, now }: Reader<Member>,
  relation: Relation,
  request: Request,
): string | null {
  if (!relation.iAllow) return 'You have blocked this person.';
  if (mustWait(request, actor.membership.id, now))
    return 'You can write again once they accept your request.';
  return relation.takesPart && relation.theyAllow ? null : 'This person cannot be reached at the moment.';
}
