import { BUILT_IN_FIELDS } from '@rollbook/contract/profiles';
import { createField } from '#features/members';
import { defaultVisibility, entryRowsOf, listingOf, saveDirectorySettings } from '#features/profiles';
import { inventProfile, PROFILE_FIELDS } from '../sample-profiles';
import { insertRows } from './insert-rows';
import type { Part } from './roll';

/** Half of the roll has filled in a profile. */
export const generateProfiles: Part = async ({ ctx, random, people }) => {
  await ctx.transaction(async (tx) => {
    for (const field of PROFILE_FIELDS) await createField(tx, field);
    await saveDirectorySettings(tx, { hasPublicPage: true });
  });
  const made = people
    .filter(() => random.chance(0.5))
    .map(({ id }) => {
      const { values, visibility, ...listing } = inventProfile(random);
      const entries = [...BUILT_IN_FIELDS, ...PROFILE_FIELDS].map((field) => ({
        field,
        value: values[field.id],
        visibility: visibility[field.id] ?? defaultVisibility(field),
      }));
      return {
        values: entryRowsOf(id, entries),
        profile: listingOf({ membershipId: id, entries, ...listing }),
      };
    });
  await insertRows(
    ctx,
    'profiles',
    made.map(({ profile }) => profile),
  );
  await insertRows(
    ctx,
    'profileValues',
    made.flatMap(({ values }) => values),
  );
};
