import { addToDay } from '@rollbook/contract/calendar';
import { dues } from '@rollbook/contract/dues';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '#test';
import { termOf } from './term-dates';

const { owner } = await (await testServer()).community();

const rolling = (months) => ({ kind: 'rolling', months });
const fixed = (anchor, rollover, months = 12) => ({ kind: 'fixed', months, anchor, rollover });

test.each([
  [rolling(12), '2027-01-21', null, '2027-01-21', '2028-01-20'],
  [rolling(12), '2028-02-29', null, '2028-02-29', '2029-02-28'],
  [rolling(12), '2027-03-01', null, '2027-03-01', '2028-02-29'],
  [rolling(1), '2027-01-31', null, '2027-01-31', '2027-02-28'],
  [rolling(1), '2027-01-28', null, '2027-01-28', '2027-02-27'],
  [rolling(12), '2027-01-10', '2027-01-20', '2027-01-21', '2028-01-20'],
  [rolling(2), '2026-12-01', '2026-12-31', '2027-01-01', '2027-02-28'],
  [rolling(12), '2027-03-31', '2027-02-28', '2027-03-01', '2028-02-29'],
  [rolling(12), '2027-04-01', '2027-02-28', '2027-04-01', '2028-03-31'],
  [fixed('01-01', '09-01'), '2027-08-31', null, '2027-01-01', '2027-12-31'],
  [fixed('01-01', '09-01'), '2027-09-01', null, '2027-01-01', '2028-12-31'],
  [fixed('07-01', '04-01'), '2027-03-31', null, '2026-07-01', '2027-06-30'],
  [fixed('07-01', '04-01'), '2027-04-01', null, '2026-07-01', '2028-06-30'],
  [fixed('07-01', '04-01'), '2027-07-01', null, '2027-07-01', '2028-06-30'],
  [fixed('01-01', '09-01'), '2027-12-01', '2027-12-31', '2028-01-01', '2028-12-31'],
  [fixed('01-01', '09-01'), '2028-10-01', '2027-12-31', '2028-01-01', '2029-12-31'],
  [fixed('01-01'), '2027-08-01', '2027-03-15', '2027-03-16', '2027-12-31'],
  [fixed('01-01', undefined, 6), '2027-08-10', null, '2027-07-01', '2027-12-31'],
  [fixed('01-01', undefined, 24), '2027-08-10', null, '2027-01-01', '2028-12-31'],
  [{ kind: 'life' }, '2027-01-10', null, '2027-01-10', null],
])('%j on %s, after a term to %s, runs from %s to %s', async (period, on, currentEnd, startsOn, endsOn) => {
  expect(await owner.call(dues.preview, { period, on, currentEnd })).toEqual({ startsOn, endsOn });
});

test.each([
  [rolling(0), '2027-01-10', 'period.months'],
  [rolling(1.5), '2027-01-10', 'period.months'],
  [fixed('02-29'), '2027-01-10', 'period.anchor'],
  [fixed('01-01', '13-01'), '2027-01-10', 'period.rollover'],
  [fixed('01-01', '01-01'), '2027-01-10', 'period.rollover'],
  [rolling(12), '2027-02-30', 'on'],
  [rolling(12), '9999-12-31', 'on'],
])('%j on %s is refused for its %s', async (period, on, field) => {
  expect(Object.keys((await owner.refusal(dues.preview, { period, on })).fields)).toEqual([field]);
});

const day = fc.nat(3000).map((days) => addToDay('2024-01-01', { days }));
const dayOfYear = fc.nat(364).map((days) => addToDay('2027-01-01', { days }).slice(5));
const months = fc.integer({ min: 1, max: 36 });
const period = fc.oneof(
  months.map(rolling),
  fc
    .tuple(dayOfYear, fc.option(dayOfYear, { nil: undefined }), months)
    .filter(([anchor, rollover]) => anchor !== rollover)
    .map((parts) => fixed(...parts)),
);

test('a first term holds the day of joining', () => {
  fc.assert(
    fc.property(period, day, (period, on) => {
      const { startsOn, endsOn } = termOf(period, on);
      return startsOn <= on && on <= endsOn;
    }),
    { numRuns: 500 },
  );
});

test('renewing early or in grace loses no day, and gives the same term whenever it is done', () => {
  fc.assert(
    fc.property(period, day, fc.integer({ min: -60, max: 28 }), (period, end, days) => {
      const term = termOf(period, addToDay(end, { days }), end);
      expect(term.startsOn).toBe(addToDay(end, { days: 1 }));
      expect(term).toEqual(termOf(period, end, end));
      return term.startsOn <= term.endsOn;
    }),
    { numRuns: 500 },
  );
});

test('renewing late covers that day and never overlaps the old term', () => {
  fc.assert(
    fc.property(period, day, fc.integer({ min: 32, max: 900 }), (period, end, days) => {
      const on = addToDay(end, { days });
      const { startsOn, endsOn } = termOf(period, on, end);
      return end < startsOn && startsOn <= on && on <= endsOn;
    }),
    { numRuns: 500 },
  );
});
