import { addToDay } from '@rollbook/contract/calendar';
import { EventPlan } from '@rollbook/contract/organizing';
import { wordsOf } from '#features/feed';
import { found, insertAll, later, newId, type Member, type Tx } from '#platform';
import { enrol } from '../../src/features/courses/commands/enrol';
import { finishLesson } from '../../src/features/courses/commands/study';
import { rateCourse } from '../../src/features/courses/ratings';
import { admit } from '../../src/features/events/door/commands';
import { createEvent, publishEvent } from '../../src/features/events/office/save-event';
import type { Runtime } from '../../src/platform/runtime';
import { seededRandom } from '../large/random';
import { PAST_DAYS } from './past-roll';
import type { Demo } from './roll';
import { backOn, visitsTo } from './visit';

const PARTS = [
  'half joints',
  'pot bearings',
  'deck waterproofing',
  'stay cables',
  'parapets',
  'expansion joints',
];
const BRIDGES = [
  'a 1960s flyover',
  'a tidal crossing',
  'a railway overbridge',
  'a listed viaduct',
  'a footbridge',
];
const OPENINGS = ['Has anyone replaced the', 'How often do you inspect the', 'What would you budget for the'];
const REPLIES = [
  'We did this last winter. Allow twice the closures that you first think of.',
  'Get the record drawings first. Ours were wrong in two places.',
  'Look at the drainage before anything else.',
  'I can share our specification if that would help.',
  'Night work, and a very patient client.',
];

type Past = Awaited<ReturnType<typeof pastOf>>;

/** Moments of the last three years, more of them lately, each with those who were members then. */
async function pastOf(tx: Tx) {
  const random = seededRandom(12);
  const members = await tx.db
    .selectFrom('memberships')
    .select(['id', 'joinedOn', 'expiresOn', 'categoryId'])
    .where('stage', '=', 'admitted')
    .where('userId', 'is', null)
    .where('id', 'not in', tx.db.selectFrom('verifications').select('membershipId'))
    .orderBy('sortName')
    .execute();
  const moments = (count: number, days = PAST_DAYS) =>
    Array.from({ length: count }, () => {
      const at = later(tx.now, { days: -10 - days * (random.below(10_000) / 10_000) ** 1.12 });
      const day = at.slice(0, 10);
      const onRoll = members.filter(({ joinedOn, expiresOn }) => joinedOn <= day && day <= expiresOn);
      return { at, day, id: random.idAt(at), someone: () => random.popular(onRoll).id };
    }).sort((a, b) => a.at.localeCompare(b.at));
  return { random, members, moments };
}

/** Three years of talk, viewing, study and applications, so that every chart has a shape. */
export async function seedPastActivity({ ctx, people }: Demo, runtime: Runtime) {
  const borrowed = await visitsTo(ctx, runtime)(people.colleague.userId, 0);
  const office = await visitsTo(ctx, runtime)(people.staff.userId, 0);
  await borrowed.transaction(async (tx) => {
    const past = await pastOf(tx);
    for (const seed of [seedPosts, seedMessages, seedViews, seedStudy, seedApprovals]) await seed(tx, past);
    await seedLectures(backOn(tx, tx.today, office.actor), past);
  });
}

async function seedPosts({ db }: Tx, { random, moments }: Past) {
  const space = await db
    .selectFrom('spaces')
    .select('id')
    .where('name', '=', 'Practice')
    .executeTakeFirstOrThrow();
  for (const { id, at: createdAt, day, someone } of moments(200)) {
    const text = `${random.pick(OPENINGS)} ${random.pick(PARTS)} on ${random.pick(BRIDGES)}?`;
    const writing = () => ({ authorId: someone(), edited: false, createdAt });
    const comments = REPLIES.filter(() => random.chance(0.4)).map((reply) => ({
      id: random.idAt(createdAt),
      targetKind: 'post',
      targetId: id,
      text: reply,
      ...writing(),
    }));
    const fans = [...new Set(Array.from({ length: random.below(10) }, someone))];
    const unused = { love: 0, insight: 0, celebrate: 0, support: 0 };
    await insertAll(db, 'posts', [
      { id, spaceId: space.id, text, images: [], poll: null, pinned: false, ...writing() },
    ]);
    await insertAll(
      db,
      'postWords',
      [...wordsOf(text)].map((word) => ({ word, postId: id })),
    );
    await insertAll(db, 'comments', comments);
    await insertAll(
      db,
      'reactions',
      fans.map((reactorId) => ({ targetId: id, reactorId, reaction: 'like' as const, givenOn: day })),
    );
    await insertAll(db, 'tallies', [
      { targetId: id, commentCount: comments.length, like: fans.length, ...unused },
    ]);
  }
}

async function seedMessages({ db }: Tx, { random, members, moments }: Past) {
  const [conversationId, pair] = [newId(), members.slice(0, 2).map(({ id }) => id)];
  const messages = moments(1200).map(({ id, at: createdAt }, index) => ({
    id,
    conversationId,
    position: index + 1,
    senderId: random.pick(pair),
    text: random.pick(REPLIES),
    withheld: false,
    createdAt,
  }));
  await insertAll(db, 'conversations', [
    { id: conversationId, pair: pair.sort().join(' '), accepted: true, length: messages.length },
  ]);
  await insertAll(db, 'messages', messages);
}

async function seedViews({ db, now }: Tx, { moments }: Past) {
  const videos = await db.selectFrom('videos').select(['id', 'viewerCount']).orderBy('id').limit(2).execute();
  for (const [index, { id: videoId, viewerCount }] of videos.entries()) {
    const days = PAST_DAYS / (index + 1);
    const views = moments(days / 3, days).map(({ day, someone }) => ({
      videoId,
      membershipId: someone(),
      day,
      reachedSec: 4,
    }));
    const oneADay = [...new Map(views.map((view) => [view.day, view])).values()];
    await insertAll(db, 'videoViews', oneADay);
    const viewers = new Set(oneADay.map(({ membershipId }) => membershipId));
    await db
      .updateTable('videos')
      .set({ publishedAt: later(now, { days: -days - 11 }), viewerCount: viewerCount + viewers.size })
      .where('id', '=', videoId)
      .execute();
  }
}

async function seedStudy(tx: Tx<Member>, { random, members, moments }: Past) {
  const { db, actor } = tx;
  const lessons = await db
    .selectFrom('lessons')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select(['lessons.id', 'courseId'])
    .where((eb) => eb.and({ status: 'published', price: 0, accessibleFrom: null }))
    .orderBy('position')
    .execute();
  const enrolmentOf = (courseId: string, membershipId: string) =>
    db
      .selectFrom('enrolments')
      .select('state')
      .where((eb) => eb.and({ courseId, membershipId }))
      .executeTakeFirst();
  for (const { day } of moments(150)) {
    const { courseId } = random.pick(lessons);
    const { id } = random.pick(
      members.filter(({ joinedOn, expiresOn }) => joinedOn <= day && day <= expiresOn),
    );
    if (await enrolmentOf(courseId, id)) continue;
    const learner = backOn(tx, day, { ...actor, membership: { ...actor.membership, id } });
    await enrol(learner, { id: courseId, acceptTerms: true });
    const outline = lessons.filter((lesson) => lesson.courseId === courseId);
    for (const lesson of outline.slice(0, random.chance(0.8) ? undefined : 1))
      await finishLesson(learner, lesson);
    if (found(await enrolmentOf(courseId, id)).state === 'completed')
      await rateCourse(learner, { id: courseId, stars: random.pick([5, 5, 4, 4, 4, 3]), comment: '' });
  }
}

async function seedLectures(tx: Tx<Member>, { random, members }: Past) {
  for (let months = 2; months <= 36; months += 1 + random.below(2)) {
    const day = addToDay(tx.today, { months: -months });
    const then = backOn(tx, day);
    const plan = {
      title: `The ${random.pick(PARTS)} of ${random.pick(BRIDGES)}`,
      location: 'Institute House, London',
      startsAt: then.now,
      endsAt: later(then.now, { hours: 1 }),
    };
    const { id } = await createEvent(then, EventPlan.parse(plan));
    await publishEvent(then, { id });
    for (const { id: membershipId, joinedOn, expiresOn } of members)
      if (joinedOn <= day && day <= expiresOn && random.chance(0.08))
        await admit(then, { id, membershipId, name: '', email: '' });
  }
}

async function seedApprovals({ db, now }: Tx, { random, members }: Past) {
  const since = later(now, { days: -PAST_DAYS });
  const approvals = members
    .filter(({ joinedOn }) => joinedOn > since)
    .map(({ id: membershipId, joinedOn, categoryId }) => {
      const decidedAt = `${joinedOn}T10:00:00.000Z`;
      const createdAt = later(decidedAt, { days: -3 - random.below(25) });
      const steps = [{ name: 'Office check', approverRole: 'staff' as const }];
      const progress = {
        status: 'approved',
        formStep: 4,
        reachedFaculty: false,
        steps,
        answers: {},
      } as const;
      return {
        id: random.idAt(createdAt),
        membershipId,
        categoryId,
        createdAt,
        queuedAt: createdAt,
        decidedAt,
        ...progress,
      };
    });
  await insertAll(db, 'applications', approvals);
}
