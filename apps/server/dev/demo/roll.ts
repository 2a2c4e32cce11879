import { addToDay } from '@rollbook/contract/calendar';
import { PICTURES } from '@rollbook/contract/files';
import { createCommunity, setLogo } from '#features/communities';
import { recordFile, storeFile } from '#features/files';
import { createCategory, createChapter } from '#features/members';
import { fold, type Context } from '#platform';
import { addPerson, addUser, type PersonDetails } from '../builders';
import { HARD_NAMES, nameOf } from '../names';
import { drawLogo, drawPortrait } from '../pictures';

const CROWD = 120;

export type Demo = Awaited<ReturnType<typeof seedRoll>>;

/** The two communities and their people. Every other part of the demo builds on what this returns. */
export async function seedRoll(outside: Context) {
  const ctx = await addCommunity(outside, {
    slug: 'demo',
    name: 'Institute of Bridge Engineers',
    about: 'The professional home of those who design, build and look after bridges.',
    brandColor: '#0f5c6e',
    timeZone: 'Europe/London',
    currency: 'GBP',
  });
  const logo = await storeFile(ctx, 'logo.png', await drawLogo(ctx.community.brandColor), {
    kinds: PICTURES,
    shape: 'logo',
  });
  const { categories, chapters } = await ctx.transaction(async (tx) => {
    await setLogo(tx, logo);
    const category = async (name: string, description: string) =>
      (await createCategory(tx, { name, description })).id;
    const chapter = async (name: string) => (await createChapter(tx, { name })).id;
    return {
      categories: {
        chartered: await category('Chartered Member', 'For qualified engineers with four years of practice.'),
        student: await category('Student', 'For those enrolled on an accredited degree.'),
        fellow: await category('Fellow', 'For senior engineers, on the word of two Fellows.'),
      },
      chapters: {
        north: await chapter('North'),
        london: await chapter('London'),
        overseas: await chapter('Overseas'),
      },
    };
  });

  const inTerm = { categoryId: categories.chartered, chapterId: chapters.london, endsInDays: 200 };
  const people = {
    owner: await addAccount(ctx, 'owner', {
      name: 'Margaret Osei',
      duties: ['owner'],
      ...inTerm,
      categoryId: categories.fellow,
    }),
    staff: await addAccount(ctx, 'staff', {
      name: 'Tom Lindqvist',
      duties: ['membership', 'finance', 'events', 'learning', 'communications', 'moderation', 'door'],
    }),
    faculty: await addAccount(ctx, 'faculty', {
      name: 'Leila Farrokh',
      role: 'faculty',
      ...inTerm,
      categoryId: categories.fellow,
    }),
    member: await addAccount(ctx, 'member', { name: 'Daniel Okonkwo', ...inTerm, endsInDays: 24 }),
    colleague: await addAccount(ctx, 'colleague', {
      name: 'Inês Carvalho',
      ...inTerm,
      chapterId: chapters.north,
    }),
    applicant: await addAccount(ctx, 'applicant', { name: 'Arjun Mehta', stage: 'applicant' }),
  };

  const crowd = await ctx.transaction(async (tx) => {
    await addUser(tx, { name: 'Nora Brandt', email: 'newcomer@example.org' });
    const ids = [];
    for (const [index, name] of [
      ...HARD_NAMES,
      ...Array.from({ length: CROWD }, (_, n) => nameOf(n)),
    ].entries()) {
      const id = await addPerson(tx, {
        name,
        email: `${/[a-z]+/.exec(fold(name))?.[0] ?? 'member'}${index}@example.org`,
        categoryId:
          index % 9 === 0 ? categories.fellow : index % 4 === 0 ? categories.student : categories.chartered,
        chapterId: Object.values(chapters)[index % 3],
        joinedOn: addToDay(tx.today, { days: -450 - ((index * 131) % 4000) }),
        endsInDays: 360 - ((index * 37) % 430),
        suspended: index % 41 === 40,
      });
      ids.push(id);
    }
    return ids;
  });

  const second = await addCommunity(outside, {
    slug: 'demo-two',
    name: 'Society of Technical Writers',
    brandColor: '#8a2b4a',
    timeZone: 'America/New_York',
  });
  await addAccount(second, 'outsider', { name: 'Paul Whitaker', duties: ['owner'] });
  await second.transaction(async (tx) => {
    const { id: categoryId } = await createCategory(tx, { name: 'Member' });
    await addPerson(tx, {
      name: 'Daniel Okonkwo',
      email: 'member@example.org',
      userId: people.member.userId,
      categoryId,
      endsInDays: 120,
    });
  });

  return { ctx, second, categories, chapters, people, crowd };
}

async function addCommunity(outside: Context, settings: Parameters<typeof createCommunity>[1]) {
  return outside.within(await outside.transaction((tx) => createCommunity(tx, settings)));
}

let portraits = 3;

async function addAccount(ctx: Context, login: string, details: PersonDetails) {
  const email = `${login}@example.org`;
  const photo = await storeFile(ctx, 'photo.jpg', await drawPortrait(portraits++), {
    kinds: PICTURES,
    shape: 'portrait',
  });
  return ctx.transaction(async (tx) => {
    const userId = await addUser(tx, { name: details.name, email, isOperator: login === 'owner' });
    return {
      userId,
      id: await addPerson(tx, { ...details, userId, email, photoId: await recordFile(tx, photo) }),
    };
  });
}
