import { accounts } from '@rollbook/contract/accounts';
import { books } from '@rollbook/contract/books';
import { cards } from '@rollbook/contract/cards';
import { channels } from '@rollbook/contract/channels';
import { chat } from '@rollbook/contract/chat';
import { door } from '@rollbook/contract/door';
import { guests } from '@rollbook/contract/events';
import { home } from '@rollbook/contract/home';
import { invitations } from '@rollbook/contract/invitations';
import { payments } from '@rollbook/contract/payments';
import { afterAll, expect, test, vi } from 'vitest';
import { clientOf, PASSWORD, tablesHolding, testServer } from '#test';
import { FOR_GUESTS, publishEvent, registerGuest } from '../../../test/attending';
import { billFor, takeCards } from '../../../test/paying';
import { announce } from '../../../test/reaching';
import { turnOnTwoStep } from '../../../test/signing-in';
import { startServer } from '../../../test/start-server';
import { Keys } from '../../platform/keys';
import { rotateSecret } from '.';

const encrypt = vi.spyOn(Keys.prototype, 'encrypt');
const before = await testServer({ mail: false });
const guild = await before.community();
const { owner, slug } = guild;
await guild.transaction((tx) => tx.mail.setServer(tx, { url: before.smtp.url, from: 'office@example.org' }));
await owner.call(channels.connect, { gateway: before.twilio.account });
const { secretKey } = await takeCards(before, guild);
const twoStep = await turnOnTwoStep(before, owner);

const member = await guild.member();
const card = await member.call(cards.get);
const billId = await billFor(guild, member);
const { payUrl } = await member.call(payments.get, { id: billId });
const greeting = [chat.send, { id: member.id, text: 'Hello' }, { idempotencyKey: 'greeting' }];
const greeted = await owner.send(...greeting);
await announce(owner);
const [unsubscribeUrl] = /\S+\/unsubscribe\/\S+/.exec(
  (await before.mailTo(member.email)).map(({ text }) => text).join(' '),
);
const invitee = { id: await guild.record() };
await owner.call(invitations.invite, invitee);
const token = (await owner.call(invitations.claim, invitee)).invitation.url.split('/').at(-1);
const { id: eventId } = await publishEvent(guild, { inHours: 1, isPublic: true, tickets: [FOR_GUESTS] });
const ticket = await registerGuest(guild, { id: eventId, name: 'Owen', email: 'owen@example.org' });
const badge = (await guild.visitor.call(guests.ticket, ticket)).event.registration.code;
await before.runJobs();
const sealed = encrypt.mock.results.map(({ value }) => value.toLowerCase());

// Twice, since what outlives one change must outlive the next.
let after = before;
for (const ROLLBOOK_SECRET of ['a'.repeat(32), 'b'.repeat(32)]) {
  await after.stopServing();
  await rotateSecret(after.runtime.context(), ROLLBOOK_SECRET);
  after = await startServer({ mail: false, environment: { ...before.environment, ROLLBOOK_SECRET } });
  afterAll(after.close);
}

const visitor = clientOf(after.url, { slug });
const signIn = (twoStepCode) => {
  after.clock.time[0] = before.clock.read();
  return visitor.call(accounts.signIn, { email: owner.email, password: PASSWORD, twoStepCode });
};
const { accessToken } = await signIn(twoStep.next());
const office = clientOf(after.url, { slug, token: () => accessToken });
const statusOf = async (url) => (await visitor.download(new URL(url).pathname)).status;

test('nothing stays sealed under the old secret, and the stored keys still open', async () => {
  for (const value of sealed) expect(await tablesHolding(after, value)).toEqual([]);
  expect((await office.call(books.settings)).gateway.keyEnding).toBe(secretKey.slice(-4));
  expect(JSON.stringify(await office.call(channels.get))).toContain('twilio');
});

test('recovery codes, unsubscribe links and a repeat from the outbox still work', async () => {
  await signIn(twoStep.codes[0]);
  expect(await statusOf(unsubscribeUrl)).toBe(200);
  expect((await office.send(...greeting)).body).toEqual(greeted.body);
});

test('sign-ins, card codes, pay links and invitations end', async () => {
  expect((await member.on(after).refusal(home.me)).status).toBe(401);
  expect((await office.call(cards.scan, { code: card.code })).result).toBe('red');
  expect(await statusOf(payUrl)).toBe(404);
  expect(await statusOf((await office.call(payments.get, { id: billId })).payUrl)).toBe(200);
  expect((await visitor.refusal(invitations.open, { token })).status).toBe(404);
  expect((await office.call(invitations.claim, invitee)).invitation.url).toBeNull();
});

test('tickets and badges end, and a guest is mailed a ticket that works', async () => {
  expect((await visitor.refusal(guests.ticket, ticket)).status).toBe(404);
  expect((await office.call(door.check, { id: eventId, code: badge })).finding).toBe('unknown_code');
  await after.runJobs();
  const [, key] = /key=(\S+)/.exec(before.smtp.received.at(-1).text);
  expect((await visitor.call(guests.ticket, { ...ticket, key })).name).toBe('Owen');
});
