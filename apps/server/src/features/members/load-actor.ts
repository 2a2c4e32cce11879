import { loadCommunity } from '#features/communities';
import {
  prepared,
  todayIn,
  type Actor,
  type Community,
  type Db,
  type Member,
  type Membership,
  type Reader,
} from '#platform';
import { inGraceOn, statusOn, type StatusColumns } from './status';

/** One row for each duty, or one row with none. */
const selectActors = (db: Db, communityId: string) =>
  db
    .selectFrom('users')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'users.id').on('memberships.communityId', '=', communityId),
    )
    .leftJoin('duties', (join) =>
      join.onRef('duties.membershipId', '=', 'memberships.id').on('duties.communityId', '=', communityId),
    )
    .select(['users.id as userId', 'users.name', 'users.email', 'users.emailProven', 'users.isOperator'])
    .select([
      'users.authenticatorKey',
      'memberships.id',
      'role',
      'stage',
      'suspended',
      'departure',
      'expiresOn',
      'graceEndsOn',
      'categoryId',
      'memberships.chapterId',
    ])
    .select(['duty', 'duties.chapterId as dutyChapterId', 'duties.endsOn as dutyEndsOn']);

const readActor = prepared((db, { signInId, communityId }: { signInId: string; communityId: string }) =>
  selectActors(db, communityId).where(
    'users.id',
    '=',
    db.selectFrom('signIns').select('signIns.userId').where('signIns.id', '=', signInId),
  ),
);

type ActorRow = Awaited<ReturnType<typeof readActor>>[number];
type MemberRow = ActorRow & StatusColumns & Pick<Membership, 'id' | 'role'> & { graceEndsOn: string };
const hasMembership = (row: ActorRow): row is MemberRow => row.id !== null;

export async function loadActor(ctx: Reader, signInId: string, slug: string | undefined) {
  const community = slug === undefined ? null : await loadCommunity(ctx, 'slug', slug);
  const rows = await readActor(
    { db: ctx.dbAcrossCommunities },
    { signInId, communityId: community?.id ?? '' },
  );
  const [row] = rows;
  if (!row) return null;

  const actor: Actor = {
    user: userIn(row, signInId),
    membership: community && hasMembership(row) ? membershipIn(community, ctx.now, row, rows) : null,
  };
  return { actor, community };
}

/** Someone on whose behalf a job works, with the duties they hold now. They need not be signed in. */
export async function loadMember(ctx: Reader, membershipId: string): Promise<Member | null> {
  const rows = await selectActors(ctx.db, ctx.community.id)
    .where('memberships.id', '=', membershipId)
    .execute();
  const [row] = rows;
  return row && hasMembership(row)
    ? { user: userIn(row, ''), membership: membershipIn(ctx.community, ctx.now, row, rows) }
    : null;
}

const userIn = ({ userId, name, email, emailProven, isOperator }: ActorRow, signInId: string) => ({
  id: userId,
  name,
  email,
  emailProven,
  isOperator,
  signInId,
});

function membershipIn(community: Community, now: string, row: MemberRow, dutyRows: ActorRow[]): Membership {
  const today = todayIn(community.timeZone, now);
  const { id, role, categoryId, chapterId } = row;
  const duties = dutyRows.flatMap(({ duty, dutyChapterId, dutyEndsOn }) =>
    duty && !row.suspended && today <= (dutyEndsOn ?? today) ? [{ duty, chapterId: dutyChapterId }] : [],
  );
  const needsTwoStep = community.staffNeedTwoStep && duties.length > 0 && !row.authenticatorKey;
  return {
    id,
    role,
    categoryId,
    chapterId,
    needsTwoStep,
    duties: needsTwoStep ? [] : duties,
    status: statusOn(today, row),
    isAdmitted: row.stage === 'admitted',
    inGrace: inGraceOn(today, row),
  };
}
