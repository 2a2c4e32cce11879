import { personalData } from '#features/members';
import { loadSubject } from './queries';

const TABLES = ['profiles', 'profileValues'] as const;

export const profileData = personalData.provide({
  tables: [...TABLES],

  async export(ctx, id) {
    const { listed, onPublicPage, entries } = await loadSubject(ctx, id);
    const fields = entries
      .filter(({ value }) => value !== undefined)
      .map((entry) => ({ ...entry, field: entry.field.label }));
    return { profile: { listed, onPublicPage, fields } };
  },

  async erase({ db }, id) {
    for (const table of TABLES) await db.deleteFrom(table).where('membershipId', '=', id).execute();
  },
});
