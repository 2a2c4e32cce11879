import { addToDay } from '@rollbook/contract/calendar';
import { addTerm, admitMember, createMembership, recordDeparture } from '#features/members';
import { insertAll, later, newId } from '#platform';
import { backOn } from '../dev/demo/visit';
import { post } from '../src/features/payments/commands/post';
import { postRefund } from '../src/features/payments/commands/post-refund';
import { storeBills } from '../src/features/payments/commands/raise-bills';
import { publishEvent } from './attending';
import { creditKind } from './earning';
import { publishCourse } from './learning';

const DAYS = 1000;

/** Fills a community with about three years of everything that the figures count. */
export async function inventHistory(guild, random) {
  const chapters = [await guild.chapter(), await guild.chapter(), null];
  const categories = [guild.categoryId, await guild.category()];
  const courses = [];
  for (const title of ['Loads', 'Soils'])
    courses.push((await publishCourse(guild.owner, { title })).courseId);
  const kindId = await creditKind(guild);
  const events = [await publishEvent(guild), await publishEvent(guild, { title: 'Dinner' })];

  await guild.transaction(async (tx) => {
    const { db, today } = tx;
    const aDay = () => addToDay(today, { days: -random.below(DAYS) });
    const anInstant = () => later(tx.now, { minutes: -random.below(DAYS * 1440) });
    const soonAfter = (day) => [addToDay(day, { days: random.below(60) }), today].sort()[0];

    const people = [];
    for (let made = 0; made < 45; made++) {
      const categoryId = random.pick(categories);
      const id = await createMembership(tx, {
        name: `P ${made}`,
        categoryId,
        chapterId: random.pick(chapters),
      });
      people.push(id);
      if (made % 9 === 0) continue;
      const termFrom = (startsOn) => ({
        categoryId,
        startsOn,
        endsOn: random.chance(0.03)
          ? null
          : addToDay(startsOn, { months: random.pick([1, 6, 12]), days: -1 }),
      });
      let term = termFrom(aDay());
      await admitMember(tx, id, term, [addToDay(term.startsOn, { days: random.below(20) }), today].sort()[0]);
      while (term.endsOn && term.endsOn < today && random.chance(0.8)) {
        term = termFrom(addToDay(term.endsOn, { days: random.pick([1, 1, 1, 10, 90]) }));
        await addTerm(tx, id, term);
      }
      if (random.chance(0.1)) await recordDeparture(tx, id, 'resigned', soonAfter(term.startsOn));
    }

    for (let made = 0; made < 70; made++) {
      let day = aDay();
      let [bill] = await storeBills(backOn(tx, day), [
        {
          membershipId: random.pick(people),
          purpose: random.pick(['dues', 'dues', 'course', 'event', 'other']),
          lines: [{ description: 'Something', price: 999 + random.below(9000) }],
          tax: { percent: random.pick([0, 19]), included: random.chance(0.5) },
        },
      ]);
      const next = () => backOn(tx, (day = soonAfter(day)));
      const cash = { method: 'cash', reference: 'Till' };
      while (bill.balance > 0 && random.chance(0.75))
        ({ bill } = await post(next(), bill, 'receipt', random.pick([bill.balance, 333, bill.total]), cash));
      if (bill.received > 0 && random.chance(0.3))
        await postRefund(next(), bill, 1 + random.below(bill.received), cash);
      else if (bill.received > 0 && random.chance(0.1)) await post(next(), bill, 'reversal', 333, cash);
      else if (bill.balance > 0 && random.chance(0.3)) await post(next(), bill, 'waiver', bill.balance, {});
    }

    const [spaceId, conversationId, videoId] = [newId(), newId(), newId()];
    const place = { id: spaceId, name: 'Hall', audience: { categoryIds: [], chapterIds: [] } };
    const file = { name: 'a.mp4', mime: 'video/mp4', sizeBytes: 1, isPublic: false, byStranger: false };
    const video = { title: 'Talk', description: '', viewerCount: 0, publishedAt: tx.now };
    await insertAll(db, 'spaces', [{ ...place, description: '', staffPostsOnly: false, deleted: false }]);
    await insertAll(db, 'videoSpaces', [place]);
    await insertAll(db, 'files', [{ ...file, id: videoId, storagePath: videoId, uploadedAt: tx.now }]);
    await insertAll(db, 'videos', [{ ...video, id: videoId, spaceId, fileId: videoId, authorId: people[0] }]);
    await insertAll(db, 'conversations', [{ id: conversationId, pair: 'a b', accepted: true, length: 0 }]);

    const forSome = (table, rowOf) =>
      insertAll(db, table, people.filter(() => random.chance(0.6)).map(rowOf));
    const writing = (authorId) => ({
      id: newId(),
      authorId,
      text: 'Hello',
      edited: false,
      createdAt: anInstant(),
    });
    await forSome('posts', (id) => ({ ...writing(id), spaceId, images: [], pinned: false }));
    await forSome('comments', (id) => ({ ...writing(id), targetKind: 'video', targetId: videoId }));
    await forSome('reactions', (reactorId) => ({
      reactorId,
      targetId: videoId,
      reaction: 'like',
      givenOn: aDay(),
    }));
    await forSome('videoViews', (membershipId) => ({ membershipId, videoId, day: aDay(), reachedSec: 1 }));
    await forSome('messages', (senderId, position) => ({
      id: newId(),
      conversationId,
      senderId,
      position,
      withheld: false,
      createdAt: anInstant(),
    }));
    await forSome('applications', (membershipId) => ({
      id: newId(),
      membershipId,
      status: random.pick(['draft', 'in_review', 'info_requested', 'approved', 'rejected']),
      createdAt: anInstant(),
      queuedAt: anInstant(),
      ...{ formStep: 2, reachedFaculty: false, steps: [], answers: {} },
    }));
    await forSome('credits', (membershipId) => ({
      ...{ membershipId, kindId, sourceId: 'log', source: 'claim', title: 'Log' },
      quarters: 1 + random.below(30),
      earnedOn: aDay(),
    }));
    for (const { id: eventId } of events) {
      const startsAt = anInstant();
      await db.updateTable('events').set({ startsAt }).where('id', '=', eventId).execute();
      await forSome('registrations', (membershipId, position) => ({
        ...{ id: newId(), eventId, membershipId, position, status: 'registered', registeredAt: startsAt },
        ...{ ticket: '', price: 0, discountCode: '', answers: {}, isSpeaker: false, isCredited: true },
        checkedInAt: random.chance(0.7) ? startsAt : null,
      }));
    }
    for (const courseId of courses) {
      await forSome('enrolments', (membershipId) => {
        const state = random.pick(['invited', 'unpaid', 'learning', 'completed', 'completed', 'withdrawn']);
        const [enrolledAt, lastActiveAt] = [anInstant(), anInstant()].sort();
        return {
          ...{ id: newId(), courseId, membershipId, state, enrolledAt, lastActiveAt },
          ...{ completedLessonIds: [], stepsDone: 0, stepsTotal: 1, waiting: 0 },
          termsAcceptedAt: state === 'invited' ? null : enrolledAt,
          completedAt: state === 'completed' ? lastActiveAt : null,
        };
      });
      await forSome('ratings', (membershipId) => ({
        ...{ id: newId(), courseId, membershipId, comment: '' },
        stars: 1 + random.below(5),
        at: anInstant(),
      }));
    }
  });
  return { chapters, categories };
}
