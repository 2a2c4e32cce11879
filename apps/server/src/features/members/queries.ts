import { presentCommunity } from '#features/communities';
import { found, prepared, wholeList, type Context, type Member, type Reader, type SignedIn } from '#platform';
import { withinReach } from './access';
import { presentRollEntry, presentStanding, selectStandings } from './present';

export const selectRoll = ({ db, actor }: Reader<Member>) =>
  selectStandings(db).select('memberships.email').where(withinReach(actor, 'membership'));

/** Loads and authorizes in one step: someone outside the actor's chapters is not found. */
export async function getMember(ctx: Reader<Member>, { id }: { id: string }) {
  return presentRollEntry(
    ctx,
    found(await selectRoll(ctx).where('memberships.id', '=', id).executeTakeFirst()),
  );
}

const readStanding = prepared((db, { id }: { id: string }) =>
  selectStandings(db).where('memberships.id', '=', id),
);

export async function standingOf(ctx: Reader, id: string) {
  return presentStanding(ctx, found((await readStanding(ctx, { id }))[0]));
}

export async function ownMemberships(ctx: Context<SignedIn>) {
  const rows = await selectStandings(ctx.dbAcrossCommunities)
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .selectAll('communities')
    .where('memberships.userId', '=', ctx.actor.user.id)
    .where((eb) =>
      eb('departure', 'is distinct from', 'left').or('stage', '=', 'applicant').or('role', '!=', 'member'),
    )
    .orderBy('communities.sortName')
    .execute();
  return rows.map((row) => ({ ...presentStanding(ctx.within(row), row), community: presentCommunity(row) }));
}

export async function listCategories({ db }: Reader) {
  return wholeList(
    await db
      .selectFrom('categories')
      .select(['id', 'name', 'description', 'forOrganizations'])
      .orderBy('id')
      .execute(),
  );
}

export async function listChapters({ db }: Reader) {
  return wholeList(await db.selectFrom('chapters').select(['id', 'name']).orderBy('sortName').execute());
}
