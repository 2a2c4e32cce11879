import { personalData } from '#features/members';
import { loadSubject } from './queries';

export const profileData = personalData.provide({
  tables: ['profiles', 'profileValues', 'profileWords'],

  async export(ctx, id) {
    const { listed, onPublicPage, entries } = await loadSubject(ctx, id);
    const fields = entries
      .filter(({ value }) => value !== undefined)
      .map((entry) => ({ ...entry, field: entry.field.label }));
    return { profile: { listed, onPublicPage, fields } };
  },

  async erase({ db }, id) {
    await db.deleteFrom('profileWords').where('personId', '=', id).execute();
    for (const table of ['profiles', 'profileValues'] as const)
      await db.deleteFrom(table).where('membershipId', '=', id).execute();
  },
});
