import { chat } from '@rollbook/contract/chat';
import { feed } from '@rollbook/contract/feed';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPortrait, testServer, times } from '../../../../server/test';
import { Outbox } from './outbox';

const server = await testServer();
const file = {
  name: 'site.jpg',
  bytes: await sharp(await drawPortrait())
    .resize(8)
    .toBuffer(),
};
const users = await times(2, () => server.user());
const places = await times(2, async () => {
  const guild = await server.community();
  const writers = await Promise.all(users.map((account) => guild.member({ account })));
  for (const { id } of writers) await guild.owner.call(chat.send, { id, text: 'Hello' });
  return { guild, writers, spaceId: (await guild.owner.call(feed.createSpace, { name: 'General' })).id };
});

const NEVER = new Promise(() => undefined);

/** A device on which each step of the outbox's work, stored or sent, meets the next of these fates. */
function unreliableDevice(fates = []) {
  const stored = new Map();
  const device = { now: 0, items: () => [...stored.values()].map((text) => JSON.parse(text)), restart };

  function restart() {
    let isDead = false;
    let announceDeath;
    device.died = new Promise((resolve) => (announceDeath = resolve));
    function die() {
      isDead = true;
      announceDeath('died');
      restart();
      return NEVER;
    }
    const step =
      (work, overNetwork) =>
      async (...args) => {
        const fate = isDead ? await NEVER : fates.shift();
        if (fate === 'dies before') return die();
        if (fate === 'request dropped' && overNetwork)
          throw Object.assign(new Error(fate), { code: 'offline' });
        const result = await work(...args);
        if (fate === 'reply lost' && overNetwork) throw Object.assign(new Error(fate), { code: 'offline' });
        return fate === 'dies after' ? die() : result;
      };
    async function request({ userId, slug }, ...call) {
      const { status, body } = await users
        .find((user) => user.userId === userId)
        .in({ slug })
        .send(...call);
      if (status >= 400) throw Object.assign(new Error(), body);
      return body;
    }
    device.outbox = new Outbox({
      store: {
        all: async () => device.items(),
        put: step((item) => stored.set(item.id, JSON.stringify(item))),
        remove: step(({ id }) => stored.delete(id)),
      },
      upload: step((item, { upload }) => request(item, upload, { file }), true),
      send: step((item, args) => request(item, item.operation, args, { idempotencyKey: item.id }), true),
      now: () => device.now,
      onChange: () => undefined,
    });
  }
  restart();
  return device;
}

function letterOf({ user = 0, place = 0, kind = 'post', images = 0, text = crypto.randomUUID() }) {
  const { guild, spaceId } = places[place];
  const common = {
    id: crypto.randomUUID(),
    userId: users[user].userId,
    slug: guild.slug,
    lane: kind,
    note: { user, place, text },
  };
  if (kind === 'message')
    return {
      ...common,
      operation: { ...chat.send, input: undefined, output: undefined },
      args: { id: guild.owner.id, text },
      attachments: [],
    };
  const attachments = Array(images).fill({
    upload: { ...feed.uploadImage, output: undefined },
    field: 'images',
    details: {},
  });
  return {
    ...common,
    operation: { ...feed.post, input: undefined, output: undefined },
    args: { spaceId, text },
    attachments,
  };
}

/** What the server has from one user in one lane, oldest first. */
async function arrived(user, place, kind) {
  const { guild, writers } = places[place];
  const { id } = writers[user];
  const { items } = await guild.owner.call(kind === 'post' ? feed.list : chat.messages, { id, limit: 30 });
  return items.filter(({ author }) => (author?.id ?? id) === id).reverse();
}

test('whatever is dropped, lost or restarted, each item arrives once, in order, as its author in its community', async () => {
  const oneOfTwo = fc.constantFrom(0, 0, 1);
  const writes = fc.array(
    fc.record({
      user: oneOfTwo,
      place: oneOfTwo,
      kind: fc.constantFrom('post', 'message'),
      images: fc.nat(2),
      flushes: fc.boolean(),
    }),
    { minLength: 3, maxLength: 7 },
  );
  const fates = fc.array(
    fc.constantFrom('fine', 'fine', 'fine', 'request dropped', 'reply lost', 'dies before', 'dies after'),
    { minLength: 20, maxLength: 40 },
  );

  await fc.assert(
    fc.asyncProperty(writes, fates, async (story, luck) => {
      const device = unreliableDevice([...luck]);
      const untilDeath = (work) => Promise.race([device.died, work(device.outbox)]);
      const run = crypto.randomUUID();
      const kept = [];
      for (const [n, write] of story.entries()) {
        const letter = letterOf({ ...write, text: `${run} ${n}` });
        const wasPromised = (await untilDeath((outbox) => outbox.add(letter))) !== 'died';
        if (wasPromised || device.items().some(({ id }) => id === letter.id)) kept.push(letter);
        if (write.flushes) await untilDeath((outbox) => outbox.flush(letter.userId));
      }
      for (let round = 0; round < 100 && device.items().length > 0; round++)
        await untilDeath((outbox) => outbox.flush(users[round % 2].userId));

      expect(device.items()).toEqual([]);
      for (const [user, place] of [
        [0, 0],
        [0, 1],
        [1, 0],
        [1, 1],
      ]) {
        for (const kind of ['post', 'message']) {
          const written = kept.filter(
            ({ note, lane }) => note.user === user && note.place === place && lane === kind,
          );
          const received = (await arrived(user, place, kind)).filter(({ text }) => text.startsWith(run));
          expect(received.map(({ text, images = [] }) => [text, images.length])).toEqual(
            written.map(({ note, attachments }) => [note.text, attachments.length]),
          );
        }
      }
    }),
    { numRuns: 40 },
  );
});

test('an item that the server refuses stays with its reason, holds up nothing, and goes once it is mended', async () => {
  const { outbox, items } = unreliableDevice();
  const [bad, good] = [letterOf({ text: 'x'.repeat(10_001) }), letterOf({ text: 'Good' })];
  await Promise.all([outbox.add(bad), outbox.add(good)]);
  expect(await outbox.flush(bad.userId)).toBe(false);
  expect(items()).toMatchObject([{ state: 'refused', problem: expect.stringContaining('at most 10,000') }]);

  await outbox.add({ ...letterOf({ text: 'Mended' }), id: bad.id });
  await outbox.flush(bad.userId);
  expect((await arrived(0, 0, 'post')).slice(-2)).toMatchObject([{ text: 'Good' }, { text: 'Mended' }]);
});

test("an item that has waited over a day holds its lane until its writer says so, and another user's flush sends nothing", async () => {
  const device = unreliableDevice();
  const [old, recent] = ['Old', 'Recent'].map((text) => letterOf({ kind: 'message', text }));
  await device.outbox.add(old);
  await device.outbox.flush(users[1].userId);
  device.now += 25 * 3_600_000;
  await device.outbox.add(recent);
  await device.outbox.flush(old.userId);
  expect(device.items().map(({ state }) => state)).toEqual(['overdue', 'pending']);

  await device.outbox.resume(device.items()[0]);
  await device.outbox.flush(old.userId);
  expect((await arrived(0, 0, 'message')).slice(-2)).toMatchObject([{ text: 'Old' }, { text: 'Recent' }]);
});
