import { addToDay } from '@rollbook/contract/calendar';
import { imports } from '@rollbook/contract/imports';
import fc from 'fast-check';
import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import {
  admitMember,
  createField,
  createMembership,
  fieldsOf,
  recordDeparture,
  saveValues,
} from '#features/members';
import { setPreference } from '#features/notifications';
import { testServer } from '#test';
import { bringIn, rehearse, rollOf } from '../../../test/importing';

const server = await testServer({ mail: false, now: '2027-03-10T12:00:00Z' });

const OPTIONS = ['Steel, welded', 'Timber; glued', '007'];
const PIECES = [
  '=1+1',
  "'=A1",
  "'",
  '+44',
  '-x',
  '@',
  '"',
  ',',
  ';',
  '<b>&amp;',
  '_x0041_',
  '00042',
  'Zoë',
  '王',
  'עדי',
  '😀',
  '1e3',
];
const line = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 })
  .map((pieces) => pieces.join(' '));
const lines = fc.array(line, { minLength: 1, maxLength: 3 }).map((all) => all.join('\n'));
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const day = (min, max) => fc.integer({ min, max }).map((days) => addToDay('2027-03-10', { days }));
const VALUES = {
  text: line,
  longText: lines,
  number: fc.integer({ min: -1e7, max: 1e7 }).map((number) => number / 1000),
  date: day(-60_000, 9000),
  choice: fc.constantFrom(...OPTIONS),
  choices: fc.subarray(OPTIONS, { minLength: 1 }),
  yesNo: fc.boolean(),
};
const person = fc.record({
  record: fc.record({
    name: line,
    email: maybe(fc.constantFrom('a@example.org', 'b@example.org')),
    phone: maybe(fc.constantFrom('+44 20 7946 0000', '0123')),
    address: maybe(lines),
    stage: fc.constantFrom('guest', 'applicant'),
    suspended: fc.constantFrom(false, false, true),
  }),
  hasChapter: fc.boolean(),
  term: maybe(fc.record({ startsOn: day(-20_000, -400), endsOn: fc.option(day(-400, 400)) })),
  departure: fc.constantFrom(undefined, undefined, 'resigned', 'died'),
  optedOut: fc.boolean(),
  notes: fc.array(lines, { maxLength: 2 }),
  values: fc.record(VALUES, { requiredKeys: [] }),
});

async function fill(guild, people) {
  const chapterId = await guild.chapter('=North, "Upper"');
  await guild.transaction(async (tx) => {
    for (const kind of Object.keys(VALUES)) {
      const [label, options] = [kind === 'text' ? 'Status' : kind, kind.startsWith('choice') ? OPTIONS : []];
      await createField(tx, { id: kind, scope: 'record', label, kind, hint: '', required: false, options });
    }
    const fields = await fieldsOf(tx, 'record');
    // A field is made anew from its values, so each has some, and each option is in use.
    const steady = OPTIONS.map((choice) => ({
      record: { name: '!' },
      notes: [],
      values: {
        text: 'a',
        longText: 'a',
        number: 1,
        date: '2000-01-01',
        choice,
        choices: OPTIONS,
        yesNo: true,
      },
    }));
    for (const [at, { record, hasChapter, term, departure, optedOut, notes, values }] of [
      ...steady,
      ...people,
    ].entries()) {
      const id = await createMembership(tx, {
        ...record,
        name: `${record.name} ${at}`,
        chapterId: hasChapter ? chapterId : null,
      });
      if (term) await admitMember(tx, id, { ...term, categoryId: guild.categoryId }, term.startsOn);
      if (departure) await recordDeparture(tx, id, departure);
      await setPreference(tx, [id], { kind: 'announcements', channel: 'email', on: !optedOut });
      await saveValues(tx, [id], { fields, values });
      for (const [noteId, text] of notes.entries())
        await tx.db
          .insertInto('notes')
          .values({ id: String(noteId), membershipId: id, authorId: guild.owner.id, text, at: tx.now })
          .execute();
    }
  });
}

test.each(['csv', 'xlsx'])(
  'any roll, exported as %s, is the same in an empty community, and changes nothing a second time',
  (format) =>
    fc.assert(
      fc.asyncProperty(fc.array(person, { minLength: 40, maxLength: 40 }), async (people) => {
        const [source, copy] = [await server.community(), await server.community()];
        await fill(source, people);
        const bytes = await source.owner.call(imports.exportRoll, { format, account: 'not_invited' });
        expect(await (await bringIn(server, copy.owner, bytes)).rows('refused')).toEqual([]);
        expect(await rollOf(copy)).toEqual(await rollOf(source));
        for (const { owner } of [copy, source]) {
          const again = await rehearse(server, owner, bytes);
          expect([await again.rows('updated'), again.summary.counts.unchanged]).toEqual([[], 43]);
        }
      }),
      { numRuns: 3, endOnFailure: true },
    ),
);

test('another program reads an exported workbook as text, dates and no formulas', async () => {
  const guild = await server.community();
  await guild.record({ name: '=1+1', phone: '+44 20 7946 0000', endsInDays: 1 });
  const [{ rows }] = (
    await readXlsx(await guild.owner.call(imports.exportRoll, { format: 'xlsx', status: 'active' }))
  ).sheets;
  expect(rows[1].filter(Boolean)).toEqual([
    '00001',
    '=1+1',
    '+44 20 7946 0000',
    'Full Member',
    'active',
    new Date('2026-03-12'),
    new Date('2027-03-11'),
    'No',
  ]);
});
