import type { Person, RollEntry, Standing } from '@rollbook/contract/members';
import type { InferResult } from 'kysely';
import { presentPicture } from '#features/files';
import type { Db, Member, Reader } from '#platform';
import { maySuspend } from './access';
import { dayOrNull, statusOn } from './status';

export const FORMER_MEMBER = 'Former member';

// Every person leaves the server through these. Other features join their own tables to these queries.

/** All that `presentPerson` needs. */
export const selectPeople = (db: Db) =>
  db
    .selectFrom('memberships')
    .leftJoin('categories', (join) =>
      join
        .onRef('categories.id', '=', 'memberships.categoryId')
        .onRef('categories.communityId', '=', 'memberships.communityId'),
    )
    .leftJoin('chapters', (join) =>
      join
        .onRef('chapters.id', '=', 'memberships.chapterId')
        .onRef('chapters.communityId', '=', 'memberships.communityId'),
    )
    .select([
      'memberships.id as membershipId',
      'memberships.name as personName',
      'memberships.erased',
      'memberships.photoId',
      'memberships.role',
      'categories.name as category',
      'chapters.name as chapter',
    ]);

/** All that `presentStanding` needs. */
export const selectStandings = (db: Db) =>
  selectPeople(db).select([
    'memberships.number',
    'memberships.stage',
    'memberships.suspended',
    'memberships.departure',
    'memberships.joinedOn',
    'memberships.expiresOn',
  ]);

type PersonRow = InferResult<ReturnType<typeof selectPeople>>[number];
type StandingRow = InferResult<ReturnType<typeof selectStandings>>[number];

export const presentPerson = (ctx: Reader, row: PersonRow): Person => ({
  id: row.membershipId,
  name: row.erased ? FORMER_MEMBER : row.personName,
  photo: row.photoId && !row.erased ? presentPicture(ctx, row.photoId) : null,
  role: row.role,
  category: row.category,
  chapter: row.chapter,
});

export const presentStanding = (ctx: Reader, row: StandingRow): Standing => ({
  number: row.number,
  status: statusOn(ctx.today, row),
  joinedOn: dayOrNull(row.joinedOn),
  expiresAt: dayOrNull(row.expiresOn),
  ...presentPerson(ctx, row),
  name: row.personName,
});

export function presentRollEntry(
  ctx: Reader<Member>,
  row: StandingRow & { email: string | null },
): RollEntry {
  const may = maySuspend(ctx.actor, { id: row.membershipId, role: row.role });
  return {
    email: row.email,
    departure: row.departure,
    can: { suspend: may && !row.suspended && row.departure !== 'died', reinstate: may && row.suspended },
    ...presentStanding(ctx, row),
  };
}
