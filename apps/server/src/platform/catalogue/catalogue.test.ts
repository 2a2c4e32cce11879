import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { catalogue, match, newId } from '#platform';
import { testServer } from '#test';

const server = await testServer();

/** Each call stands for one more server. Chapters serve as entries, with their words in their name. */
function chapterCatalogue() {
  const read = vi.fn(async (db, ids) => {
    const rows = await db.selectFrom('chapters').selectAll().where('id', 'in', ids).execute();
    return rows.map(({ id, name }) => ({ id, name, words: name.split(' '), last: name.split(' ').at(-1) }));
  });
  return { read, ...catalogue({ table: 'chapters', follows: { chapters: 'id' }, usualOrder: 'name', read }) };
}

async function emptyGuild() {
  const guild = await server.community();
  const ctx = server.runtime.context().within(await guild.transaction(async (tx) => tx.community));
  const run = (statement) => ctx.transaction(({ db }) => statement(db).execute());
  const rowOf = (name) => ({ id: newId(), sortName: newId(), name });
  return { ctx, run, add: (names) => run((db) => db.insertInto('chapters').values(names.map(rowOf))) };
}

const WORDS = ['a', 'ab', 'abc', 'b', 'ba', '王', '😀', 'ﬁ'];
const word = fc.constantFrom(...WORDS);
const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));

/** A match, and the same thing said plainly. */
const { question } = fc.letrec((tie) => ({
  question: fc.oneof(
    { maxDepth: 2 },
    word.map((w) => [match.is('words', w), (words) => words.includes(w)]),
    word.map((w) => [match.startsWith('words', w), (words) => words.some((one) => one.startsWith(w))]),
    word.map((w) => [match.contains('words', w), (words) => words.some((one) => one.includes(w))]),
    fc.subarray(WORDS).map((ws) => [match.oneOf('words', ws), (words) => words.some((w) => ws.includes(w))]),
    fc
      .tuple(word, word)
      .map(([a, z]) => [match.between('words', a, z), (words) => words.some((w) => w >= a && w <= z)]),
    tie('question').map(([m, holds]) => [match.not(m), (words) => !holds(words)]),
    tie('two').map(([[m, p], [n, q]]) => [match.all(m, n), (words) => p(words) && q(words)]),
    tie('two').map(([[m, p], [n, q]]) => [match.any(m, n), (words) => p(words) || q(words)]),
  ),
  two: fc.tuple(tie('question'), tie('question')),
}));

test('after any changes, any question in any order gives what a plain reading of the table gives', async () => {
  const { ctx, run, add } = await emptyGuild();
  const chapters = chapterCatalogue();
  const step = fc.record({
    added: fc.array(name, { minLength: 1, maxLength: 40, size: 'max' }),
    renamed: fc.tuple(word, name),
    deleted: word,
    best: question,
    rest: question,
    order: fc.record({ by: fc.constantFrom('name', 'last'), descending: fc.boolean() }),
    limit: fc.integer({ min: 20, max: 100 }),
  });
  await fc.assert(
    fc.asyncProperty(step, async ({ added, renamed: [from, to], deleted, best, rest, order, limit }) => {
      await add(added);
      await run((db) => db.updateTable('chapters').set({ name: to }).where('name', '=', from));
      await run((db) => db.deleteFrom('chapters').where('name', '=', deleted));

      const rows = await ctx.db.selectFrom('chapters').selectAll().execute();
      const keyOf = (row) => `${order.by === 'name' ? row.name : row.name.split(' ').at(-1)}\0${row.id}`;
      rows.sort((a, b) => (keyOf(a) < keyOf(b) === order.descending ? 1 : -1));
      const idsOf = ([, holds]) => rows.filter((row) => holds(row.name.split(' '))).map(({ id }) => id);
      const expected = [...new Set([...idsOf(best), ...idsOf(rest)])];

      const matching = [best[0], match.any(best[0], rest[0])];
      const listed = [];
      for (let after; after !== null;) {
        const { items, next } = await chapters.hits(ctx, { limit, after }, { matching, ...order });
        listed.push(...items.map(({ id }) => id));
        after = next;
      }
      expect(listed).toEqual(expected);
      expect(await chapters.count(ctx, matching[1])).toBe(expected.length);
    }),
    { numRuns: 60, endOnFailure: true },
  );
});

test('whoever has committed finds their change at once on every server, however writes and reads overlap', async () => {
  const { ctx, add } = await emptyGuild();
  const servers = [chapterCatalogue(), chapterCatalogue()];
  async function writeAndRead(_, writer) {
    for (let turn = 0; turn < 10; turn++) {
      const name = `${writer}-${turn}`;
      await add([name]);
      for (const chapters of servers) expect(await chapters.count(ctx, match.is('name', name))).toBe(1);
    }
  }
  await Promise.all(Array.from({ length: 8 }, writeAndRead));
});

test('it is read afresh when the log no longer reaches back to it', async () => {
  const { ctx, run, add } = await emptyGuild();
  const chapters = chapterCatalogue();
  expect(await chapters.count(ctx, match.all())).toBe(0);
  await add(['forgotten', 'logged']);
  await run((db) =>
    db
      .deleteFrom('changeLog')
      .where('id', 'not in', db.selectFrom('chapters').select('id').where('name', '=', 'logged')),
  );
  expect(await chapters.count(ctx, match.all())).toBe(2);
});

test('after many changes it is read afresh, and loses none that come meanwhile', async () => {
  const { ctx, add } = await emptyGuild();
  const chapters = chapterCatalogue();
  for (let hundreds = 1; hundreds <= 30; hundreds++) {
    await add(Array(100).fill('a'));
    expect(await chapters.count(ctx, match.is('words', 'a'))).toBe(100 * hundreds);
    server.clock.advance({ seconds: 10 });
    const afterAPause = server.runtime.context().within(ctx.community);
    expect(await chapters.count(afterAPause, match.all())).toBe(100 * hundreds);
  }
  expect(chapters.read.mock.calls.map(([, ids]) => ids.length)).toContain(500);
});
