import { conflict, type Tx } from '#platform';

/** Call after any change that could remove an owner. It undoes the transaction if no lasting one is left. */
export async function keepAnOwner({ db, community }: Tx) {
  // Two owners removing each other at once would otherwise each see the other still there.
  await db.selectFrom('communities').select('id').where('id', '=', community.id).forNoKeyUpdate().execute();
  const owner = await db
    .selectFrom('duties')
    .select('id')
    .where('duty', '=', 'owner')
    .where('endsOn', 'is', null)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('memberships')
          .select('memberships.id')
          .whereRef('memberships.id', '=', 'duties.membershipId')
          .where('suspended', '=', false)
          .where('userId', 'is not', null),
      ),
    )
    .executeTakeFirst();
  if (!owner)
    throw conflict(
      `${community.name} must keep one owner with no end date. Make someone else an owner first.`,
    );
}
