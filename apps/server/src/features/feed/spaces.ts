import { perRevision } from '#features/communities';
import { takesPart } from '#features/members';
import { found, prepared, wholeList, type Member, type Reader } from '#platform';
import { mayPostIn, readableOf } from './access';

export const allSpaces = prepared((db) =>
  db.selectFrom('spaces').selectAll().where('deleted', '=', false).orderBy('id'),
);

const currentSpaces = perRevision((ctx) => allSpaces(ctx, {}));

/** Every way to a post leads through this, comments, reports and Home included. */
export async function readableSpaces(ctx: Reader<Member>) {
  if (ctx.community.sectionsOff.includes('feed') || !takesPart(ctx.actor)) return [];
  return readableOf(ctx.actor, await currentSpaces(ctx));
}

export const openSpace = async (ctx: Reader<Member>, id: string) =>
  found((await readableSpaces(ctx)).find((space) => space.id === id));

export async function listSpaces(ctx: Reader<Member>) {
  return wholeList(
    (await readableSpaces(ctx)).map((space) => ({ ...space, can: { post: mayPostIn(ctx.actor, space) } })),
  );
}
