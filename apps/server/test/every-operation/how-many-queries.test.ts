import { expect, test } from 'vitest';
import { testServer } from '#test';
import { buildWorld, cases, grow, inputFor } from './world';

const server = await testServer();

async function worldWith(rows) {
  const world = await buildWorld(server);
  await grow(world, rows);
  return world;
}
const smallAndLarge = () => Promise.all([worldWith(2), worldWith(50)]);
const shared = await smallAndLarge();

async function queriesOf(entry, world) {
  const [persona] = entry.allowed;
  const input = await inputFor(entry, world, persona);
  const page = entry.operation.input?.shape?.limit && { limit: 100 };
  // The first use of a catalogue reads it, 500 entries at a time.
  if (page || entry.operation.input?.shape?.format) await world[persona].call(entry.operation, input);
  server.logs.length = 0;
  await world[persona].call(entry.operation, { ...input, ...page });
  return server.logs.filter((line) => line.includes('"sql":')).length;
}

const callable = cases.filter(({ allowed, readsInBatches }) => allowed.length > 0 && !readsInBatches);

test.each(callable)('$operation.id makes as many queries for 50 rows as for 2', async (entry) => {
  const [small, large] = entry.damages ? await smallAndLarge() : shared;
  const few = await queriesOf(entry, small);
  expect(few).toBeGreaterThan(0);
  expect(await queriesOf(entry, large)).toBe(few);
});
