import type { guests } from '@rollbook/contract/events';
import type { Input } from '@rollbook/contract/operation';
import { createMembership } from '#features/members';
import { conflict, fold, throttle, type RequestContext, type Tx } from '#platform';
import { allowed, isOnPublicPage } from '../access';
import { lockEvent, registrationOf } from '../open';
import { isLive } from '../rules';
import type { EventRow, RegistrationRow } from '../tables';
import { tell } from '../tell';
import { keyOf, openTicket, type TicketKey } from '../tickets';
import { spellTime } from '../times';
import { declareHours } from './attendance';
import { book, checkRequest, giveUp } from './register';

type GuestRequest = Input<typeof guests.register>;

const fromOneNetwork = throttle('guests from a network', { tries: 300, minutes: 60 });
const toOneAddress = throttle('guests at an address', { tries: 20, minutes: 60 });

export async function limitGuests(ctx: RequestContext, { email }: GuestRequest) {
  await fromOneNetwork.spend(ctx, ctx.http.request.ip);
  await toOneAddress.spend(ctx, email);
}

/** Nobody has proved this address, so the only record that it can lead to is one that the public page itself made. */
async function recordOf(tx: Tx, { name, email }: GuestRequest) {
  const returning = await tx.db
    .selectFrom('memberships')
    .innerJoin('registrations', 'membershipId', 'memberships.id')
    .select('membershipId')
    .where((eb) => eb.and({ email, sortName: fold(name), stage: 'guest', role: 'member' }))
    .where('userId', 'is', null)
    .where('guestName', 'is not', null)
    .executeTakeFirst();
  return returning?.membershipId ?? createMembership(tx, { name, email });
}

const MAILED = { id: null, key: null };

const acknowledge = (tx: Tx, event: EventRow, guest: RegistrationRow) =>
  tell(tx, event, [guest], {
    type: 'event.received',
    title: guest.heldUntil
      ? `Your seat at ${event.title} is held`
      : `You are on the waitlist for ${event.title}`,
    body: guest.heldUntil
      ? `Pay by ${spellTime(event, guest.heldUntil)} to be sure of it.`
      : 'We will write to you if a seat becomes free.',
  });

/**
 * Anyone can type any name, so a repeat is answered like a first request, and its ticket is mailed again. Where nothing
 * can be mailed it is refused: the first ticket may be someone else's, and a second would take a seat.
 */
export async function registerGuest(tx: Tx, request: GuestRequest) {
  const event = allowed(tx.actor, isOnPublicPage, await lockEvent(tx, request.id));
  const order = { ...(await checkRequest(tx, event, null, request)), guestName: request.name };
  const isMailed = await tx.mail.isSetUp(tx);
  const membershipId = await recordOf(tx, request);
  const earlier = await registrationOf(tx, event, membershipId);
  if (earlier && isLive(earlier)) {
    if (!isMailed)
      throw conflict(
        'This name and address are on the list already. If you have lost your ticket, give your name at the door, or ask the office.',
      );
    await tell(tx, event, [earlier], {
      type: 'event.received',
      title: `Your ticket for ${event.title}`,
      body: 'You had registered already, so nothing has changed.',
    });
    return MAILED;
  }

  const guest = await book(tx, event, earlier, { ...order, membershipId });
  if (guest.status !== 'registered') await acknowledge(tx, event, guest);
  return isMailed ? MAILED : keyOf(tx, guest);
}

async function lockTicket(tx: Tx, key: TicketKey) {
  const event = await lockEvent(tx, (await openTicket(tx, key)).eventId);
  return [event, await openTicket(tx, key)] as const;
}

export const cancelTicket = async (tx: Tx, key: TicketKey) => giveUp(tx, ...(await lockTicket(tx, key)));

export const declareForTicket = async (tx: Tx, { credits, ...key }: Input<typeof guests.declare>) =>
  declareHours(tx, ...(await lockTicket(tx, key)), credits);
