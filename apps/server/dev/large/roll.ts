import { createCommunity, loadCommunity } from '#features/communities';
import { createCategory, createChapter, grantDuty, wordRowsOf, wordsOf } from '#features/members';
import { fold, type Context } from '#platform';
import { passwordHash } from '../builders';
import { FAMILY, GIVEN, HARD_NAMES } from '../names';
import { drawPortrait } from '../pictures';
import { insertRows } from './insert-rows';
import { seededRandom, type Random } from './random';
import { SYLLABLES } from './sentences';

const COMMUNITY = { name: 'Large Association', slug: 'large' };
const LARGE_ROLL = 100_000;
const OWNERS = 20;

type Tools = Awaited<ReturnType<typeof toolsFor>>;
export type Association = Tools & Roll;

/** The part of an association that is plain data. */
export type Roll = Awaited<ReturnType<typeof generateRoll>>;

/** A feature's rows. Counts are for the large association, and go through `scaled`. */
export type Part = (association: Association) => Promise<void>;

/** A `scale` of 1 is the large association, and 0.01 the small one. */
export async function toolsFor(outside: Context, { scale, seed }: { scale: number; seed: number }) {
  const ctx = outside.within(
    (await loadCommunity(outside, 'slug', COMMUNITY.slug)) ??
      (await outside.transaction((tx) => createCommunity(tx, COMMUNITY))),
  );
  const scaled = (count: number) => Math.max(1, Math.round(count * scale));
  /** The instant, and the day, that many days from now. */
  const instantIn = (days: number) => new Date(Date.parse(ctx.now) + days * 86_400_000).toISOString();
  const dayIn = (days: number) => instantIn(days).slice(0, 10);
  return { ctx, random: seededRandom(seed), scaled, instantIn, dayIn };
}

export async function generateRoll({ ctx, random, scaled, instantIn, dayIn }: Tools) {
  const named = (count: number, word: string, create: typeof createChapter) =>
    Promise.all(
      Array.from(
        { length: count },
        async (_, index) => (await ctx.transaction((tx) => create(tx, { name: `${word} ${index + 1}` }))).id,
      ),
    );
  const categoryIds = await named(6, 'Category', createCategory);
  const chapterIds = await named(50, 'Chapter', createChapter);

  const people = Array.from({ length: scaled(LARGE_ROLL) }, (_, index) => {
    const joined = Math.floor(5000 * (index / scaled(LARGE_ROLL))) - 5400;
    const isOrdinary = index >= OWNERS;
    const ends = isOrdinary && random.chance(0.15) ? -1 - random.below(365) : 1 + random.below(364);
    const name = inventName(random);
    const createdAt = instantIn(joined);
    return {
      id: random.idAt(createdAt),
      userId: random.idAt(createdAt),
      role: 'member' as const,
      stage: 'admitted' as const,
      suspended: isOrdinary && random.chance(0.002),
      erased: false,
      number: String(index + 1).padStart(6, '0'),
      name,
      sortName: fold(name),
      email: `${
        fold(name)
          .match(/[a-z]+/g)
          ?.join('.') ?? 'member'
      }${index}@example.org`,
      photoId: random.chance(0.6) ? random.idAt(createdAt) : null,
      categoryId: random.popular(categoryIds),
      chapterId: random.popular(chapterIds),
      joinedOn: dayIn(joined),
      expiresOn: dayIn(ends),
      graceEndsOn: dayIn(ends + 30),
      createdAt,
    };
  });

  await insertRows(
    ctx,
    'users',
    people.map(({ userId, name, email, createdAt }) => ({
      id: userId,
      name,
      email,
      createdAt,
      passwordHash,
      emailProven: true,
      isOperator: false,
    })),
  );
  // Everyone is signed in, and their sign-in has their user's id.
  await insertRows(
    ctx,
    'signIns',
    people.map(({ userId }) => ({
      id: userId,
      userId,
      serial: 1,
      userAgent: '',
      refreshedAt: ctx.now,
      createdAt: ctx.now,
    })),
  );
  const photo = {
    byStranger: false,
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 40_000,
    storagePath: 'portrait',
    isPublic: false,
    uploadedAt: ctx.now,
  };
  for (const key of ['portrait', 'portrait.thumb'])
    await ctx.adapters.fileStore.put(key, await drawPortrait());
  await insertRows(
    ctx,
    'files',
    people.flatMap(({ photoId, userId }) => (photoId ? [{ ...photo, id: photoId, ownerId: userId }] : [])),
  );
  const records = people.map((person) => ({ ...person, words: wordsOf(person) }));
  await insertRows(ctx, 'memberships', records);
  await insertRows(ctx, 'memberWords', wordRowsOf(records));
  await insertRows(
    ctx,
    'terms',
    people.map(({ id, categoryId, joinedOn, expiresOn, graceEndsOn }) => ({
      id,
      membershipId: id,
      categoryId,
      startsOn: joinedOn,
      endsOn: expiresOn,
      graceEndsOn,
    })),
  );
  await insertRows(ctx, 'numbering', [{ prefix: '', digits: 6, last: people.length }]);

  const owners = people.slice(0, OWNERS);
  for (const { id } of owners) await ctx.transaction((tx) => grantDuty(tx, id, { duty: 'owner' }));
  const active = people
    .slice(OWNERS)
    .filter(({ suspended, expiresOn }) => !suspended && expiresOn >= ctx.today);
  return { categoryIds, chapterIds, people, owners, active };
}

function inventName(random: Random) {
  if (random.chance(0.005)) return random.pick(HARD_NAMES);
  const rare = random.pick(SYLLABLES) + random.pick(SYLLABLES) + random.pick(SYLLABLES);
  return `${(random.chance(0.15) ? random.popular : random.pick)(GIVEN)} ${random.chance(0.3) ? random.popular(FAMILY) : rare.charAt(0).toUpperCase() + rare.slice(1)}`;
}
