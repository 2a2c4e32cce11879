import { EventPlan } from '@rollbook/contract/organizing';
import { later } from '#platform';
import { insertRows } from './insert-rows';
import type { Association } from './roll';

/** Nine in ten are over. Most are small, and one in a hundred is a conference. */
export async function generateEvents({ ctx, random, scaled, instantIn, people, chapterIds }: Association) {
  const made = Array.from({ length: scaled(1000) }, (_, index) => {
    const startsAt = instantIn(index % 10 === 0 ? 2 + random.below(180) : -2 - random.below(1500));
    const registeredAt = instantIn(
      -2 + Math.min(0, Math.floor((Date.parse(startsAt) - Date.parse(ctx.now)) / 86_400_000)),
    );
    const [id, isOver, isConference] = [random.idAt(registeredAt), startsAt < ctx.now, index % 101 === 0];
    const asking = Array.from(
      { length: isConference ? scaled(5000) : 10 + random.below(120) },
      () => random.pick(people).id,
    );
    const registrations = [...new Set(asking)].map((membershipId, at) => ({
      id: random.idAt(registeredAt),
      eventId: id,
      membershipId,
      status: 'registered' as const,
      position: at + 1,
      registeredAt,
      ticket: 'Member',
      price: 0,
      discountCode: '',
      answers: [],
      isSpeaker: false,
      isWalkIn: false,
      checkedInAt: isOver && at % 5 > 0 ? startsAt : null,
      isCredited: isOver && at % 5 > 0,
    }));
    const plan = {
      title: `${isConference ? 'Conference' : 'Evening meeting'} ${index + 1}`,
      description: 'Talks, questions and a drink afterwards. '.repeat(10),
      location: 'Institute House',
      startsAt,
      endsAt: later(startsAt, { hours: isConference ? 32 : 2 }),
      chapterId: !isConference && random.chance(0.6) ? random.popular(chapterIds) : null,
    };
    const event = {
      ...EventPlan.parse(plan),
      id,
      status: 'published' as const,
      timeZone: ctx.community.timeZone,
      sequence: 0,
      registeredCount: registrations.length,
      lastPosition: registrations.length,
      checkedInCount: registrations.filter(({ checkedInAt }) => checkedInAt).length,
      waitingCount: 0,
      speakerCount: 0,
    };
    return { event, registrations };
  });
  await insertRows(
    ctx,
    'events',
    made.map(({ event }) => event),
  );
  await insertRows(
    ctx,
    'registrations',
    made.flatMap(({ registrations }) => registrations),
  );
}
