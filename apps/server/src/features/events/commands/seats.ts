import { cancelBill, findBill, getBooks, isBeingPaid, raiseBill } from '#features/payments';
import { job, later, prepared, rowLimit, todayIn, type Tx } from '#platform';
import { lockEvent } from '../open';
import { hasSeat, OWING } from '../rules';
import type { EventRow, RegistrationRow } from '../tables';
import { tell, whenAndWhere } from '../tell';
import { spellTime } from '../times';
import { saveRegistration } from './save-registration';

export const OFFER_HOURS = 48;
const HOURS_TO_PAY_BY_CARD = 1;
/** Past this, a job carries on, so that no transaction is long. */
const SEATS_AT_ONCE = 50;

const readFirstWaiting = prepared((db, { eventId }: { eventId: string }) =>
  db
    .selectFrom('registrations')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('status', '=', 'waitlisted')
    .orderBy('position')
    .limit(rowLimit(SEATS_AT_ONCE)),
);

const readOverdue = prepared(
  (db, { eventId, status, now }: Pick<RegistrationRow, 'eventId' | 'status'> & { now: string }) =>
    db
      .selectFrom('registrations')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('status', '=', status)
      .where('heldUntil', '<=', now)
      .orderBy('position'),
);

const readNextEnd = prepared((db, { eventId, now }: Record<'eventId' | 'now', string>) =>
  db
    .selectFrom('registrations')
    .select(({ fn }) => fn.min('heldUntil').as('end'))
    .where('eventId', '=', eventId)
    .where('status', 'in', OWING)
    .where('heldUntil', '>', now),
);

/** An event needs one timer, for the first of its holds to end. Each review sets the next. */
export async function reviewBy(tx: Tx, event: EventRow, reviewAt: string) {
  if (event.reviewAt && tx.now < event.reviewAt && event.reviewAt <= reviewAt) return;
  event.reviewAt = reviewAt;
  await tx.db.updateTable('events').set({ reviewAt }).where('id', '=', event.id).execute();
  await reviewingSeats.enqueue(tx, { id: event.id }, reviewAt);
}

/** Gives the instant at which a hold ends, and looks at the seats again then. */
export async function holdFor(tx: Tx, event: EventRow, hours: number) {
  const wanted = later(tx.now, { hours });
  const heldUntil = wanted < event.startsAt ? wanted : event.startsAt;
  await reviewBy(tx, event, heldUntil);
  return heldUntil;
}

/** What a registration becomes on getting a seat. A ticket with a price is billed, unless it was paid for before. */
export async function termsOfSeat(
  tx: Tx,
  event: EventRow,
  {
    membershipId,
    ticket,
    price,
    billId,
  }: Pick<RegistrationRow, 'membershipId' | 'ticket' | 'price' | 'billId'>,
  status: 'unpaid' | 'offered',
) {
  const isSettled = billId ? (await findBill(tx, billId)).state !== 'open' : price === 0;
  if (isSettled) return { status: 'registered', billId, heldUntil: null } as const;

  const paysAtOnce = status === 'unpaid' && (await getBooks(tx)).gateway !== null;
  const heldUntil = await holdFor(tx, event, paysAtOnce ? HOURS_TO_PAY_BY_CARD : OFFER_HOURS);
  if (billId) return { status, billId, heldUntil };
  const bill = await raiseBill(tx, {
    membershipId,
    purpose: 'event',
    subjectId: event.id,
    isDigital: event.isOnline,
    lines: [{ description: `${event.title}: ${ticket}`, price }],
    dueOn: todayIn(tx.community.timeZone, heldUntil > tx.now ? heldUntil : tx.now),
  });
  return { status, billId: bill.id, heldUntil };
}

export const confirmSeat = (tx: Tx, event: EventRow, registration: RegistrationRow) =>
  tell(tx, event, [registration], {
    type: 'event.registered',
    title: `You are registered for ${event.title}`,
    body: `It is on ${whenAndWhere(event)}.`,
  });

/** Ends a registration and cancels its bill, so that whatever was paid is shown for refund. */
export async function release(tx: Tx, event: EventRow, registration: RegistrationRow, reason: string) {
  await saveRegistration(tx, event, registration, { status: 'cancelled', billId: null, heldUntil: null });
  if (registration.billId) await cancelBill(tx, registration.billId, reason);
}

async function releaseOverdue(tx: Tx, event: EventRow, status: 'unpaid' | 'offered', isEnough = () => false) {
  for (const holder of await readOverdue(tx, { eventId: event.id, status, now: tx.now })) {
    if (isEnough()) break;
    // Someone who is at the gateway's checkout keeps the seat until that has ended.
    if (holder.billId && (await isBeingPaid(tx, holder.billId))) {
      const heldUntil = later(tx.now, { minutes: 5 });
      await saveRegistration(tx, event, holder, { heldUntil });
      await reviewBy(tx, event, heldUntil);
      continue;
    }
    await release(tx, event, holder, 'Not paid in time');
    await tell(tx, event, [holder], {
      type: 'event.lapsed',
      title: `Your seat at ${event.title} is no longer held`,
      body: 'It was not paid for in time, and its bill is cancelled.',
    });
  }
}

async function promote(tx: Tx, event: EventRow, waiting: RegistrationRow) {
  const seated = await saveRegistration(tx, event, waiting, await termsOfSeat(tx, event, waiting, 'offered'));
  if (!seated.heldUntil) return confirmSeat(tx, event, seated);
  await tell(tx, event, [seated], {
    type: 'event.offered',
    title: `A seat is free at ${event.title}`,
    body: `It is yours if you pay by ${spellTime(event, seated.heldUntil)}.`,
  });
}

/**
 * Ends the offers that have lapsed, and gives free seats to the waitlist. An unpaid seat is taken away only for someone
 * who is waiting, so that money which comes late still buys a seat that nobody else wanted. Room is also made for
 * `newcomers`, who stand behind the waitlist.
 */
export async function reviewSeats(tx: Tx, event: EventRow, { newcomers = 0 } = {}): Promise<void> {
  if (event.status !== 'published') return;
  await releaseOverdue(tx, event, 'offered');
  const wanted = event.waitingCount + newcomers;
  if (wanted === 0 || tx.now >= event.startsAt) return;

  await releaseOverdue(
    tx,
    event,
    'unpaid',
    () => event.registeredCount + wanted <= (event.capacity ?? Infinity),
  );
  for (const waiting of hasSeat(event) ? await readFirstWaiting(tx, { eventId: event.id }) : [])
    if (hasSeat(event)) await promote(tx, event, waiting);
  if (hasSeat(event) && event.waitingCount > 0) await reviewingSeats.enqueue(tx, { id: event.id });
}

export const reviewingSeats = job(
  'review an event’s seats',
  {},
  (ctx, { id }: { id: string }): Promise<void> =>
    ctx.transaction(async (tx) => {
      const event = await lockEvent(tx, id);
      await reviewSeats(tx, event);
      const [next] = await readNextEnd(tx, { eventId: id, now: tx.now });
      if (next?.end) await reviewBy(tx, event, next.end);
    }),
);
