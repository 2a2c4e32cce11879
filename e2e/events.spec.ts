import { door as doors } from '@rollbook/contract/door';
import { events } from '@rollbook/contract/events';
import { aPlan, FOR_GUESTS, publishEvent } from '../apps/server/test/attending';
import { creditKind } from '../apps/server/test/earning';
import { payOffline, takeCards } from '../apps/server/test/paying';
import { button, checkpoint, dialog, downloaded, expect, field, fill, link, see, text } from './support';
import { test } from './support/camera';

test.use({ permissions: ['camera'] });

const qrCode = (page) => page.getByRole('img', { name: 'QR code of this ticket' });

async function choose(office, option) {
  await button(office, 'Options for this event').click();
  await text(dialog(office), option).click();
}

test('a paid event, from its creation through a full house and the door to the transcript', async ({
  server,
  guild,
  open,
  holdUp,
}) => {
  await Promise.all([creditKind(guild), takeCards(server, guild)]);
  const [ada, ben] = await Promise.all(['Ada Quill', 'Ben Okri'].map((name) => guild.member({ name })));
  const { startsAt, endsAt } = aPlan(guild, { inHours: 6 });

  const office = await open('/c/guild/admin/events', guild.owner);
  await link(office, 'New event').click();
  await button(office, 'Add a question').click();
  await fill(office, {
    Title: 'Timber at height',
    'CPD (hours)': '1.5',
    Starts: startsAt.slice(0, 16),
    Ends: '2020-01-01T09:00',
    Venue: 'Institute House',
    Seats: '1',
    'Price (USD)': '45',
    Question: 'Dietary needs',
  });
  await checkpoint(office, 'events-plan-tickets');
  await button(office, 'Save as a draft').click();
  await expect(text(office, 'The event must end after it starts.')).toBeInViewport();
  await fill(office, { Ends: endsAt.slice(0, 16) });
  await checkpoint(office, 'events-plan');
  await button(office, 'Save as a draft').click();
  await button(office, 'Publish').click();
  await see(office, '0 of 1');
  const id = office.url().split('/').at(-1);
  await payOffline(guild, (await ben.call(events.register, { id })).billId);

  const page = await open('/c/guild', ada);
  await see(page, 'Upcoming events');
  await checkpoint(page, 'events-home');
  await link(page, 'All events').click();
  await see(page, 'Mine');
  await checkpoint(page, 'events-list');
  await link(page, 'Timber at height').click();
  await see(page, 'Every seat is taken');
  await checkpoint(page, 'events-full');
  await button(page, 'Join the waitlist').click();
  await fill(page, { 'Dietary needs': 'No nuts' });
  await button(dialog(page), 'Join the waitlist').click();
  await see(page, 'You are number 1 on the waitlist');

  await ben.call(events.cancel, { id });
  await see(page, 'A seat is yours if you pay by');
  await see(office, 'No nuts');
  await see(office, 'Refunds are owed');
  await checkpoint(office, 'events-attendees');
  await link(page, 'Pay for my seat').click();
  await button(page, 'Pay by card').click();
  await button(page, 'Pay $45.00 by card').click();
  await button(page, 'Pay with a good card').click();
  await see(page, 'Receipt (PDF)');
  await page.goto(`/c/guild/events/${id}`);
  await holdUp(await qrCode(page).screenshot());
  await checkpoint(page, 'events-ticket');

  await choose(office, 'Print badges');
  expect(await downloaded(office, 'Badges (PDF)')).toMatch(/^%PDF/);
  await office.keyboard.press('Escape');
  await link(office, 'Open the door').click();
  const result = office.getByRole('status', { name: 'Result' });
  await see(result, 'Checked in');
  await see(office, '1 of 1 in');
  await checkpoint(office, 'events-door');
  await field(office, 'Search by name').fill('ben');
  await office.getByRole('button', { name: /^(BO )?Ben Okri/ }).click();
  await see(result, 'Not registered');
  await see(result, 'They will be billed US$45.00');
  await checkpoint(office, 'events-walk-in');

  await see(page, 'Your certificate');
  await page.goto('/c/guild/credits');
  await see(page, 'Timber at height');
  await see(page, '1.5');
});

test('the door admits walk-ins and undoes a mistake, and hours are declared after a long event', async ({
  server,
  guild,
  open,
  holdUp,
}) => {
  // The camera would otherwise still see the ticket of an earlier journey.
  await holdUp({ create: { width: 1, height: 1, channels: 3, background: 'grey' } });
  const credits = [{ kindId: await creditKind(guild), hours: 6 }];
  const { id } = await publishEvent(guild, { inHours: -1, hours: 7, capacity: 1, credits });
  const ada = await guild.member({ name: 'Ada Quill' });
  const door = await open(`/c/guild/admin/events/${id}`, await guild.staff('events'));
  const result = door.getByRole('status', { name: 'Result' });
  async function lookUp(name) {
    await field(door, 'Search by name').fill(name);
    await door.getByRole('button', { name: new RegExp(`^(.. )?${name}`) }).click();
  }
  await link(door, 'Open the door').click();
  await button(door, 'Admit a guest').click();
  await fill(door, { 'Full name': 'Owen Pryce' });
  await button(door, 'Admit').click();
  await see(door, '1 of 1 in');
  await lookUp('Owen Pryce');
  await see(result, 'Already in');
  await button(result, 'Undo').click();
  await see(door, '0 of 0 in');
  await lookUp('Ada Quill');
  await button(result, 'Admit as a walk-in').click();
  await see(result, 'Checked in');

  server.clock.advance({ hours: 6 });
  const page = await open(`/c/guild/events/${id}`, ada);
  await fill(page, { 'CPD (hours)': '4,5' });
  await checkpoint(page, 'events-declare');
  await button(page, 'Declare my hours').click();
  await see(page, '4.5 hours of CPD');
});

test('the office declares the hours of an attendee who has not', async ({ guild, open }) => {
  const credits = [{ kindId: await creditKind(guild), hours: 6 }];
  const { id } = await publishEvent(guild, { inHours: -6, hours: 7, credits });
  const ada = await guild.member({ name: 'Ada Quill' });
  await guild.owner.call(doors.admit, { id, membershipId: ada.id });
  const office = await open(`/c/guild/admin/events/${id}`, guild.owner);
  await button(office, 'Options for Ada Quill').click();
  await button(office, 'Declare their hours').click();
  await fill(office, { 'CPD (hours)': '5' });
  await checkpoint(office, 'events-declare-for');
  await button(office, 'Declare').click();
  await see(office, 'The hours are on record.');
  expect((await ada.call(events.get, { id })).can.declare).toBe(false);
});

test('a guest registers on the public page, and the office adds a speaker, writes, moves and cancels', async ({
  server,
  guild,
  open,
}) => {
  const { id } = await publishEvent(guild, {
    isPublic: true,
    tickets: [FOR_GUESTS],
    timeZone: 'Asia/Kathmandu',
  });
  const page = await open(`/event/guild/${id}`);
  await see(page, '(Asia/Kathmandu)');
  await fill(page, { 'Full name': 'Owen Pryce', 'E-mail address': 'owen@example.org' });
  await checkpoint(page, 'events-public');
  await button(page, 'Register').click();
  await see(page, 'The link to your ticket is on its way to owen@example.org.');
  await checkpoint(page, 'events-mailed');
  await page.goto(/http\S+/.exec((await server.mailTo('owen@example.org'))[0].text)[0]);
  await expect(qrCode(page)).toBeVisible();
  expect(await downloaded(page, 'Add to calendar')).toContain('SUMMARY:Spring lecture');
  await checkpoint(page, 'events-guest-ticket');

  const office = await open(`/c/guild/admin/events/${id}`, await guild.staff('events'));
  await button(office, 'Add someone').click();
  await fill(office, { 'Or a guest’s name': 'Ingrid Solheim' });
  await office.getByRole('radio', { name: 'Speaker' }).click();
  await checkpoint(office, 'events-add');
  await button(office, 'Add').click();
  await see(office, 'Ingrid Solheim');
  await choose(office, 'Write to attendees');
  await fill(office, { Subject: 'Parking', Message: 'At the back.' });
  await checkpoint(office, 'events-write');
  await button(office, 'Send').click();
  await see(office, 'Your message is on its way.');
  await choose(office, 'Edit or move');
  await fill(office, { Venue: 'The Annexe' });
  await button(office, 'Save').click();
  await see(office, 'The event is saved.');
  await page.reload();
  await see(page, 'The Annexe');

  await button(page, 'Give up my seat').click();
  await button(dialog(page), 'Give up my seat').click();
  await see(page, 'This ticket is cancelled.');
  await choose(office, 'Cancel the event');
  await fill(office, { Reason: 'Snow' });
  await button(dialog(office), 'Cancel the event').click();
  await see(office, 'Nobody is registered');
  await choose(office, 'Make a copy');
  await see(office, 'This is a draft');
  await checkpoint(office, 'events-draft');
});
