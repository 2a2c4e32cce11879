import { door } from '@rollbook/contract/door';
import { events, guests } from '@rollbook/contract/events';
import { organizing } from '@rollbook/contract/organizing';
import { createMemberships } from '#features/members';
import { newId } from '#platform';
import { enter } from '../../../src/features/events/commands/register';
import { lockEvent } from '../../../src/features/events/open';
import { aPlan, FOR_GUESTS, publishEvent, registerGuest } from '../../attending';
import { creditKind } from '../../earning';
import { EVERYONE, ON_RECORD, TAKING_PART } from '../personas';

const OFFICE = ['owner', 'events'];
const DOOR = [...OFFICE, 'door'];

const isAmong = (personas, world, caller) => personas.some((persona) => world[persona] === caller);

/** Made when a case first needs it. */
const shared = (name, make) => async (world) => ({ id: (await (world[name] ??= make(world))).id });

const begun = async (world, more) =>
  publishEvent(world.guild, {
    inHours: -1,
    closesAt: aPlan(world.guild, { inHours: -1 }).endsAt,
    creditRule: 'declared',
    credits: await anHour(world),
    ...more,
  });
const anHour = async (world) => [
  { kindId: await (world.creditKind ??= creditKind(world.guild, 'Practice')), hours: 1 },
];

const PUBLIC = { isPublic: true, tickets: [FOR_GUESTS] };
const toRegister = shared('eventToRegister', ({ guild }) => publishEvent(guild));
const toCancel = shared('eventToCancel', ({ guild }) => publishEvent(guild));
const toDeclare = shared('eventToDeclare', (world) => begun(world, PUBLIC));
const open = shared('publicEvent', ({ guild }) => publishEvent(guild, PUBLIC));
const attended = (world) => ({ id: world.event.id, membershipId: world.member.id, q: 'person' });

const aGuest = () => ({ name: 'Gus Guest', email: `${newId()}@example.org` });
const aTicket = async (world, event = open) =>
  registerGuest(world.guild, { ...(await event(world)), ...aGuest() });
async function aUsedTicket(world) {
  const key = await aTicket(world, toDeclare);
  const { id, registration } = (await world.visitor.call(guests.ticket, key)).event;
  await world.owner.call(door.check, { id, code: registration.code });
  return key;
}
const theTicket = (world) => (world.ticket ??= aTicket(world));

/** Those who will be refused need nothing fresh. */
const fresh = (make) => (world, caller) => (isAmong(OFFICE, world, caller) ? make(world) : attended(world));
const aDraft = fresh(({ guild }) => guild.owner.call(organizing.create, aPlan(guild)));
const aWalkIn = fresh(async (world) => {
  const { id } = await toDeclare(world);
  return { id, membershipId: (await world.owner.call(door.admit, { id, name: 'Wal Kin' })).person.id };
});

export async function seed(world) {
  world.event = await publishEvent(world.guild, {
    inHours: 3,
    isOnline: true,
    joinUrl: `https://meet.example.org/${world.secret('join', ['member', ...OFFICE])}`,
    questions: [{ id: 'diet', label: 'Diet' }],
  });
  const diet = world.secret('diet', ['member', ...OFFICE], { erased: true });
  await world.member.call(events.register, { id: world.event.id, answers: { diet } });
}

export const cases = [
  { operation: events.list, allowed: ON_RECORD },
  { operation: events.get, allowed: TAKING_PART, input: attended },
  { operation: events.calendar, allowed: TAKING_PART, input: attended },
  { operation: events.register, allowed: TAKING_PART, input: toRegister },
  {
    operation: events.cancel,
    allowed: TAKING_PART,
    async input(world, caller) {
      await caller.send(events.register, await toCancel(world));
      return toCancel(world);
    },
  },
  {
    operation: events.declare,
    allowed: ON_RECORD,
    async input(world, caller) {
      const { id } = await toDeclare(world);
      if (isAmong(ON_RECORD, world, caller))
        await world.owner.call(door.admit, { id, membershipId: caller.id });
      return { id, credits: await anHour(world) };
    },
  },

  // The page is public, and a ticket's key is the permission.
  ...[
    [guests.event, open],
    [guests.register, async (world) => ({ ...(await open(world)), ...aGuest() })],
    [guests.ticket, theTicket],
    [guests.calendar, theTicket],
    [guests.cancel, (world) => aTicket(world)],
    [guests.declare, async (world) => ({ ...(await aUsedTicket(world)), credits: await anHour(world) })],
  ].map(([operation, input]) => ({ operation, allowed: EVERYONE, input })),

  { operation: organizing.list, allowed: [...OFFICE, 'officer'] },
  { operation: organizing.export, allowed: [...OFFICE, 'officer'] },
  {
    operation: organizing.create,
    allowed: [...OFFICE, 'officer'],
    input: ({ guild, officersChapterId }) => aPlan(guild, { chapterId: officersChapterId }),
  },
  ...[
    [organizing.get, attended],
    [organizing.update, (world) => world.event.plan],
    [organizing.copy, attended],
    [organizing.remove, aDraft],
    [organizing.publish, aDraft],
    [
      organizing.cancel,
      async (world, caller) => ({
        id: (await fresh(({ guild }) => publishEvent(guild))(world, caller)).id,
        reason: 'Snow',
      }),
    ],
    [organizing.refunds, attended],
    [organizing.attendees, attended],
    [organizing.exportAttendees, attended],
    [organizing.badges, attended],
    [organizing.add, async (world) => ({ ...(await open(world)), name: 'Sam Speaker', as: 'speaker' })],
    [
      organizing.withdraw,
      fresh(async (world) => {
        const { id } = await open(world);
        return { id, ...(await world.owner.call(organizing.add, { id, name: 'Ivy Invited' })) };
      }),
    ],
    [
      organizing.declare,
      async (world, caller) => ({ ...(await aWalkIn(world, caller)), credits: await anHour(world) }),
    ],
    [
      organizing.write,
      (world) => ({ ...attended(world), title: 'Parking', body: 'At the back.', channels: [] }),
    ],
  ].map(([operation, input]) => ({ operation, allowed: OFFICE, input })),

  { operation: door.events, allowed: [...DOOR, 'officer'] },
  ...[door.find, door.check, door.admit, door.undo].map((operation) => ({
    operation,
    allowed: DOOR,
    input: attended,
  })),
];

export const grow = ({ guild, event: { id } }, rows) =>
  guild.transaction(async (tx) => {
    const event = await lockEvent(tx, id);
    const people = Array.from({ length: rows }, () => ({ id: newId(), name: 'Person Invited' }));
    const copies = people.map(() => ({ ...event, communityId: undefined, id: newId() }));
    await tx.db.insertInto('events').values(copies).execute();
    await createMemberships(tx, people);
    for (const { id: membershipId } of people)
      await enter(tx, event, undefined, { membershipId, ticket: 'Invited', price: 0 }, { waits: false });
  });
