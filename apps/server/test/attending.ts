import { guests } from '@rollbook/contract/events';
import { organizing } from '@rollbook/contract/organizing';
import { later } from '#platform';
import { keyOf } from '../src/features/events/tickets';

export const ticketAt = (price, more) => ({ id: 'member', name: 'Member', price, ...more });
export const FOR_GUESTS = { id: 'guest', name: 'Guest', price: 0, forGuests: true };

/** It starts `inHours` from now, and lasts `hours`. */
export function aPlan(guild, { inHours = 240, hours = 2, ...more } = {}) {
  const startsAt = later(`${guild.context().now.slice(0, 16)}:00.000Z`, { hours: inHours });
  return {
    title: 'Spring lecture',
    location: 'The Hall',
    startsAt,
    endsAt: later(startsAt, { hours }),
    ...more,
  };
}

/** Gives the key of the ticket that is mailed to them. */
export async function registerGuest(guild, request) {
  await guild.visitor.call(guests.register, request);
  const ctx = guild.context();
  const registrations = ctx.db.selectFrom('registrations').selectAll().where('eventId', '=', request.id);
  const record = ctx.db.selectFrom('memberships').select('id').where('email', '=', request.email);
  return keyOf(ctx, await registrations.where('membershipId', 'in', record).executeTakeFirstOrThrow());
}

/** Gives its plan and its id. */
export async function publishEvent(guild, more) {
  const plan = aPlan(guild, more);
  const { id } = await guild.owner.call(organizing.create, plan);
  await guild.owner.call(organizing.publish, { id });
  return { id, plan: { id, ...plan } };
}
