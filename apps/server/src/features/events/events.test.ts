import { communities } from '@rollbook/contract/communities';
import { events, guests } from '@rollbook/contract/events';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { organizing } from '@rollbook/contract/organizing';
import { payments } from '@rollbook/contract/payments';
import { expect, test } from 'vitest';
import { later } from '#platform';
import { testServer, times } from '#test';
import { aPlan, FOR_GUESTS, publishEvent, registerGuest, ticketAt } from '../../../test/attending';
import { payOffline } from '../../../test/paying';
import { attachHere } from '../invitations/commands/attach-account';

const server = await testServer({ now: '2027-02-01T12:00:00.000Z' });
const guild = await server.community();
const withoutMail = await (await testServer({ mail: false })).community();
const { owner, visitor } = guild;

const inHours = (hours) => later(guild.context().now, { hours });
const subjectsTo = async ({ email }) => (await server.mailTo(email)).map(({ subject }) => subject);
const titlesFor = async (person, tab) =>
  (await person.call(events.list, { tab })).items.map(({ title }) => title);

test.each([
  [
    { startsAt: '2027-03-01T10:00', endsAt: '2027-03-01T09:00' },
    { endsAt: 'The event must end after it starts.' },
  ],
  [
    { timeZone: 'America/New_York', startsAt: '2027-03-14T02:30', endsAt: '2027-03-14T05:00' },
    { startsAt: 'The clocks in America/New_York skip 02:30 on that day. Choose another time.' },
  ],
  [{ hours: 32 * 24 }, { endsAt: 'An event lasts at most 31 days.' }],
  [
    { isOnline: true, joinUrl: 'javascript:alert(1)' },
    { joinUrl: 'Enter a link that starts with https://.' },
  ],
  [{ isPublic: true }, { tickets: 'A public page needs a ticket that is open to guests.' }],
])('a plan with %j is refused in words', async (more, fields) => {
  expect((await owner.refusal(organizing.create, aPlan(guild, more))).fields).toEqual(fields);
});

test('a time is read in the venue’s zone, and a copy is a draft with nobody on it', async () => {
  const local = { timeZone: 'Asia/Kolkata', startsAt: '2027-03-14T09:00', endsAt: '2027-03-14T10:00' };
  const { id } = await publishEvent(guild, local);
  await owner.call(events.register, { id });
  expect(await owner.call(organizing.get, await owner.call(organizing.copy, { id }))).toMatchObject({
    title: 'Copy of Spring lecture',
    status: 'draft',
    startsAt: '2027-03-14T03:30:00.000Z',
    registeredCount: 0,
    plan: local,
  });
});

test('people list the events that are for them, by page, and Home shows the next three', async () => {
  const club = await server.community();
  const chapterId = await club.chapter();
  const [local, other, lapsed] = await Promise.all(
    [{ chapterId }, {}, { endsInDays: -100 }].map(club.member),
  );
  await publishEvent(club, { title: 'Over', inHours: -1 });
  await publishEvent(club, { title: 'Running', inHours: -48, hours: 100 });
  const { id } = await publishEvent(club, { title: 'Local', chapterId });
  await publishEvent(club, { title: 'Open', isPublic: true, tickets: [FOR_GUESTS] });
  await publishEvent(club, { title: 'Far', inHours: 900 });
  await club.owner.call(organizing.create, aPlan(club));
  await local.call(events.register, { id });
  server.clock.advance({ hours: 1 });

  expect(await titlesFor(other)).toEqual(['Running', 'Open', 'Far']);
  expect(await titlesFor(lapsed)).toEqual(['Open']);
  expect(await titlesFor(local, 'mine')).toEqual(['Local']);
  expect(await titlesFor(local, 'past')).toEqual(['Over']);
  const { next: after } = await local.call(events.list, { limit: 2 });
  expect(await local.call(events.list, { limit: 2, after })).toMatchObject({
    items: [{ title: 'Open' }, { title: 'Far' }],
    next: null,
  });
  expect((await local.call(home.get)).events.map(({ myStatus }) => myStatus)).toEqual([
    null,
    'registered',
    null,
  ]);
  expect((await other.refusal(events.register, { id })).status).toBe(404);
  expect((await club.visitor.refusal(guests.event, { id })).status).toBe(404);

  await club.owner.call(communities.update, { sectionsOff: ['events'] });
  expect((await local.call(home.get)).events).toEqual([]);
  await local.refusal(events.list);
});

test('prices follow the category, the early date and the code, and each refusal says why', async () => {
  const categoryId = await guild.category();
  const [student, ada, ben, cy] = await Promise.all([{ categoryId }, {}, {}, {}].map(guild.member));
  const { id } = await publishEvent(guild, {
    opensAt: inHours(1),
    earlyUntil: inHours(2),
    closesAt: inHours(3),
    tickets: [
      ticketAt(9000, { earlyPrice: 6000 }),
      ticketAt(2000, { id: 'student', categoryIds: [categoryId] }),
    ],
    codes: [{ code: 'Friend', percent: 25, uses: 1 }],
    questions: [{ id: 'diet', label: 'Diet', required: true }],
  });
  const asked = { id, answers: { diet: '=Vegan' } };
  const priceFor = async (person, more) =>
    (
      await person.call(payments.get, {
        id: (await person.call(events.register, { ...asked, ...more })).billId,
      })
    ).amount;
  const whyNot = async (person, more) =>
    (await person.refusal(events.register, { ...asked, ...more })).message;

  expect(await whyNot(ada)).toMatch(/^Registration opens on Monday 1 February/);
  server.clock.advance({ hours: 1 });
  expect((await ada.refusal(events.register, { id })).fields).toEqual({
    'answers.diet': 'This is required.',
  });
  expect(await whyNot(ada, { ticketId: 'student' })).toBe('This ticket is not open to you.');
  expect(await whyNot(ada, { code: 'foe' })).toBe('This event has no such code.');
  expect([await priceFor(student), await priceFor(ada, { code: ' friend' })]).toEqual([2000, 4500]);
  expect(await whyNot(ada)).toBe('You are already registered.');
  expect(await whyNot(ben, { code: 'FRIEND' })).toBe('This code has been used up.');
  server.clock.advance({ hours: 1 });
  expect(await priceFor(ben)).toBe(9000);
  server.clock.advance({ hours: 1 });
  expect(await whyNot(cy)).toBe('Registration has closed.');
  expect(String(await owner.call(organizing.exportAttendees, { id }))).toMatch(
    /45\.00,FRIEND,2027-02-01,,"?'=Vegan/,
  );
});

test('the link of an online event is for those registered, who are reminded once and told of a move', async () => {
  const joinUrl = 'https://meet.example.org/x';
  const { id, plan } = await publishEvent(guild, { isOnline: true, joinUrl, capacity: 1 });
  const [ada, ben] = await times(2, () => guild.member());
  const showsLink = async (person) => {
    const event = await person.call(events.get, { id });
    return [event.joinUrl === joinUrl, (await person.download(event.calendarUrl)).bytes.includes(joinUrl)];
  };
  for (const one of [ada, ben]) await one.call(events.register, { id });
  expect([...(await showsLink(ada)), ...(await showsLink(ben))]).toEqual([true, true, false, false]);

  await owner.call(organizing.write, { id, title: 'Slides', body: 'Read them.', channels: ['email'] });
  expect((await owner.call(members.list, { eventId: id })).items).toMatchObject([{ id: ada.id }]);
  await owner.call(organizing.update, { ...plan, description: 'No move' });
  await server.runJobs();
  await owner.call(organizing.update, { ...plan, ...aPlan(guild, { inHours: 250 }) });
  server.clock.advance({ hours: 230 });
  expect((await subjectsTo(ada)).sort()).toEqual([
    'Coming up: Spring lecture',
    'Moved: Spring lecture',
    'Slides',
    'You are registered for Spring lecture',
  ]);
  expect(await subjectsTo(ben)).toEqual(['Moved: Spring lecture']);
});

test('cancelling a paid event tells everyone, and lists every refund owed until it is made', async () => {
  const { id } = await publishEvent(guild, { capacity: 3, tickets: [ticketAt(5000)] });
  const people = await times(4, () => guild.member());
  const bills = [];
  for (const one of people) bills.push((await one.call(events.register, { id })).billId);
  await payOffline(guild, bills[0]);
  const entryId = await payOffline(guild, bills[1], { amount: 2000 });
  const owed = async () => (await owner.call(organizing.refunds, { id })).items.map(({ amount }) => amount);

  await owner.call(organizing.cancel, { id, reason: 'Snow' });
  expect(await owed()).toEqual([5000, 2000]);
  for (const one of people) expect(await subjectsTo(one)).toContain('Cancelled: Spring lecture');
  expect(await owner.call(payments.get, { id: bills[2] })).toMatchObject({ status: 'cancelled', balance: 0 });
  await owner.call(payments.refund, { id: bills[1], entryId, amount: 2000, reason: 'Snow' });
  expect(await owed()).toEqual([5000]);
});

test('a guest who types a member’s address gets a guest’s price and record, and stands in nobody’s way', async () => {
  const typed = { name: 'Maya Member', email: 'maya@example.org' };
  const memberId = await guild.record(typed);
  const { id } = await publishEvent(guild, {
    isPublic: true,
    tickets: [ticketAt(0), { ...FOR_GUESTS, price: 8000 }],
  });
  expect((await visitor.call(guests.event, { id })).tickets).toMatchObject([{ price: 8000 }]);
  await visitor.refusal(guests.register, { id, ...typed, ticketId: 'member' });
  const key = await registerGuest(guild, { id, ...typed });

  const [{ person }] = (await owner.call(organizing.attendees, { id })).items;
  expect(person.id).not.toBe(memberId);
  const { payUrl, event } = await visitor.call(guests.ticket, key);
  expect(String((await visitor.download(payUrl)).bytes)).toContain('80.00');
  await payOffline(guild, event.registration.billId);
  const mail = (await server.mailTo(typed.email)).find(({ subject }) =>
    subject.startsWith('You are registered'),
  );
  expect(mail.text).toContain(`/ticket/${guild.slug}/${key.id}?key=${key.key}`);
  await visitor.refusal(guests.ticket, { ...key, key: event.registration.code.split('.').at(-1) });

  const maya = await server.user(typed);
  await guild.transaction((tx) => attachHere(tx, maya.userId, maya.email));
  expect((await maya.in(guild).call(home.visit)).membership.id).toBe(memberId);
});

test('the public page answers a repeat like a first request, and mails the same ticket again', async () => {
  const { id } = await publishEvent(guild, { isPublic: true, tickets: [FOR_GUESTS] });
  const typed = { id, name: 'Owen Pryce', email: 'owen@example.org' };
  expect(await visitor.call(guests.register, typed)).toEqual({ id: null, key: null });
  expect(await visitor.call(guests.register, typed)).toEqual({ id: null, key: null });
  const links = (await server.mailTo(typed.email)).map(({ text }) => /http\S+\/ticket\/\S+/.exec(text)[0]);
  expect(links).toEqual([links[0], links[0]]);
  expect((await owner.call(organizing.get, { id })).registeredCount).toBe(1);
});

test('outside the office, nothing about a public event shows whether a request took a place', async () => {
  const club = await server.community();
  const { id } = await publishEvent(club, { isPublic: true, capacity: 3, tickets: [FOR_GUESTS] });
  const guest = (name) => registerGuest(club, { id, name, email: `${name}@example.org` });
  const [key, member] = [await guest('nosy'), await club.member()];
  const seen = () =>
    Promise.all([
      club.visitor.call(guests.event, { id }),
      club.visitor.call(guests.ticket, key),
      member.call(events.get, { id }),
      member.call(events.list),
    ]);
  const before = await seen();
  await guest('owen');
  expect(await seen()).toEqual(before);

  await guest('last');
  const { event } = await club.visitor.call(guests.ticket, await guest('late'));
  expect(event).toMatchObject({ isFull: true, registration: { status: 'waitlisted', place: null } });
});

test('with no mail, a repeat gets neither the first ticket nor a second seat', async () => {
  const { id } = await publishEvent(withoutMail, { isPublic: true, tickets: [FOR_GUESTS] });
  const typed = { id, name: 'Owen Pryce', email: 'owen@example.org' };
  const ticket = await withoutMail.visitor.call(guests.register, typed);
  expect((await withoutMail.visitor.refusal(guests.register, typed)).message).toMatch(/on the list already/);
  expect((await withoutMail.owner.call(organizing.get, { id })).registeredCount).toBe(1);
  expect((await withoutMail.visitor.call(guests.ticket, ticket)).name).toBe(typed.name);
});

test('a member is offered a guest’s ticket only where it is the cheaper, or the only one', async () => {
  const ada = await guild.member();
  async function offered(...tickets) {
    const { id } = await publishEvent(guild, { tickets: [...tickets, { ...FOR_GUESTS, price: 8000 }] });
    return (await ada.call(events.get, { id })).tickets.map(({ name }) => name);
  }
  expect(await offered(ticketAt(8000))).toEqual(['Member']);
  expect(await offered(ticketAt(9000))).toEqual(['Guest', 'Member']);
  expect(await offered(ticketAt(0, { categoryIds: [await guild.category()] }))).toEqual(['Guest']);
});

test('a chapter’s organizer runs its events alone, and writes to all who come to them', async () => {
  const chapterId = await guild.chapter();
  const organizer = await guild.staff({ duty: 'events', chapterId });
  expect((await organizer.refusal(organizing.create, aPlan(guild))).fields).toHaveProperty('chapterId');
  const { id } = await publishEvent(guild, { chapterId });
  expect((await organizer.call(organizing.list)).items).toMatchObject([{ id }]);

  const speaker = { name: 'Ingrid Solheim', email: 'ingrid@example.org' };
  await organizer.call(organizing.add, { id, ...speaker, as: 'speaker' });
  await organizer.call(organizing.write, { id, title: 'Parking', body: 'At the back.', channels: ['email'] });
  await server.runJobs();
  expect(server.smtp.received.filter(({ subject }) => subject === 'Parking')).toMatchObject([
    { to: speaker.email },
  ]);
});
