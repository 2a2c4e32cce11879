import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { onPostgres, testServer, times } from '#test';
import { features } from '../../app';
import { openRuntime } from '../runtime';
import { migration } from './migrate';

const server = await testServer();
const [guild, rival] = await times(2, () => server.community());
const namesIn = async ({ context }) =>
  (await context().db.selectFrom('chapters').select('name').orderBy('name').execute()).map(
    ({ name }) => name,
  );
const addChapter = ({ db }, name) =>
  db.insertInto('chapters').values({ id: name, name, sortName: name }).execute();

test('rows that are asked for once each come once each', async () => {
  const club = await server.community();
  await times(2, () => club.record());
  const roles = club.context().db.selectFrom('memberships').select('role').distinct().orderBy('role');
  expect(await roles.execute()).toEqual([{ role: 'member' }, { role: 'staff' }]);
});

describe("a community's handle", () => {
  test('reads its own rows alone, through aliases, joins, subqueries and "or"', async () => {
    const rows = await guild
      .context()
      .db.selectFrom('memberships as person')
      .leftJoin('categories', (join) => join.onTrue())
      .select([
        'person.id',
        'categories.id as categoryId',
        (eb) => eb.selectFrom('duties').select(eb.fn.countAll().as('n')).as('duties'),
      ])
      .where((eb) => eb('role', '=', 'member').or('role', '=', 'staff'))
      .execute();
    expect(rows).toEqual([{ id: guild.owner.id, categoryId: guild.categoryId, duties: 1 }]);
  });

  test('copies, changes and deletes its own rows alone', async () => {
    await rival.chapter('Theirs');
    await guild.transaction(async ({ db }) => {
      await db
        .insertInto('chapters')
        .columns(['id', 'name', 'sortName'])
        .expression(db.selectFrom('categories').select(['id', 'name', 'sortName']))
        .execute();
      await db.updateTable('chapters').set({ name: 'Ours' }).execute();
    });
    expect(await namesIn(guild)).toEqual(['Ours']);
    await guild.transaction(({ db }) => db.deleteFrom('chapters').execute());
    expect([await namesIn(guild), await namesIn(rival)]).toEqual([[], ['Theirs']]);
  });

  test("cannot point a row at another community's", async () => {
    await expect(guild.record({ categoryId: rival.categoryId })).rejects.toThrow(/foreign key/i);
  });

  test("is needed to touch a community's table at all", async () => {
    await expect(server.runtime.context().db.selectFrom('memberships').selectAll().execute()).rejects.toThrow(
      'belongs to a community',
    );
  });
});

test('transactions that run together fail alone, and a read sees only what is committed', async () => {
  const community = await server.community();
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map((name) =>
      community.transaction(async (tx) => {
        await addChapter(tx, name);
        expect(await namesIn(community)).not.toContain(name);
        if (name === 'b') throw new Error('No');
      }),
    ),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await namesIn(community)).toEqual(['a', 'c']);
});

test('whichever of many transactions fail, before or after writing, the others are kept, once each', async () => {
  const fates = fc.array(fc.constantFrom('kept', 'fails first', 'fails last'), {
    minLength: 4,
    maxLength: 12,
  });
  const check = fc.asyncProperty(fates, async (all) => {
    const community = await server.community();
    await community.transaction((tx) => addChapter(tx, ''));
    const append =
      (fate) =>
      async ({ db }) => {
        if (fate === 'fails first') throw new Error('No');
        await db
          .updateTable('chapters')
          .set((eb) => ({ name: eb('name', '||', 'x') }))
          .execute();
        if (fate === 'fails last') throw new Error('No');
      };
    await Promise.allSettled(all.map((fate) => community.transaction(append(fate))));
    expect(await namesIn(community)).toEqual(['x'.repeat(all.filter((fate) => fate === 'kept').length)]);
  });
  await fc.assert(check, { numRuns: 20 });
});

test.skipIf(onPostgres)('nothing is written outside a transaction', async () => {
  await expect(addChapter(guild.context(), 'stray')).rejects.toThrow('read-only');
});

describe('migrations', () => {
  const openWith = (some) => openRuntime({ ...server.runtime, features: some });

  test('one that fails leaves nothing behind, and can be run again', async () => {
    const broken = migration('9999-broken', async (schema) => {
      await schema.globalTable('extras', { id: 'text' });
      throw new Error('Halfway');
    });
    for (const attempt of ['first', 'second'])
      await expect(openWith([...features, { migrations: [broken] }]), attempt).rejects.toThrow('Halfway');
  });

  test('data from a newer release is refused', async () => {
    await expect(openWith(features.slice(0, 3))).rejects.toThrow('written by a newer release');
  });
});

describe('reading aside', () => {
  test('gives the same rows, of the same community, with whatever has been committed', async () => {
    const club = await server.community();
    const read = ({ db }) =>
      Promise.all([
        db.selectFrom('memberships').selectAll().where('erased', '=', false).orderBy('id').execute(),
        db.selectFrom('communities').selectAll().where('slug', '=', club.slug).execute(),
        db.selectFrom('memberships').select(db.fn.countAll().as('count')).execute(),
      ]);
    for (const name of ['Zoë "王" \\ 😀', 'Ann']) {
      await club.record({ name });
      expect(await read(club.context().aside())).toEqual(await read(club.context()));
    }
  });

  test('a query that fails says why, and spoils none of the others', async () => {
    const { db } = guild.context().aside();
    const answers = await Promise.allSettled(
      ['nothing', 'id', 'id', 'nothing', 'id'].map((column) =>
        db.selectFrom('categories').select(column).execute(),
      ),
    );
    const [failed, found] = [expect.stringContaining('nothing'), [{ id: guild.categoryId }]];
    expect(answers.map(({ value, reason }) => value ?? reason.message)).toEqual([
      failed,
      found,
      found,
      failed,
      found,
    ]);
  });
});
