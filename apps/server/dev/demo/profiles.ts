import { PICTURES } from '@rollbook/contract/files';
import { recordFile, storeFile } from '#features/files';
import { createCategory, createField, updateMembership } from '#features/members';
import { saveDirectorySettings, updateProfile } from '#features/profiles';
import { addPerson, addUser } from '../builders';
import { seededRandom } from '../large/random';
import { drawLogo, drawPortrait } from '../pictures';
import { inventProfile, PROFILE_FIELDS } from '../sample-profiles';
import type { Demo } from './roll';

export async function seedProfiles(demo: Demo) {
  const { ctx, people, crowd } = demo;
  const random = seededRandom(2027);
  await ctx.transaction(async (tx) => {
    for (const field of PROFILE_FIELDS) await createField(tx, field);
    await saveDirectorySettings(tx, { hasPublicPage: true });
    for (const id of crowd.filter(() => random.chance(0.85)))
      await updateProfile(tx, id, inventProfile(random));

    for (const login of ['owner', 'faculty', 'member', 'colleague'] as const) {
      await updateProfile(tx, people[login].id, {
        values: {
          ...inventProfile(random).values,
          email: `${login}.at.work@example.org`,
          phone: '+44 20 7946 0958',
        },
        visibility: { headline: 'public', location: 'public', email: 'members' },
        onPublicPage: true,
      });
    }
    await updateProfile(tx, people.staff.id, {
      values: {
        headline: 'Membership manager',
        about: 'Write to me about your card, your dues or your record.',
      },
      visibility: { headline: 'public', about: 'public' },
    });
  });

  for (const [index, id] of crowd.filter((_, place) => place % 5 === 0).entries()) {
    const photo = await storeFile(ctx, 'photo.jpg', await drawPortrait(index), {
      kinds: PICTURES,
      shape: 'portrait',
    });
    await ctx.transaction(async (tx) => updateMembership(tx, id, { photoId: await recordFile(tx, photo) }));
  }
  await seedOrganization(demo);
}

async function seedOrganization({ ctx, chapters }: Demo) {
  const email = 'organization@example.org';
  const logo = await storeFile(ctx, 'logo.png', await drawLogo('#7a3e12'), {
    kinds: PICTURES,
    shape: 'logo',
  });
  await ctx.transaction(async (tx) => {
    const category = await createCategory(tx, {
      name: 'Corporate Partner',
      description: 'For firms and public bodies that employ bridge engineers.',
      forOrganizations: true,
    });
    const id = await addPerson(tx, {
      name: 'Arden & Pike',
      email,
      userId: await addUser(tx, { name: 'Helen Pike', email }),
      photoId: await recordFile(tx, logo),
      categoryId: category.id,
      chapterId: chapters.north,
      endsInDays: 280,
    });
    await updateProfile(tx, id, {
      values: {
        headline: 'Consulting engineers for road and rail crossings',
        about: 'Sixty engineers in Leeds and Glasgow. We take four graduates a year.',
        contactPerson: 'Helen Pike',
        location: 'Leeds',
        website: 'ardenpike.example.org',
      },
      visibility: { headline: 'public', about: 'public', location: 'public', website: 'public' },
      onPublicPage: true,
    });
  });
}
