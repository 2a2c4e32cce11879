import { expect, test } from 'vitest';
import { testServer } from '#test';
import { EVERYONE } from './personas';
import { buildWorld, cases, inputFor } from './world';

const server = await testServer();
const shared = await buildWorld(server);
const verdictOf = ({ status, body }) =>
  status < 400 ? 'allowed' : [401, 403, 404].includes(status) ? 'refused' : JSON.stringify(body);

test('every operation has a case', () => {
  const idsOf = (list) => [...new Set(list.map(({ operation }) => operation.id))].sort();
  expect(idsOf(cases)).toEqual(idsOf(server.runtime.routes));
});

test.each(cases)('who may call $operation.id', async (entry) => {
  const { operation, allowed } = entry;
  const world = entry.damages ? await buildWorld(server) : shared;
  const verdicts = {};
  for (const persona of EVERYONE)
    verdicts[persona] = verdictOf(
      await world[persona].send(operation, await inputFor(entry, world, persona)),
    );
  expect(verdicts).toEqual(
    Object.fromEntries(
      EVERYONE.map((persona) => [persona, allowed.includes(persona) ? 'allowed' : 'refused']),
    ),
  );

  if (/^\/c\/:slug\/.*:/.test(operation.path)) {
    const atHome = await world.rival.owner.send(operation, await inputFor(entry, world, allowed[0]));
    expect(verdictOf(atHome), "another community's owner, at their own address, with this one's ids").toBe(
      'refused',
    );
  }
});
