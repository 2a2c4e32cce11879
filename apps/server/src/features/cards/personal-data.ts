import { personalData } from '#features/members';

export const scanData = personalData.provide({
  tables: ['scans'],
  export: async ({ db }, id) => ({
    cardScans: await db
      .selectFrom('scans')
      .select(['finding', 'at'])
      .where('membershipId', '=', id)
      .execute(),
  }),
  erase: ({ db }, id) => db.deleteFrom('scans').where('membershipId', '=', id).execute(),
});
