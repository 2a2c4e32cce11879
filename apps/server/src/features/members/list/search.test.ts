import fc from 'fast-check';
import { expect, test } from 'vitest';
import { prefixesIn, searchWords } from '#platform';
import { testServer } from '#test';
import { createMembership, deleteMemberships, updateMembership } from '../commands/save-membership';
import { recordsFoundBy, searchFor } from './search';

const server = await testServer();

const name = fc.constantFrom('Ann Lee', 'Lee-Ann O’Neil', 'ANNÉ | Leeds', '王秀英', '—');
const change = fc.record(
  {
    name,
    email: fc.constantFrom(null, 'lee@example.org', 'zed@example.org'),
    erased: fc.boolean(),
    phone: fc.constant('1'),
  },
  { requiredKeys: ['phone'] },
);
const life = fc.record({ name, changes: fc.array(change, { maxLength: 4 }), isDeleted: fc.boolean() });

test('whatever has happened to a record, a search finds it by what it holds now, and by nothing else', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(life, { minLength: 1, maxLength: 4 }), async (lives) => {
      const guild = await server.community();
      await guild.transaction(async (tx) => {
        for (const { name, changes, isDeleted } of lives) {
          const id = await createMembership(tx, { name });
          for (const each of changes) await updateMembership(tx, id, each);
          if (isDeleted) await deleteMemberships(tx, [id]);
        }
        const people = await tx.db.selectFrom('memberships').selectAll().execute();
        const ids = tx.db.selectFrom('memberships').select('id');
        const idsOf = (rows) => rows.map(({ id }) => id).sort();
        const having = (q, textOf) =>
          people.filter((person) =>
            prefixesIn(q).every((prefix) =>
              searchWords(textOf(person)).some((word) => word.startsWith(prefix)),
            ),
          );

        for (const q of ['lee', 'ann le', 'neil', 'zed', 'ann example', '秀']) {
          const byName = idsOf(having(q, ({ name, erased }) => (erased ? '' : name)));
          const { candidates, condition } = await searchFor(tx, q);
          expect(idsOf(await candidates.execute()), q).toEqual(byName);
          expect(idsOf(await ids.where(condition).execute()), q).toEqual(byName);
          expect(idsOf(await ids.where(recordsFoundBy(q).condition).execute()), q).toEqual(
            idsOf(having(q, ({ name, number, email }) => [name, number, email].join(' '))),
          );
        }
      });
    }),
    { numRuns: 25 },
  );
});
