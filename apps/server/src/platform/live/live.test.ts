import { setTimeout } from 'node:timers/promises';
import { members, memberTopics } from '@rollbook/contract/members';
import { expect, test } from 'vitest';
import { onPostgres, testServer, times } from '#test';
import { openApp } from '../../app';

const server = await testServer();
const twin = onPostgres && (await testServer({ environment: server.environment }));
const [guild, rival] = await times(2, () => server.community());

test("a hint goes out after commit, to its own community's listeners, and bursts become one", async () => {
  await server.runtime.hub.flush();
  const { hints } = await guild.owner.listen('roll');
  await guild
    .transaction(async (tx) => Promise.reject(new Error(tx.hint('roll', 'undone'))))
    .catch(() => undefined);
  await rival.transaction(async (tx) => tx.hint('roll', 'theirs'));
  await guild.transaction(async (tx) => ['a', 'b', 'a'].forEach((id) => tx.hint('roll', id)));
  await expect.poll(hints).toEqual([{ type: 'hint', topic: 'roll', ids: ['a', 'b'] }]);
});

test('a command that ends someone’s access closes their socket on the server', async () => {
  const clerk = await guild.staff('membership');
  const { closed } = await clerk.listen('roll');
  const command = await openApp(server.runtime.settings, { clock: server.clock.read });
  await command.context().transaction(async (tx) => tx.disconnect(clerk.userId));
  await command.close();
  await server.runJobs();
  expect(await closed).toBe(1012);
});

test('each topic has its access rule', async () => {
  const member = await guild.member();
  await server.runtime.hub.flush();
  const { frames } = await member.listen(
    memberTopics.member(member.id),
    memberTopics.member(guild.owner.id),
    'roll',
    'nonsense',
  );
  expect(frames.map(({ type }) => type)).toEqual(['subscribed', 'refused', 'refused', 'refused']);
});

test('a socket is closed for having no token, for too large a frame, and for being one too many', async () => {
  expect(await (await guild.visitor.listen('roll')).closed).toBe(1008);

  const clerk = await guild.staff('membership');
  const [{ socket, closed }] = await times(20, () => clerk.listen('roll'));
  expect(await (await clerk.listen('roll')).closed).toBe(1008);
  socket.send('x'.repeat(16 * 1024 + 1));
  expect(await closed).toBe(1009);
});

test('one topic too many is refused by name', async () => {
  server.runtime.topics.push({ name: 'any', admits: () => true });
  const { frames } = await guild.owner.listen(...(await times(201, (n) => `any:${n}`)), 'any:0');
  expect(frames.filter(({ type }) => type === 'refused')).toEqual([
    { type: 'refused', topic: 'any:200', reason: 'At most 200 topics a socket' },
  ]);
});

test('a socket that does not read is dropped', async () => {
  const clerk = await guild.staff('membership');
  const { socket } = await clerk.listen('roll');
  const { hub } = server.runtime;
  const isKept = () => hub.byUser.get(clerk.userId).size > 0;
  socket.pause();
  for (let round = 0; round < 200 && isKept(); round++) {
    hub.hint(guild.id, 'roll', 'x'.repeat(200_000));
    await Promise.all([hub.flush(), setTimeout(2)]);
  }
  expect(isKept()).toBe(false);
});

test.runIf(onPostgres)('a change on one server reaches the sockets of another', async () => {
  const { owner, staff } = await twin.community();
  const clerk = await staff('membership');
  await twin.runtime.hub.flush();
  const [{ hints }, { closed }] = [await owner.listen('roll'), await clerk.listen('roll')];
  await owner.on(server).call(members.suspend, { id: clerk.id });
  await closed;
  await expect.poll(hints).toContainEqual({ type: 'hint', topic: 'roll', ids: [clerk.id] });
});
