import { announcements, communications } from '@rollbook/contract/announcements';
import { preferences } from '@rollbook/contract/channels';
import { members } from '@rollbook/contract/members';
import { notifications } from '@rollbook/contract/notifications';
import { privacy } from '@rollbook/contract/privacy';
import { roll } from '@rollbook/contract/roll';
import { expect, onTestFinished, test } from 'vitest';
import { announceTo } from '#features/announcements';
import { loadMember } from '#features/members';
import { later } from '#platform';
import { drawPdf, PASSWORD, testServer, times } from '#test';
import { announce, giveDevice, NOTICE } from '../../../test/reaching';
import { deliverBatch } from './delivery/deliver';

const server = await testServer();
const NONE = { queued: 0, sent: 0, delivered: 0, failed: 0, skipped: 0 };

async function wait(duration) {
  server.clock.advance(duration);
  await server.runJobs();
}
async function outcomeOf({ owner }, id) {
  await server.runJobs();
  return owner.call(communications.get, { id });
}
const resultsOf = async ({ owner }, filter) =>
  (await owner.call(communications.deliveries, filter)).items.map(({ person, state, reason }) => [
    person.name,
    state,
    reason,
  ]);
const mailTitled = (title) => server.smtp.received.filter(({ subject }) => subject === title);
const withAddresses = (guild, count) =>
  times(count, (index) => guild.record({ email: `${guild.slug}.${index}@example.org` }));

test('check 10: the reach that was foretold, the counts, each result and what the providers took all agree', async () => {
  const guild = await server.community();
  const [ada, bo, cy] = [
    await guild.member({ name: 'Ada' }),
    await guild.member({ name: 'Bo' }),
    await guild.member({ name: 'Cy' }),
  ];
  await guild.record({ name: 'Di' });
  const lapsed = await guild.member({ endsInDays: -100 });
  const [iPhone, android] = [await giveDevice(ada, server.apns), await giveDevice(bo, server.fcm)];
  await bo.call(preferences.choose, { kind: 'announcements', channel: 'email', on: false });
  server.smtp.refusals.set(cy.email, 550);

  const missed = (...reasons) => reasons.map((reason) => ({ reason, count: 1 }));
  expect(await guild.owner.call(communications.reach, { audience: { statuses: ['active'] } })).toEqual({
    people: 4,
    channels: [
      { channel: 'push', reached: 2, missed: missed('No account', 'No device with push turned on') },
      { channel: 'email', reached: 2, missed: missed('No e-mail address', 'Opted out') },
    ],
  });
  const id = await announce(guild.owner);
  expect(await outcomeOf(guild, id)).toMatchObject({
    status: 'sent',
    recipients: 4,
    audienceName: 'Active members',
    deliveryCounts: { ...NONE, sent: 3, failed: 1, skipped: 4 },
    byChannel: [{ counts: { sent: 2, skipped: 2 } }, { counts: { sent: 1, failed: 1, skipped: 2 } }],
  });
  expect(await resultsOf(guild, { id, channel: 'email' })).toEqual([
    ['Ada', 'sent', null],
    ['Bo', 'skipped', 'Opted out'],
    ['Cy', 'failed', expect.stringMatching(/^The mail server refused[^@]+$/)],
    ['Di', 'skipped', 'No e-mail address'],
  ]);
  expect(await resultsOf(guild, { id, channel: 'push', state: 'sent', q: 'bo' })).toEqual([
    ['Bo', 'sent', null],
  ]);
  expect(server.smtp.attempts.filter((to) => to === cy.email)).toHaveLength(1);
  expect(android.pushes()).toMatchObject([{ data: { message: 'Dear Bo, come at six.' } }]);
  const deepLink = `/c/${guild.slug}/announcements/${id}`;
  expect(iPhone.pushes().map(({ payload }) => payload.body)).toEqual([
    { type: 'announcement.sent', deepLink, communityId: guild.id },
  ]);

  const listed = async (channel) => (await guild.owner.call(communications.list, { channel })).items.length;
  expect(await Promise.all(['push', 'email', 'messaging'].map(listed))).toEqual([1, 1, 0]);
  expect((await cy.call(notifications.list)).items).toMatchObject([{ deepLink, read: false }]);
  expect((await cy.call(announcements.list)).items).toMatchObject([{ id, excerpt: 'Dear Cy, come at six.' }]);
  expect((await lapsed.call(announcements.list)).items).toEqual([]);
  expect((await lapsed.refusal(announcements.get, { id })).message).toBe('Not available in this community');
  expect((await guild.owner.refusal(communications.send, { id })).message).toBe(
    'This announcement is already sent.',
  );
});

test('mail is branded, has a text part and its files, and keeps names and subjects as text', async () => {
  const guild = await server.community({ name: 'Q&A <Guild>', brandColor: '#123456' });
  const name = '<b>$&</b> [x](https://x.example)\r\nBcc: spy@example.org';
  const member = await guild.member({ name });
  const draft = { title: 'For {Name} <i>', body: '## News\nDear **{{ name }}**', channels: ['email'] };
  await guild.owner.refusal(communications.create, { ...draft, title: 'Two\nlines' });
  const { id } = await guild.owner.call(communications.create, draft);
  const file = { name: 'Règlement "2027".pdf', bytes: drawPdf('Rules') };
  await guild.owner.call(communications.attach, { id, file });
  const large = { name: 'Plans.pdf', bytes: Buffer.concat([file.bytes], 10 * 1024 * 1024) };
  expect((await guild.owner.refusal(communications.attach, { id, file: large })).message).toContain(
    'max 10 MB',
  );
  await guild.owner.call(communications.send, { id });

  const [mail] = await server.mailTo(member.email);
  expect(mail.subject).toBe(`For ${name.replace('\r\n', ' ')} <i>`);
  expect(mail.text).toContain('News\n\nDear <b>$&</b> [x](https://x.example)');
  expect(mail.html).toContain('<strong>&lt;b&gt;$&amp;&lt;/b&gt; [x](https://x.example)');
  expect(mail.html).toMatch(/#123456.*Q&amp;A &lt;Guild&gt;/s);
  expect(mail.attachments).toMatchObject([{ filename: file.name, content: file.bytes }]);
  expect(server.smtp.attempts).not.toContain('spy@example.org');
  const { attachments, content } = await member.call(announcements.get, { id });
  expect(content[1].spans[1]).toEqual({ text: name, bold: true });
  expect((await member.download(attachments[0].url)).bytes).toEqual(file.bytes);
});

test('one click unsubscribes someone who has no account; opening the link does not', async () => {
  const guild = await server.community();
  const [, otherId] = await withAddresses(guild, 2);
  async function mailAfterAnother() {
    await announce(guild.owner);
    return server.mailTo(`${guild.slug}.0@example.org`);
  }
  const [{ unsubscribeUrl, text }] = await mailAfterAnother();
  expect(text).toContain(unsubscribeUrl);
  expect(await (await fetch(unsubscribeUrl)).text()).toContain('<button>Unsubscribe</button>');
  expect(await mailAfterAnother()).toHaveLength(2);

  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  const post = async (url) => (await fetch(url, { method: 'POST', body, redirect: 'manual' })).status;
  expect(await post(unsubscribeUrl.replace(/[\da-f-]{36}/, otherId))).toBe(404);
  expect(await post(unsubscribeUrl)).toBe(200);
  expect(await mailAfterAnother()).toHaveLength(2);
  await post(`${unsubscribeUrl}?again`);
  expect(await mailAfterAnother()).toHaveLength(3);
  expect(await server.mailTo(`${guild.slug}.1@example.org`)).toHaveLength(4);
});

test("an audience is chapters, statuses, categories or a saved list, within the sender's reach, and never empty", async () => {
  const guild = await server.community();
  const [north, south, west] = await times(3, () => guild.chapter());
  const student = await guild.category();
  const attendee = await guild.record({ chapterId: north });
  await guild.record({ chapterId: north, categoryId: student, endsInDays: 10 });
  await guild.record({ chapterId: south, endsInDays: -100 });
  await guild.record({ chapterId: south, departure: 'died', endsInDays: undefined });
  const officer = await guild.staff({ duty: 'communications', chapterId: north });
  const { id: listId } = await guild.owner.call(roll.saveList, {
    name: 'Due',
    view: { expiresWithin: 30, sort: 'expiry' },
  });
  const count = async (audience, sender = guild.owner) =>
    (await sender.call(communications.reach, { audience })).people;

  expect(await count({ chapterIds: [north, south] })).toBe(3);
  expect(await count({ chapterIds: [north, south], statuses: ['expired', 'suspended'] })).toBe(1);
  expect(await count({ categoryIds: [student] })).toBe(1);
  expect(await count({}, officer)).toBe(2);
  await officer.refusal(communications.reach, { audience: { chapterIds: [south] } });
  await guild.owner.refusal(communications.reach, { audience: { chapters: [south] } });
  expect(await outcomeOf(guild, await announce(officer, { audience: {} }))).toMatchObject({ recipients: 2 });
  expect(await outcomeOf(guild, await announce(guild.owner, { audience: { listId } }))).toMatchObject({
    recipients: 1,
    audienceName: 'Due',
  });
  await expect(announce(guild.owner, { audience: { chapterIds: [west] } })).rejects.toThrow(
    'Nobody is in this audience.',
  );
  await expect(announce(guild.owner, { channels: ['messaging'] })).rejects.toThrow(
    'Messaging is not set up.',
  );

  const organizer = await loadMember(guild.context(), (await guild.staff('events')).id);
  const group = { name: 'Attendees', selection: { ids: [attendee] }, duty: 'events' };
  const { id } = await guild
    .context()
    .as(organizer)
    .transaction((tx) => announceTo(tx, group, NOTICE));
  expect(await outcomeOf(guild, id)).toMatchObject({ recipients: 1, audienceName: 'Attendees' });
});

test('a test goes to its sender alone, and says which channel could not take it', async () => {
  const guild = await server.community();
  await guild.member();
  const { id } = await guild.owner.call(communications.create, { ...NOTICE, title: 'Trial' });
  expect((await guild.owner.call(communications.test, { id })).results).toEqual([
    { channel: 'push', problem: 'No device has push turned on.' },
    { channel: 'email', problem: null },
  ]);
  expect(mailTitled('Test: Trial')).toMatchObject([{ to: guild.owner.email }]);
  expect(await outcomeOf(guild, id)).toMatchObject({ status: 'draft', deliveryCounts: NONE });
});

test('a scheduled announcement goes once, at its latest time, to those who fit by then', async () => {
  const guild = await server.community();
  await guild.member();
  const inHours = (hours) => later(guild.context().now, { hours });
  await expect(announce(guild.owner, { sendAt: inHours(-1) })).rejects.toThrow('still to come');
  const id = await announce(guild.owner, { title: 'Later', sendAt: inHours(1) });
  await guild.owner.call(communications.cancel, { id });
  await guild.owner.call(communications.send, { id, sendAt: inHours(3) });
  await wait({ hours: 2 });
  expect(mailTitled('Later')).toEqual([]);
  await guild.member();
  await wait({ hours: 1 });
  expect(mailTitled('Later')).toHaveLength(2);

  const secretary = await guild.staff('communications');
  const orphan = await announce(secretary, { sendAt: inHours(1) });
  await guild.owner.call(members.suspend, { id: secretary.id });
  await wait({ hours: 1 });
  expect(await outcomeOf(guild, orphan)).toMatchObject({
    status: 'draft',
    problem: expect.stringContaining('no longer holds'),
  });
});

test('a failing provider gets three retries and no more, and one that recovers is not counted as failed', async () => {
  const guild = await server.community();
  const [down, slow] = await times(2, () => guild.member());
  for (const { email } of [down, slow]) server.smtp.refusals.set(email, 451);
  const id = await announce(guild.owner, { channels: ['email'] });
  expect(await outcomeOf(guild, id)).toMatchObject({ status: 'sending', deliveryCounts: { queued: 2 } });
  server.smtp.refusals.delete(slow.email);
  for (let hour = 0; hour < 6; hour++) await wait({ hours: 1 });
  expect(await outcomeOf(guild, id)).toMatchObject({
    status: 'sent',
    deliveryCounts: { ...NONE, sent: 1, failed: 1 },
  });
  expect([down, slow].map(({ email }) => server.smtp.attempts.filter((to) => to === email).length)).toEqual([
    4, 2,
  ]);
});

test('someone who deletes their account while their mail waits gets none, and leaves no row', async () => {
  const guild = await server.community();
  const { email, ...member } = await guild.member();
  server.smtp.refusals.set(email, 451);
  const id = await announce(guild.owner, { channels: ['email'] });
  await server.runJobs();
  server.smtp.refusals.delete(email);
  await member.call(privacy.deleteAccount, { email, password: PASSWORD });
  expect(await outcomeOf(guild, id)).toMatchObject({
    status: 'sent',
    deliveryCounts: { ...NONE, skipped: 1 },
  });
  await wait({ hours: 1 });
  expect([await server.mailTo(email), await resultsOf(guild, { id })]).toEqual([[], []]);
});

test('the cap holds across announcements, and whoever unsubscribes or is cancelled while waiting gets nothing', async () => {
  server.runtime.settings.MAIL_PER_MINUTE = 12;
  onTestFinished(() => delete server.runtime.settings.MAIL_PER_MINUTE);
  const guild = await server.community();
  await withAddresses(guild, 14);
  const last = await guild.member();
  const [kept, dropped] = await times(2, () =>
    announce(guild.owner, { title: 'Paced', channels: ['email'] }),
  );
  await server.runJobs();
  // As after a crash between a batch's last step and the removal of its job.
  await guild.transaction((tx) =>
    deliverBatch.enqueue(tx, { announcementId: kept, channel: 'email', turn: 0 }),
  );
  for (let step = 0; step < 11; step++) await wait({ seconds: 5 });
  expect(mailTitled('Paced')).toHaveLength(12);

  await last.call(preferences.choose, { kind: 'announcements', channel: 'email', on: false });
  await guild.owner.call(communications.cancel, { id: dropped });
  const { sent } = (await outcomeOf(guild, dropped)).deliveryCounts;
  for (let step = 0; step < 8; step++) await wait({ seconds: 10 });
  expect((await outcomeOf(guild, kept)).deliveryCounts).toEqual({ ...NONE, sent: 14, skipped: 1 });
  expect(await outcomeOf(guild, dropped)).toMatchObject({
    status: 'cancelled',
    deliveryCounts: { ...NONE, sent, skipped: 15 - sent },
  });
  expect(mailTitled('Paced')).toHaveLength(14 + sent);
});
