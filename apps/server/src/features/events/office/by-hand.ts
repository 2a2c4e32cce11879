import type { Input } from '@rollbook/contract/operation';
import type { Newcomer, organizing } from '@rollbook/contract/organizing';
import { announceTo } from '#features/announcements';
import { createMembership, logActivity } from '#features/members';
import { conflict, found, invalid, type Member, type Tx } from '#platform';
import { declareHours } from '../commands/attendance';
import { book } from '../commands/register';
import { release, reviewSeats } from '../commands/seats';
import { lockToManage, openToManage, registrationOf } from '../open';
import { INVITED, IS_CANCELLED, isFull, isLive, isPriced, priced } from '../rules';
import type { EventRow } from '../tables';
import { tell } from '../tell';

type Addition = Input<typeof organizing.add>;

export async function recordFor(tx: Tx, { membershipId, name, email }: Newcomer) {
  if (membershipId) {
    const known = tx.db.selectFrom('memberships').select('id').where('id', '=', membershipId);
    return found(await known.where('erased', '!=', true).executeTakeFirst()).id;
  }
  if (!name) throw invalid({ name: 'Choose a member, or enter a guest’s name.' });
  return createMembership(tx, { name, email: email || null });
}

function ticketOf(event: EventRow, { as, ticketId }: Addition, now: string) {
  if (as !== 'ticket') return { name: as === 'speaker' ? 'Speaker' : INVITED, price: 0 };
  const kind = event.tickets.find(({ id }) => id === ticketId);
  if (!kind) throw invalid({ ticketId: 'Choose a ticket.' });
  return priced(event, kind, now);
}

export async function addAttendee(tx: Tx<Member>, addition: Addition) {
  const event = await lockToManage(tx, addition.id);
  const isSpeaker = addition.as === 'speaker';
  if (event.status !== 'published')
    throw conflict(event.status === 'draft' ? 'Publish the event before you add anyone.' : IS_CANCELLED);
  if (!isSpeaker && isFull(event) && tx.now >= event.startsAt)
    throw conflict('This event is full, and has begun.');
  const { name: ticket, price } = ticketOf(event, addition, tx.now);
  const membershipId = await recordFor(tx, addition);
  if (membershipId === tx.actor.membership.id && isPriced(event))
    throw conflict('Only a colleague can add you to an event that has a price.');
  const earlier = await registrationOf(tx, event, membershipId);
  if (isLive(earlier)) throw conflict('They are on this event’s list already.');

  const { status } = await book(tx, event, earlier, { membershipId, ticket, price, isSpeaker });
  await logActivity(tx, membershipId, 'Added to an event', { detail: `${event.title}: ${ticket}` });
  return { membershipId, status };
}

export async function withdrawAttendee(
  tx: Tx<Member>,
  { id, membershipId }: Input<typeof organizing.withdraw>,
) {
  const event = await lockToManage(tx, id);
  const registration = found(await registrationOf(tx, event, membershipId));
  if (registration.checkedInAt) throw conflict('Undo their check-in first.');
  if (!isLive(registration)) return;
  if (membershipId === tx.actor.membership.id && registration.billId)
    throw conflict('Cancel your own registration from the event’s page.');
  await release(tx, event, registration, 'Registration cancelled by the office');
  await logActivity(tx, membershipId, 'Taken off an event', { detail: event.title });
  await tell(tx, event, [registration], {
    type: 'event.withdrawn',
    title: `Your registration for ${event.title} is cancelled`,
    body: `If you did not expect this, ask the office of ${tx.community.name}.`,
  });
  await reviewSeats(tx, event);
}

export async function declareForAttendee(
  tx: Tx<Member>,
  { id, membershipId, credits }: Input<typeof organizing.declare>,
) {
  const event = await lockToManage(tx, id);
  await declareHours(tx, event, found(await registrationOf(tx, event, membershipId)), credits);
  await logActivity(tx, membershipId, 'Hours declared by the office', { detail: event.title });
}

export async function writeToAttendees(
  tx: Tx<Member>,
  { id, ...composition }: Input<typeof organizing.write>,
) {
  const name = `Attendees of ${(await openToManage(tx, id)).title}`;
  const selection = { filter: { eventId: id } };
  return announceTo(tx, { name, selection, duty: 'events', inAnyChapter: true }, composition);
}
