import { job, later, rowLimit, type Tx } from '#platform';
import { release } from './commands/seats';
import { lockEvent } from './open';
import { isLive, SEATED } from './rules';
import type { EventRow, RegistrationRow } from './tables';
import { tell, whenAndWhere } from './tell';

const PEOPLE_A_JOB = 100;
const REMINDER_HOURS = [24, 1];

interface Progress extends Pick<EventRow, 'id' | 'sequence'> {
  after: number;
  note: string;
}

/** Work on all of an event's registrations, some at a time. It stops once the event is moved again or cancelled. */
function round(
  name: string,
  visit: (tx: Tx, event: EventRow, people: RegistrationRow[], note: string) => Promise<void>,
) {
  const step = job(name, {}, (ctx, progress: Progress): Promise<void> =>
    ctx.transaction(async (tx) => {
      const event = await lockEvent(tx, progress.id);
      if (event.sequence !== progress.sequence) return;
      const people = await tx.db
        .selectFrom('registrations')
        .selectAll()
        .where('eventId', '=', event.id)
        .where('position', '>', progress.after)
        .orderBy('position')
        .limit(rowLimit(PEOPLE_A_JOB))
        .execute();
      await visit(tx, event, people, progress.note);
      const last = people[PEOPLE_A_JOB - 1];
      if (last) await step.enqueue(tx, { ...progress, after: last.position });
    }),
  );
  const start = (tx: Tx, { id, sequence }: EventRow, { at = tx.now, note = '' } = {}) =>
    step.enqueue(tx, { id, sequence, after: 0, note }, at);
  return { ...step, start };
}

const reminding = round('remind of an event', async (tx, event, people) => {
  if (tx.now >= event.startsAt) return;
  const seated = people.filter(({ status }) => SEATED.includes(status));
  await tell(tx, event, seated, {
    type: 'event.reminder',
    title: `Coming up: ${event.title}`,
    body: `It is on ${whenAndWhere(event)}.`,
  });
});

export const tellingOfMove = round('tell of a moved event', (tx, event, people) =>
  tell(tx, event, people.filter(isLive), {
    type: 'event.moved',
    title: `Moved: ${event.title}`,
    body: `Its time or place has changed. It is now on ${whenAndWhere(event)}.`,
  }),
);

export const callingOff = round('call off an event', async (tx, event, people, reason) => {
  await tell(tx, event, people.filter(isLive), {
    type: 'event.cancelled',
    title: `Cancelled: ${event.title}`,
    body: reason,
  });
  for (const one of people) if (isLive(one) || one.billId) await release(tx, event, one, 'Event cancelled');
});

/** Nobody is left waiting for an event that is over, or owing for a seat that they never took. */
const closing = round('close an event', async (tx, event, people) => {
  for (const one of people)
    if (isLive(one) && one.status !== 'registered' && !one.checkedInAt)
      await release(tx, event, one, 'The event has ended');
  const toDeclare = people.filter(({ checkedInAt, isCredited }) => checkedInAt && !isCredited);
  await tell(tx, event, toDeclare, {
    type: 'event.ended',
    title: `Declare your hours for ${event.title}`,
    body: 'Say how long you attended, to get your credits and your certificate.',
  });
});

export const rounds = [reminding, tellingOfMove, callingOff, closing];

export async function setTimers(tx: Tx, event: EventRow) {
  const at = REMINDER_HOURS.map((hours) => later(event.startsAt, { hours: -hours })).find(
    (time) => time > tx.now,
  );
  if (at) await reminding.start(tx, event, { at });
  await closing.start(tx, event, { at: event.endsAt });
}
