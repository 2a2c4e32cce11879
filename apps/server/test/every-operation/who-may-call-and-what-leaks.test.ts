import { expect, test } from 'vitest';
import { encodeCursor } from '#platform';
import { PASSWORD, testServer } from '#test';
import { giveDevice } from '../reaching';
import { opensAScreen } from '../screens';
import { EVERYONE, SIGNED_IN } from './personas';
import { buildWorld, cases, inputFor } from './world';

const server = await testServer();
const shared = await buildWorld(server);
const topics = server.runtime.topics.flatMap(({ name }) => [name, `${name}:${shared.member.id}`]);
const sockets = await Promise.all(SIGNED_IN.map((persona) => shared[persona].listen(...topics)));
for (const persona of SIGNED_IN) shared[persona].device = await giveDevice(shared[persona], server.fcm);
const everShown = new Set();

function leaksIn(world, persona, content) {
  const shown = world.secrets.filter(({ text }) =>
    (Buffer.isBuffer(content) ? content : JSON.stringify(content).toLowerCase()).includes(text),
  );
  for (const secret of shown) everShown.add(secret);
  return shown
    .filter(({ seenBy }) => !seenBy.includes(persona))
    .map(({ text }) => `${text} reached ${persona}`);
}

const verdictOf = ({ status, body }) =>
  status < 400 ? 'allowed' : [401, 403, 404].includes(status) ? 'refused' : JSON.stringify(body);
const byPersona = (valueOf) => Object.fromEntries(EVERYONE.map((persona) => [persona, valueOf(persona)]));

test('every operation has a case', () => {
  const idsOf = (list) => [...new Set(list.map(({ operation }) => operation.id))].sort();
  expect(idsOf(cases)).toEqual(idsOf(server.runtime.routes));
});

test.each(cases)('who may call $operation.id, and what it gives away', async (entry) => {
  const { operation, allowed } = entry;
  const world = entry.damages ? await buildWorld(server) : shared;
  const answers = {};
  let unused;
  for (const persona of EVERYONE) {
    const input = unused ?? (await inputFor(entry, world, persona));
    answers[persona] = await world[persona].send(operation, input);
    // A refused call uses nothing up, so an input that was not made for its caller serves again.
    unused = answers[persona].status >= 400 && entry.input?.length < 2 ? input : undefined;
  }

  expect
    .soft(byPersona((persona) => verdictOf(answers[persona])))
    .toEqual(byPersona((persona) => (allowed.includes(persona) ? 'allowed' : 'refused')));
  expect.soft(EVERYONE.flatMap((persona) => leaksIn(world, persona, answers[persona].body))).toEqual([]);

  if (/^\/c\/:slug\/.*:/.test(operation.path)) {
    const atHome = await world.rival.owner.send(operation, await inputFor(entry, world, allowed[0]));
    expect(verdictOf(atHome), "another community's owner, at their own address, with this one's ids").toBe(
      'refused',
    );
  }
});

test('no list fails on a cursor that holds values of the wrong type', async () => {
  const cursors = [1, 2, 3].flatMap((length) =>
    ['x', 1e30].map((key) => encodeCursor(Array(length).fill(key))),
  );
  const lists = cases.filter(({ operation }) => operation.input?.shape?.after);
  expect(lists.length).toBeGreaterThan(30);
  for (const entry of lists) {
    const [persona] = entry.allowed;
    const input = await inputFor(entry, shared, persona);
    const answers = await Promise.all(
      cursors.map((after) => shared[persona].send(entry.operation, { ...input, after })),
    );
    expect.soft(Math.max(...answers.map(({ status }) => status)), entry.operation.id).toBeLessThan(500);
  }
});

test('the marked values were within reach of those calls', () => {
  expect([...everShown].map(({ text }) => text.replace(/\d+zq$/, ''))).toEqual(
    expect.arrayContaining(['email', 'note', 'hidden', 'membersonly', 'public']),
  );
});

test('the mail they caused tells each reader only what that reader may see', async () => {
  await server.runJobs();
  expect(server.smtp.received).not.toEqual([]);
  const readerOf = ({ to }) => SIGNED_IN.find((persona) => shared[persona].email === to) ?? to;
  expect(server.smtp.received.flatMap((mail) => leaksIn(shared, readerOf(mail), mail))).toEqual([]);
});

test('so do the pushes', () => {
  const readerOf = ({ token }) => SIGNED_IN.find((persona) => shared[persona].device.token === token);
  expect(server.fcm.received).not.toEqual([]);
  expect(server.fcm.received.flatMap((push) => leaksIn(shared, readerOf(push), push))).toEqual([]);
});

test('every notification they caused opens a screen', async () => {
  const db = server.runtime.context().dbAcrossCommunities;
  const caused = await db.selectFrom('notifications').select(['type', 'deepLink']).execute();
  expect(new Set(caused.map(({ type }) => type)).size).toBeGreaterThan(15);
  const lost = caused.filter(({ deepLink }) => !opensAScreen(deepLink.split('/').slice(3)));
  expect(Object.fromEntries(lost.map(({ type, deepLink }) => [type, deepLink]))).toEqual({});
});

test('the hints they caused carry no content', () => {
  const hints = sockets.flatMap((socket) => socket.hints());
  expect(hints).not.toEqual([]);
  expect(leaksIn(shared, 'a socket', hints)).toEqual([]);
});

test('the log holds no personal value, password, token or signed address', () => {
  const log = server.logs.join('');
  expect(leaksIn(shared, 'the log', Buffer.from(log))).toEqual([]);
  expect([PASSWORD, 'eyJhbGci', 'signature='].filter((secret) => log.includes(secret))).toEqual([]);
});
