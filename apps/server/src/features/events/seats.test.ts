import { events } from '@rollbook/contract/events';
import { organizing } from '@rollbook/contract/organizing';
import { payments } from '@rollbook/contract/payments';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { onPostgres, testServer, times } from '#test';
import { publishEvent, ticketAt } from '../../../test/attending';
import { checkOut, payOffline, takeCards } from '../../../test/paying';

const server = await testServer({ mail: false });
const twin =
  onPostgres &&
  (await testServer({ mail: false, environment: server.environment, now: server.runtime.context().now }));
const guild = await server.community();
const { owner } = guild;
const people = await times(4, () => guild.member());
const [ada, ben, cy, dee] = people;

const placeOf = async (person, id) => (await person.call(events.get, { id })).registration;
const statuses = (id, among = people) =>
  Promise.all(among.map(async (one) => (await placeOf(one, id))?.status));

async function pass(duration) {
  server.clock.advance(duration);
  await server.runJobs();
}

async function rush(capacity, count, servers) {
  const { id } = await publishEvent(guild, { capacity });
  const crowd = [];
  while (crowd.length < count) crowd.push(...(await times(50, () => guild.member())));
  const answers = await Promise.all(
    crowd.map((one, index) => one.on(servers[index % servers.length]).call(events.register, { id })),
  );
  expect(answers.filter(({ status }) => status === 'registered')).toHaveLength(capacity);
  expect(await owner.call(organizing.get, { id })).toMatchObject({
    registeredCount: capacity,
    waitingCount: count - capacity,
  });
  const { db } = guild.context();
  const rows = await db
    .selectFrom('registrations')
    .selectAll()
    .where('eventId', '=', id)
    .orderBy('position')
    .execute();
  expect(rows.map(({ position, status }) => [position, status])).toEqual(
    crowd.map((_, index) => [index + 1, index < capacity ? 'registered' : 'waitlisted']),
  );

  const at = (index) => crowd.find((one) => one.id === rows.at(index).membershipId);
  await at(0).call(events.cancel, { id });
  expect(await placeOf(at(capacity), id)).toMatchObject({ status: 'registered' });
  expect(await placeOf(at(-1), id)).toMatchObject({ place: count - capacity - 1 });
}

test.runIf(onPostgres)(
  '500 people on two servers ask for 50 seats: 50 are registered, and 450 wait in order',
  () => rush(50, 500, [server, twin]),
  240_000,
);

test('200 people ask for the last seat at once: one gets it, and the rest wait in order', async () => {
  await rush(1, 200, [server]);
}, 240_000);

test('whatever people and the organizer do, seats go first come, first served, and nobody is evicted', async () => {
  const step = fc.oneof(
    fc.record({ who: fc.nat(3) }),
    fc.record({ who: fc.nat(3) }),
    fc.record({ seats: fc.integer({ min: 1, max: 3 }) }),
  );
  const check = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 16 }), async (steps) => {
    const { id, plan } = await publishEvent(guild, { capacity: 1 });
    let [capacity, seated, waiting] = [1, [], []];
    for (const { who, seats } of steps) {
      if (seats) await owner.call(organizing.update, { ...plan, capacity: (capacity = seats) });
      else if ([...seated, ...waiting].includes(who)) {
        await people[who].call(events.cancel, { id });
        [seated, waiting] = [seated, waiting].map((line) => line.filter((other) => other !== who));
      } else {
        await people[who].call(events.register, { id });
        waiting.push(who);
      }
      seated.push(...waiting.splice(0, Math.max(0, capacity - seated.length)));
      const { items } = await owner.call(organizing.attendees, { id });
      expect(items.map(({ person, status }) => [person.id, status])).toEqual([
        ...seated.map((index) => [people[index].id, 'registered']),
        ...waiting.map((index) => [people[index].id, 'waitlisted']),
      ]);
    }
  });
  await fc.assert(check, { numRuns: 4 });
});

test('a freed paid seat is offered for 48 hours, and a lapsed offer cannot be revived', async () => {
  const { id } = await publishEvent(guild, { capacity: 1, tickets: [ticketAt(5000)] });
  await payOffline(guild, (await ada.call(events.register, { id })).billId);
  for (const one of [ben, cy])
    expect(await one.call(events.register, { id })).toEqual({ status: 'waitlisted', billId: null });
  await ada.call(events.cancel, { id });
  await dee.call(events.register, { id });
  await pass({ hours: 47, minutes: 59 });
  expect(await statuses(id)).toEqual(['cancelled', 'offered', 'waitlisted', 'waitlisted']);

  const { billId } = await placeOf(ben, id);
  await pass({ minutes: 1 });
  expect(await ben.call(payments.get, { id: billId })).toMatchObject({ status: 'cancelled' });
  await ben.call(events.register, { id });
  expect(await placeOf(ben, id)).toMatchObject({ place: 2 });
  await payOffline(guild, (await placeOf(cy, id)).billId);
  expect(await statuses(id)).toEqual(['cancelled', 'waitlisted', 'registered', 'waitlisted']);
  expect((await owner.call(organizing.refunds, { id })).items).toMatchObject([
    { name: ada.name, amount: 5000 },
  ]);
});

test('holds that end at different times each free their seat at their own time', async () => {
  const { id } = await publishEvent(guild, { capacity: 2, tickets: [ticketAt(5000)] });
  await ada.call(events.register, { id });
  await pass({ hours: 3 });
  for (const one of [ben, cy, dee]) await one.call(events.register, { id });
  await pass({ hours: 45 });
  expect(await statuses(id)).toEqual(['cancelled', 'unpaid', 'offered', 'waitlisted']);
  await pass({ hours: 3 });
  expect(await statuses(id)).toEqual(['cancelled', 'cancelled', 'offered', 'offered']);
});

test('an offer ends when the event begins, none is made after, and at the end nobody is left waiting', async () => {
  const { id, plan } = await publishEvent(guild, { inHours: 5, capacity: 1, tickets: [ticketAt(5000)] });
  for (const one of [ada, ben, cy]) await one.call(events.register, { id });
  await ada.call(events.cancel, { id });
  expect(await placeOf(ben, id)).toMatchObject({ status: 'offered', heldUntil: plan.startsAt });
  await pass({ hours: 5 });
  expect(await statuses(id, [ben, cy])).toEqual(['cancelled', 'waitlisted']);
  await pass({ hours: 2 });
  expect(await statuses(id, [cy])).toEqual(['cancelled']);
});

test('a checkout holds its seat, and late money takes a seat if it is left or is shown for refund', async () => {
  const shop = await server.community();
  await takeCards(server, shop);
  const buyers = await times(3, () => shop.member());
  const [slow, late, keen] = buyers;
  const { id } = await publishEvent(shop, { capacity: 2, tickets: [ticketAt(5000)] });
  const checkOutAs = async (buyer) =>
    checkOut(server, (await buyer.call(payments.get, { id: (await placeOf(buyer, id)).billId })).payUrl);
  for (const one of [slow, late]) await one.call(events.register, { id });

  await pass({ hours: 3 });
  await server.gateways.change(await checkOutAs(late), 'paid');
  const checkout = await checkOutAs(slow);
  await server.runJobs();
  await keen.call(events.register, { id });
  await pass({ minutes: 30 });
  expect(await statuses(id, buyers)).toEqual(['unpaid', 'registered', 'waitlisted']);

  await server.gateways.change(checkout, 'expired');
  await pass({ minutes: 6 });
  await pass({ minutes: 6 });
  expect(await statuses(id, buyers)).toEqual(['cancelled', 'registered', 'offered']);
  await server.gateways.change(checkout, 'paid');
  await server.runJobs();
  expect(await statuses(id, buyers)).toEqual(['cancelled', 'registered', 'offered']);
  expect((await shop.owner.call(organizing.refunds, { id })).items).toMatchObject([
    { name: slow.name, amount: 5000 },
  ]);
});

test('after the refund deadline the money stays, and a reversed payment is owed again', async () => {
  const { id, plan } = await publishEvent(guild, { tickets: [ticketAt(5000)] });
  await owner.call(organizing.update, { ...plan, refundUntil: guild.context().now });
  const { billId } = await ada.call(events.register, { id });
  expect(await ada.call(payments.get, { id: billId })).toMatchObject({ purpose: 'event', isDigital: false });
  const entryId = await payOffline(guild, billId);
  await pass({ minutes: 1 });
  await ada.call(events.cancel, { id });
  expect((await owner.call(organizing.refunds, { id })).items).toEqual([]);
  expect(await ada.call(events.register, { id })).toEqual({ status: 'registered', billId: null });
  await owner.call(payments.reverse, { id: billId, entryId, reason: 'Bounced' });
  expect(await placeOf(ada, id)).toMatchObject({ status: 'unpaid', billId });
});
