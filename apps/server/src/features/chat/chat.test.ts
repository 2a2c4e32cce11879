import { chat, chatTopic } from '@rollbook/contract/chat';
import { members } from '@rollbook/contract/members';
import { moderation } from '@rollbook/contract/moderation';
import { notifications } from '@rollbook/contract/notifications';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { onPostgres, testServer, times } from '#test';

const server = await testServer();
const twin =
  onPostgres &&
  (await testServer({ environment: server.environment, now: new Date(server.clock.read()).toISOString() }));
const guild = await server.community();
let ada, ben;
beforeEach(async () => {
  [ada, ben] = await times(2, () => guild.faculty());
});

const say = (from, { id }, text = 'Hello') => from.call(chat.send, { id, text });
const history = async (reader, { id }) =>
  (await reader.call(chat.messages, { id, limit: 100 })).items.map(({ text }) => text).reverse();
const makeContacts = () => say(ada, ben).then(() => ben.call(chat.accept, { id: ada.id }));

test.runIf(onPostgres)('a message sent to one server shows live on the other', async () => {
  // Made where they listen: news of a new record would otherwise arrive late, and close the socket.
  const theirs = await twin.community();
  const [sender, reader] = await times(2, () => theirs.member());
  const { hints } = await reader.listen(chatTopic(reader.id));
  await say(sender.on(server), reader);
  await expect.poll(hints).toMatchObject([{ ids: [sender.id] }]);
  expect(await history(reader, sender)).toEqual(['Hello']);
});

test('one message goes as a request, however many are sent at once; after acceptance both chat freely', async () => {
  const answers = await times(4, () => ada.send(chat.send, { id: ben.id, text: 'Hello' }));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(await ben.call(chat.waiting)).toEqual({ messages: 0, requests: 1 });
  expect((await ada.refusal(chat.accept, { id: ben.id })).status).toBe(409);

  await ben.call(chat.accept, { id: ada.id });
  await say(ada, ben, 'Thanks');
  await say(ben, ada, 'Welcome');
  expect(await history(ben, ada)).toEqual(['Hello', 'Thanks', 'Welcome']);
});

test('two requests that cross accept each other', async () => {
  await Promise.all([say(ada, ben), say(ben, ada)]);
  for (const [one, other] of [
    [ada, ben],
    [ben, ada],
  ]) {
    expect([(await one.call(chat.get, { id: other.id })).status, await one.call(chat.waiting)]).toEqual([
      'accepted',
      { messages: 1, requests: 0 },
    ]);
  }
});

test('to its sender, a declined request is exactly like an ignored one, whenever they look or write', async () => {
  const steps = fc.array(
    fc.oneof(fc.constantFrom('write', 'write', 'decline'), fc.integer({ min: 1, max: 35 })),
    { minLength: 6, maxLength: 12 },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (story) => {
      const [decliner, ignorer] = await times(2, () => guild.faculty({ name: 'Sam' }));
      const viewOf = async ({ id }, step) => {
        const answer = step === 'write' && (await ada.send(chat.send, { id, text: 'Hello' })).body;
        const row = (await ada.call(chat.list, { limit: 100 })).items.find((item) => item.id === id);
        return JSON.stringify([
          answer,
          row,
          await ada.call(chat.get, { id }),
          await ada.call(chat.messages, { id }),
        ]).replace(/[\da-f-]{36}/g, 'id');
      };
      for (const step of story) {
        if (step === 'decline')
          for (const operation of [chat.markRead, chat.decline])
            await decliner.send(operation, { id: ada.id, position: 99 });
        else if (step !== 'write') server.clock.advance({ days: step });
        expect(await viewOf(decliner, step)).toBe(await viewOf(ignorer, step));
      }
    }),
    { numRuns: 8 },
  );
  expect((await ada.call(notifications.list)).items).toEqual([]);
});

test('a second request reaches nobody while a decline is under 30 days old', async () => {
  await say(ada, ben, 'First');
  server.clock.advance({ days: 10 });
  await ben.call(chat.decline, { id: ada.id });
  server.clock.advance({ days: 20 });
  await say(ada, ben, 'Second');
  expect(await ben.call(chat.waiting)).toEqual({ messages: 0, requests: 0 });
  server.clock.advance({ days: 30 });
  await say(ada, ben, 'Third');
  expect([await history(ben, ada), (await ben.call(chat.waiting)).requests]).toEqual([['First', 'Third'], 1]);
});

test('unread counts, read marks, and one notification that opens the conversation', async () => {
  await makeContacts();
  await times(2, () => say(ada, ben));
  await ben.call(chat.markRead, { id: ada.id, position: 2 });
  expect([
    (await ben.call(chat.list)).items[0].unread,
    (await ada.call(chat.get, { id: ben.id })).readUpTo,
  ]).toEqual([1, 2]);
  expect((await ben.call(notifications.list)).items).toMatchObject([
    { deepLink: `/c/${guild.slug}/conversations/${ada.id}`, read: false, body: '2 new messages' },
    { type: 'chat.request' },
  ]);

  await ben.call(chat.markRead, { id: ada.id, position: 999 });
  expect([
    (await ben.call(notifications.unread)).count,
    (await ada.call(chat.get, { id: ben.id })).readUpTo,
  ]).toEqual([0, 3]);
});

test('messages written by both at once have one order, and pages that miss none', async () => {
  await makeContacts();
  await times(24, (n) => (n % 2 ? say(ada, ben, `${n}`) : say(ben, ada, `${n}`)));
  const first = await ada.call(chat.messages, { id: ben.id });
  const second = await ada.call(chat.messages, { id: ben.id, after: first.next });
  expect([...first.items, ...second.items].map(({ text }) => text).reverse()).toEqual(
    await history(ben, ada),
  );
  expect([second.items.length, second.next]).toEqual([5, null]);
});

test.each([
  ['blocked', () => ben.call(moderation.block, { id: ada.id })],
  ['suspended', () => guild.owner.call(members.suspend, { id: ada.id })],
])('once someone is %s, the next message is refused in both directions', async (_, stop) => {
  await makeContacts();
  await stop();
  await expect(say(ada, ben)).rejects.toThrow(/40[39]/);
  await expect(say(ben, ada)).rejects.toThrow('409');
  expect(await history(ben, ada)).toEqual(['Hello']);
});

test('the list of conversations starts with the latest, and its pages miss none', async () => {
  const others = await times(5, () => guild.faculty());
  const order = [3, 0, 4, 1, 2].map((at) => others[at]);
  for (const other of order) await say(ada, other);
  const first = await ada.call(chat.list, { limit: 3 });
  const second = await ada.call(chat.list, { limit: 3, after: first.next });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(order.map(({ id }) => id).reverse());
  expect(second.next).toBeNull();
});
