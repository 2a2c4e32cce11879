import { cards } from '@rollbook/contract/cards';
import { certificates } from '@rollbook/contract/certificates';
import { credits } from '@rollbook/contract/credits';
import { door, doorTopic } from '@rollbook/contract/door';
import { events } from '@rollbook/contract/events';
import { organizing } from '@rollbook/contract/organizing';
import { expect, test } from 'vitest';
import { findBill } from '#features/payments';
import { testServer, times } from '#test';
import { FOR_GUESTS, publishEvent, ticketAt } from '../../../test/attending';
import { creditKind } from '../../../test/earning';
import { payOffline } from '../../../test/paying';
import { textOfPdf } from '../../../test/pdf-text';

const server = await testServer();
const guild = await server.community();
const { owner } = guild;
const [keeper, kindId] = [await guild.staff('door'), await creditKind(guild)];

const giving = (hours) => ({ credits: [{ kindId, hours }] });
const cardOf = async (person) => (await person.call(cards.get)).code;
const ticketOf = async (person, id) => (await person.call(events.get, { id })).registration.code;
const earnedBy = async (person) => ({
  hours: (await person.call(credits.list, { membershipId: person.id })).items.map(({ hours }) => hours),
  certificates: (await person.call(certificates.mine)).items.length,
});

test('the door tells people apart, admits walk-ins while seats last, and shares one count', async () => {
  const { id } = await publishEvent(guild, { inHours: 1, capacity: 3, tickets: [ticketAt(5000)] });
  const elsewhere = await publishEvent(guild);
  const [paid, unpaid, walkIn] = await times(3, (index) => guild.member({ name: `Dörte ${index}` }));
  await payOffline(guild, (await paid.call(events.register, { id })).billId);
  await unpaid.call(events.register, { id });
  await walkIn.call(events.register, { id: elsewhere.id });
  const otherDoor = await owner.listen(doorTopic(id));
  const scan = async (code) => (await keeper.call(door.check, { id, code: await code })).finding;

  const screenshot = await cardOf(paid);
  server.clock.advance({ minutes: 6 });
  expect(await scan(screenshot)).toBe('old_code');
  expect(await scan(`${await ticketOf(paid, id)}x`)).toBe('unknown_code');
  expect(await scan(ticketOf(paid, id))).toBe('checked_in');
  expect(await scan(cardOf(paid))).toBe('already_in');
  expect(await scan(cardOf(unpaid))).toBe('unpaid');
  expect(await scan(cardOf(walkIn))).toBe('not_registered');
  expect(await scan(ticketOf(walkIn, elsewhere.id))).toBe('other_event');
  const { items } = await keeper.call(door.find, { id, q: 'dorte' });
  expect(items.map(({ status }) => status)).toEqual(['registered', 'unpaid', null]);

  expect(await keeper.call(door.admit, { id, membershipId: walkIn.id })).toMatchObject({
    finding: 'checked_in',
    person: { status: 'unpaid' },
  });
  expect((await keeper.refusal(door.admit, { id, name: 'One More' })).message).toMatch(
    /^Every seat is taken/,
  );
  expect((await keeper.call(door.events)).items).toMatchObject([
    { id, checkedInCount: 2, registeredCount: 3 },
  ]);
  await expect.poll(otherDoor.hints).not.toEqual([]);
  await keeper.refusal(door.check, { id: elsewhere.id, membershipId: walkIn.id });
});

test('two doors at once grant the credits and the certificate once, and undoing takes them back', async () => {
  const { id } = await publishEvent(guild, { inHours: 1, hours: 4, ...giving(3.5) });
  const ada = await guild.member();
  const arrival = { id, membershipId: ada.id };
  await ada.call(events.register, { id });
  const answers = await Promise.all([keeper, owner].map((one) => one.call(door.check, arrival)));
  expect(answers.map(({ finding }) => finding).sort()).toEqual(['already_in', 'checked_in']);
  expect(await earnedBy(ada)).toEqual({ hours: [3.5], certificates: 1 });
  await keeper.call(door.undo, arrival);
  expect(await earnedBy(ada)).toEqual({ hours: [], certificates: 0 });
  await keeper.call(door.check, arrival);
  expect(await earnedBy(ada)).toEqual({ hours: [3.5], certificates: 1 });
});

test('undoing a check-in leaves no seat or bill that only the check-in had kept', async () => {
  const { id } = await publishEvent(guild, { inHours: 1, capacity: 2, tickets: [ticketAt(5000)] });
  const [unpaid, mistaken, walkIn] = await times(3, () => guild.member());
  const placeOf = async (person) => (await person.call(events.get, { id })).registration;
  async function admitAndUndo(person, meanwhile) {
    await keeper.call(door.admit, { id, membershipId: person.id });
    const { billId } = await placeOf(person);
    await meanwhile?.(billId);
    await keeper.call(door.undo, { id, membershipId: person.id });
    return [(await placeOf(person)).status, (await findBill(guild.context(), billId)).state];
  }
  await unpaid.call(events.register, { id });

  expect(await admitAndUndo(mistaken)).toEqual(['cancelled', 'cancelled']);
  expect(await admitAndUndo(walkIn, (billId) => payOffline(guild, billId))).toEqual(['registered', 'paid']);
  expect(await admitAndUndo(unpaid)).toEqual(['unpaid', 'open']);
  const end = () => server.clock.advance({ hours: 3 });
  expect(await admitAndUndo(unpaid, end)).toEqual(['cancelled', 'cancelled']);
});

test('at an event of over four hours, those checked in declare their hours, once and up to its most', async () => {
  const { id } = await publishEvent(guild, { inHours: -1, hours: 8, ...giving(6) });
  const ada = await guild.member();
  const whyNot = async (hours) => (await ada.refusal(events.declare, { id, ...giving(hours) })).message;
  expect(await whyNot(2)).toMatch(/checked in/);
  await keeper.call(door.admit, { id, membershipId: ada.id });
  expect(await earnedBy(ada)).toEqual({ hours: [], certificates: 0 });
  expect(await whyNot(6.25)).toMatch(/at most 6 hours/);
  expect(await whyNot(4.25)).toMatch(/not lasted that long/);
  server.clock.advance({ hours: 3.25 });
  await ada.call(events.declare, { id, ...giving(4.25) });
  expect(await whyNot(6)).toMatch(/already/);
  expect(await earnedBy(ada)).toEqual({ hours: [4.25], certificates: 1 });
});

test('the office declares hours for someone who has not, under the same limits', async () => {
  const { id } = await publishEvent(guild, { inHours: -7, hours: 8, ...giving(6) });
  const ada = await guild.member();
  const hers = { id, membershipId: ada.id };
  const canDeclare = async () => (await owner.call(organizing.attendees, { id })).items[0].can.declare;
  await keeper.call(door.admit, hers);
  expect(await canDeclare()).toBe(true);
  expect((await owner.refusal(organizing.declare, { ...hers, ...giving(7) })).message).toMatch(/at most 6/);
  await owner.call(organizing.declare, { ...hers, ...giving(5) });
  expect(await earnedBy(ada)).toEqual({ hours: [5], certificates: 1 });
  expect(await canDeclare()).toBe(false);
  expect((await ada.refusal(events.declare, { id, ...giving(6) })).message).toMatch(/already/);
});

test('the door names the price that a walk-in is then billed', async () => {
  const tickets = [ticketAt(5000), { ...FOR_GUESTS, price: 8000 }];
  const codes = [{ code: 'HALF', percent: 50 }];
  const { id, plan } = await publishEvent(guild, { inHours: 1, capacity: 1, tickets, codes });
  const [seated, waiting, walkIn] = await times(3, () => guild.member());
  for (const one of [seated, waiting]) await one.call(events.register, { id, code: 'HALF' });
  const quote = async (one) => (await keeper.call(door.check, { id, membershipId: one.id })).walkInTicket;
  expect(await quote(seated)).toBeNull();
  expect(await quote(waiting)).toEqual({ name: 'Member', price: 2500 });
  expect(await quote(walkIn)).toEqual({ name: 'Member', price: 5000 });
  const { guestTicket } = (await keeper.call(door.events)).items.find((event) => event.id === id);
  expect(guestTicket).toEqual({ name: 'Guest', price: 8000 });

  await owner.call(organizing.update, { ...plan, capacity: 4 });
  for (const who of [{ membershipId: walkIn.id }, { name: 'Gus' }])
    await keeper.call(door.admit, { id, ...who });
  const { items } = await owner.call(organizing.attendees, { id });
  expect(items.map(({ price }) => price)).toEqual([2500, 2500, 5000, 8000]);
});

test('a badge does not say who was let in free', async () => {
  const { id } = await publishEvent(guild);
  await owner.call(organizing.add, { id, name: 'Owen Pryce', as: 'free' });
  const printed = await textOfPdf(await owner.call(organizing.badges, { id }));
  expect(printed).toContain('Attendee');
  expect(printed).not.toContain('Invited');
});

test('a speaker takes no seat, and gets a ticket, a badge and a certificate', async () => {
  const { id } = await publishEvent(guild, { inHours: 1, capacity: 1, ...giving(2) });
  await owner.call(events.register, { id });
  const speaker = { name: 'Łucja Σοφία', email: 'lucja@example.org' };
  const { membershipId, status } = await owner.call(organizing.add, { id, ...speaker, as: 'speaker' });
  expect(status).toBe('registered');
  expect(await textOfPdf(await owner.call(organizing.badges, { id }))).toContain(speaker.name);

  await keeper.call(door.check, { id, membershipId });
  expect(await server.mailTo(speaker.email)).toMatchObject([{ text: expect.stringContaining('/ticket/') }]);
  server.clock.advance({ hours: 3 });
  const [address] = (await server.mailTo(speaker.email)).at(-1).text.match(/http\S+/);
  expect(await textOfPdf((await guild.visitor.download(address)).bytes)).toContain('2 hours of CPD');
});
