import { reachOf, type Member, type Reader } from '#platform';
import { narrowest } from './criteria';
import type { Search } from './search';

/** People's ids, where the search and the actor's chapters leave so few that sorting them beats walking a queue. */
export async function fewWithinReach(ctx: Reader<Member>, search: Search | undefined) {
  if (search && (await narrowest(ctx, [search]))) return search.candidates;
  const reach = reachOf(ctx.actor.membership, 'membership');
  if (reach === 'everywhere' || reach.length === 0) return undefined;
  const local = ctx.db.selectFrom('memberships').select('id').where('chapterId', 'in', reach);
  return (await narrowest(ctx, [{ candidates: search ? local.where(search.condition) : local }]))?.candidates;
}
