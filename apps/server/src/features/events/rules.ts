import type { RegistrationStatus } from '@rollbook/contract/event-summary';
import { HOURS_GRANTED_AT_THE_DOOR, type TicketKind } from '@rollbook/contract/organizing';
import { later } from '#platform';
import type { EventRow, RegistrationRow } from './tables';
import { spellTime } from './times';

export const OWING: RegistrationStatus[] = ['unpaid', 'offered'];
export const SEATED: RegistrationStatus[] = ['registered', ...OWING];
export const DOOR_HOURS = 24;
/** The ticket of someone whom the office lets in free. */
export const INVITED = 'Invited';
export const IS_SUSPENDED = 'Your membership is suspended.';
export const IS_CANCELLED = 'This event is cancelled.';

/** A member whom the event is for, or null for anyone else. */
export type Buyer = { categoryId: string | null } | null;

export const isLive = (registration?: RegistrationRow) =>
  registration !== undefined && registration.status !== 'cancelled';

export const isPriced = ({ tickets }: Pick<EventRow, 'tickets'>) => tickets.some(({ price }) => price > 0);

type Seats = Pick<EventRow, 'capacity' | 'registeredCount' | 'waitingCount' | 'isPublic'>;

export const hasSeat = ({ capacity, registeredCount }: Seats) =>
  capacity === null || registeredCount < capacity;
/** To a newcomer, who never passes the waitlist. */
export const isFull = (event: Seats) => !hasSeat(event) || event.waitingCount > 0;
/** Anyone can type any guest into a public page. A count that then stood still would show that they are coming. */
export const seatsShown = (event: Seats) => ({
  isFull: isFull(event),
  registeredCount: event.isPublic ? null : event.registeredCount,
});

export const refundDeadline = ({ refundUntil, startsAt }: EventRow) => refundUntil ?? startsAt;

export const hasDoorClosed = ({ endsAt }: EventRow, now: string) =>
  endsAt < later(now, { hours: -DOOR_HOURS });
export const hasDoorOpened = ({ status, startsAt }: EventRow, now: string) =>
  status === 'published' && startsAt <= later(now, { hours: DOOR_HOURS });

export const declaresHours = ({ credits, creditRule, startsAt, endsAt }: EventRow) =>
  credits.length > 0 &&
  (creditRule === 'by_length'
    ? endsAt > later(startsAt, { hours: HOURS_GRANTED_AT_THE_DOOR })
    : creditRule === 'declared');

export const awaitsHours = (
  { startsAt }: EventRow,
  { checkedInAt, isCredited }: Pick<RegistrationRow, 'checkedInAt' | 'isCredited'>,
  now: string,
) => checkedInAt !== null && !isCredited && now >= startsAt;

export function priced({ earlyUntil }: EventRow, { id, name, price, earlyPrice }: TicketKind, now: string) {
  const isEarly = earlyPrice !== null && earlyUntil !== null && now < earlyUntil;
  return { id, name, price: isEarly ? earlyPrice : price, isEarly };
}

const isOpenTo = (buyer: Buyer, { forGuests, categoryIds }: TicketKind) =>
  forGuests || (buyer !== null && (categoryIds.length === 0 || categoryIds.includes(buyer.categoryId ?? '')));

/** The cheapest first. A member is offered a guest's ticket only if it costs less than any of their own. */
export function ticketsFor(event: EventRow, buyer: Buyer, now: string) {
  const open = event.tickets
    .filter((kind) => isOpenTo(buyer, kind))
    .map((kind) => ({ ...priced(event, kind, now), forGuests: kind.forGuests }))
    .sort((a, b) => a.price - b.price);
  const ownPrice = open.find(({ forGuests }) => !forGuests)?.price ?? Infinity;
  return open.filter(({ forGuests, price }) => !forGuests || price < ownPrice);
}

/** The cheapest that is open to them or, where none is, the dearest. */
export const ticketAtDoor = (event: EventRow, buyer: Buyer, now: string) =>
  ticketsFor(event, buyer, now)[0] ?? event.tickets.reduce((a, b) => (b.price > a.price ? b : a));

export function whyClosed(event: EventRow, buyer: Buyer, now: string) {
  const { status, opensAt, closesAt, startsAt } = event;
  if (status !== 'published') return status === 'draft' ? 'This event is not published yet.' : IS_CANCELLED;
  if (now >= (closesAt ?? startsAt)) return 'Registration has closed.';
  if (opensAt && now < opensAt) return `Registration opens on ${spellTime(event, opensAt)}.`;
  if (now >= startsAt && isFull(event)) return 'This event is full, and has begun.';
  return event.tickets.some((kind) => isOpenTo(buyer, kind)) ? null : 'None of its tickets is open to you.';
}

export function whyNotCancel(event: EventRow, registration: RegistrationRow | undefined, now: string) {
  if (!isLive(registration)) return 'You are not registered for this event.';
  if (registration?.checkedInAt) return 'You have been checked in already.';
  return now >= event.startsAt ? 'This event has begun.' : null;
}
