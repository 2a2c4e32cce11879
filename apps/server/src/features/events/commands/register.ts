import type { events, Request } from '@rollbook/contract/events';
import { shareOf } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import { requireVerified } from '#features/verification';
import { conflict, forbidden, found, invalid, newId, type Member, type Reader, type Tx } from '#platform';
import { isInvited } from '../access';
import { lockEvent, ownRegistration } from '../open';
import {
  IS_SUSPENDED,
  isFull,
  isLive,
  isPriced,
  OWING,
  refundDeadline,
  ticketsFor,
  whyClosed,
  whyNotCancel,
  type Buyer,
} from '../rules';
import type { EventRow, RegistrationRow } from '../tables';
import { addRegistration, saveRegistration } from './save-registration';
import { confirmSeat, release, reviewSeats, termsOfSeat } from './seats';

type Order = Pick<RegistrationRow, 'membershipId' | 'ticket' | 'price'> &
  Partial<Pick<RegistrationRow, 'discountCode' | 'answers' | 'isSpeaker' | 'isWalkIn' | 'guestName'>>;

async function percentOff({ db }: Reader, event: EventRow, code: string) {
  const discount = event.codes.find((one) => one.code === code);
  if (!discount) throw invalid({ code: 'This event has no such code.' });
  if (discount.uses === null) return discount.percent;
  const { used } = await db
    .selectFrom('registrations')
    .select(db.fn.countAll<number>().as('used'))
    .where((eb) => eb.and({ eventId: event.id, discountCode: code }))
    .where('status', '!=', 'cancelled')
    .executeTakeFirstOrThrow();
  if (used >= discount.uses) throw invalid({ code: 'This code has been used up.' });
  return discount.percent;
}

function answersTo({ questions }: EventRow, given: Request['answers']) {
  const answers = new Map(Object.entries(given));
  const missing = questions.filter(({ id, required }) => required && !answers.get(id));
  if (missing.length > 0)
    throw invalid(Object.fromEntries(missing.map(({ id }) => [`answers.${id}`, 'This is required.'])));
  return questions
    .map(({ id, label }) => ({ question: label, answer: answers.get(id) ?? '' }))
    .filter(({ answer }) => answer);
}

/** Checks what someone asks for themselves, and prices it. */
export async function checkRequest(ctx: Reader, event: EventRow, buyer: Buyer, request: Request) {
  const obstacle = whyClosed(event, buyer, ctx.now);
  if (obstacle) throw conflict(obstacle);
  const kind = ticketsFor(event, buyer, ctx.now).find(({ id }) => id === (request.ticketId ?? id));
  if (!kind) throw invalid({ ticketId: 'This ticket is not open to you.' });
  const discountCode = kind.price > 0 ? request.code.toUpperCase() : '';
  const percent = discountCode ? await percentOff(ctx, event, discountCode) : 0;
  return {
    ticket: kind.name,
    price: kind.price - shareOf(kind.price, percent, 100),
    discountCode,
    answers: answersTo(event, request.answers),
  };
}

/** `earlier` is the registration that they cancelled, if any. */
export async function enter(
  tx: Tx,
  event: EventRow,
  earlier: RegistrationRow | undefined,
  order: Order,
  { waits }: { waits: boolean },
) {
  const waiting = {
    id: earlier?.id ?? newId(),
    eventId: event.id,
    status: 'waitlisted' as const,
    registeredAt: tx.now,
    billId: earlier && earlier.price >= order.price ? earlier.billId : null,
    discountCode: '',
    answers: [],
    isSpeaker: false,
    isWalkIn: false,
    guestName: null,
    heldUntil: null,
    checkedInAt: null,
    isCredited: false,
    ...order,
  };
  const seat = !waits && (await termsOfSeat(tx, event, waiting, 'unpaid'));
  return addRegistration(tx, event, { ...waiting, ...seat });
}

/** Gives a seat if there is one, and otherwise the last place on the waitlist. */
export async function book(tx: Tx, event: EventRow, earlier: RegistrationRow | undefined, order: Order) {
  if (!order.isSpeaker && isFull(event) && isPriced(event)) await reviewSeats(tx, event, { newcomers: 1 });
  const registration = await enter(tx, event, earlier, order, { waits: !order.isSpeaker && isFull(event) });
  if (registration.status === 'registered') await confirmSeat(tx, event, registration);
  return registration;
}

export async function register(tx: Tx<Member>, { id, ...request }: Input<typeof events.register>) {
  const { membership } = tx.actor;
  if (membership.status === 'suspended') throw forbidden(IS_SUSPENDED);
  await requireVerified(tx);
  const event = await lockEvent(tx, id);
  const earlier = await ownRegistration(tx, event);
  if (isLive(earlier))
    throw conflict(`You are already ${earlier?.status === 'waitlisted' ? 'on the waitlist' : 'registered'}.`);
  const order = await checkRequest(tx, event, isInvited(tx.actor, event) ? membership : null, request);
  const { status, billId } = await book(tx, event, earlier, { ...order, membershipId: membership.id });
  return { status, billId: status === 'unpaid' ? billId : null };
}

/** After the refund deadline a paid bill stands, and serves again for a ticket that is no dearer. */
export async function giveUp(tx: Tx, event: EventRow, own: RegistrationRow | undefined) {
  const obstacle = whyNotCancel(event, own, tx.now);
  if (obstacle) throw conflict(obstacle);
  const registration = found(own);
  if (tx.now > refundDeadline(event) && !OWING.includes(registration.status))
    await saveRegistration(tx, event, registration, { status: 'cancelled' });
  else await release(tx, event, registration, 'Registration cancelled');
  await reviewSeats(tx, event);
}

export async function cancelOwn(tx: Tx<Member>, { id }: { id: string }) {
  const event = await lockEvent(tx, id);
  await giveUp(tx, event, await ownRegistration(tx, event));
}
