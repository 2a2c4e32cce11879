import { isCurrentOn, personFields } from '#features/members';
import { catalogue } from '#platform';

/** Everyone on the roll, with their latest round if they have had one. */
export const rounds = catalogue({
  table: 'memberships',
  follows: { memberships: 'id', verifications: 'id' },
  usualOrder: 'at',
  async read(db, ids) {
    const rows = await db
      .selectFrom('memberships')
      .leftJoin('verifications', 'verifications.membershipId', 'memberships.id')
      .select(['id', 'name', 'number', 'email', 'chapterId', 'joinedOn', 'status', 'at'])
      .select((eb) =>
        eb
          .case()
          .when(isCurrentOn('').and('userId', 'is not', null))
          .then(eb.ref('graceEndsOn'))
          .end()
          .as('takesPartUntil'),
      )
      .where('id', 'in', ids)
      .execute();
    return rows.map((row) => {
      const { id, joinedOn, takesPartUntil, status, at } = row;
      return { id, joinedOn, takesPartUntil, status: status ?? 'none', at: at ?? '', ...personFields(row) };
    });
  },
});
