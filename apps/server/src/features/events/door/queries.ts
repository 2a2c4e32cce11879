import type { Arrival, door } from '@rollbook/contract/door';
import type { Input } from '@rollbook/contract/operation';
import type { InferResult } from 'kysely';
import {
  isCurrentOn,
  presentPerson,
  readFound,
  searchFor,
  selectPeople,
  withinReach,
} from '#features/members';
import { later, prepared, wholeList, type Db, type Member, type Reader } from '#platform';
import { allowed, DOOR_DUTIES, mayKeepDoor } from '../access';
import { findEvent } from '../open';
import { DOOR_HOURS, ticketAtDoor } from '../rules';
import { earliestStartOfCurrent } from '../times';
import { ticketForWalkIn, type Outcome } from './commands';

const selectArrivals = (db: Db, eventId: string) =>
  selectPeople(db)
    .leftJoin('registrations', (join) =>
      join.onRef('registrations.membershipId', '=', 'memberships.id').on('eventId', '=', eventId),
    )
    .select(['status', 'ticket', 'price', 'checkedInAt']);
type ArrivalRow = InferResult<ReturnType<typeof selectArrivals>>[number];

const readArrival = prepared((db, { id, membershipId }: Record<'id' | 'membershipId', string>) =>
  selectArrivals(db, id).where('memberships.id', '=', membershipId),
);

function presentArrival(ctx: Reader, row: ArrivalRow): Arrival {
  const { status, ticket, checkedInAt } = row;
  return { status, ticket: status === 'cancelled' ? null : ticket, checkedInAt, ...presentPerson(ctx, row) };
}

/** Someone from the waitlist keeps the ticket that they asked for. */
const walkInTicketOf = async (
  ctx: Reader,
  eventId: string,
  { membershipId, status, ticket, price }: ArrivalRow,
) =>
  status === 'waitlisted' && ticket !== null && price !== null
    ? { name: ticket, price }
    : ticketForWalkIn(ctx, await findEvent(ctx, eventId), membershipId);

export async function answerAtDoor(ctx: Reader, { finding, membershipId }: Outcome, { id }: { id: string }) {
  const [row] = membershipId ? await readArrival(ctx, { id, membershipId }) : [];
  if (!row) return { finding, person: null, walkInTicket: null };
  const hasNoSeat = finding === 'not_registered' || finding === 'waitlisted';
  const walkInTicket = hasNoSeat ? await walkInTicketOf(ctx, id, row) : null;
  return { finding, person: presentArrival(ctx, row), walkInTicket };
}

export const openDoor = async (ctx: Reader, id: string) =>
  allowed(ctx.actor, mayKeepDoor, await findEvent(ctx, id));

export async function listDoors({ db, actor, now }: Reader<Member>) {
  const yesterday = later(now, { hours: -DOOR_HOURS });
  const near = await db
    .selectFrom('events')
    .selectAll()
    .where((eb) =>
      eb.between('startsAt', earliestStartOfCurrent(yesterday), later(now, { hours: DOOR_HOURS })),
    )
    .where('endsAt', '>=', yesterday)
    .where('status', '=', 'published')
    .orderBy('startsAt')
    .execute();
  const mine = near.filter((event) => mayKeepDoor(actor, event));
  return wholeList(mine.map((event) => ({ ...event, guestTicket: ticketAtDoor(event, null, now) })));
}

export async function findArrivals(ctx: Reader<Member>, input: Input<typeof door.find>) {
  const { id } = await openDoor(ctx, input.id);
  const search = await searchFor(ctx, input.q);
  if (!search) return wholeList([]);
  const inReach = DOOR_DUTIES.map((duty) => withinReach(ctx.actor, duty));
  const people = selectArrivals(ctx.db, id).where((eb) =>
    eb.or([eb('status', 'is not', null), eb.and([isCurrentOn(ctx.today), eb.or(inReach)])]),
  );
  return readFound(people, input, { search, present: (row) => presentArrival(ctx, row) });
}
