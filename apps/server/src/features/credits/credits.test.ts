import { addToDay } from '@rollbook/contract/calendar';
import { credits, CreditStanding, IN_ALL } from '@rollbook/contract/credits';
import { members } from '@rollbook/contract/members';
import { payments } from '@rollbook/contract/payments';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { updateMembership } from '#features/members';
import { testServer, times } from '#test';
import { aClaim, certificateFor, creditKind } from '../../../test/earning';
import { textOfPdf } from '../../../test/pdf-text';
import { cycleOn } from './cycle';

const server = await testServer({ now: '2027-07-01T12:00:00Z' });

async function withScheme() {
  const guild = await server.community();
  const [cpd, ethics] = [await creditKind(guild), await creditKind(guild, 'Ethics')];
  const needs = [
    { kindId: IN_ALL, hours: 10 },
    { kindId: ethics, hours: 2 },
  ];
  const require = (more) =>
    guild.owner.call(credits.setRequirement, {
      categoryId: guild.categoryId,
      years: 1,
      startsOn: '2030-01-01',
      needs,
      ...more,
    });
  await require();
  return { guild, owner: guild.owner, cpd, ethics, require };
}

test('cycles follow one another without gap or overlap, and each holds its day', () => {
  const day = fc.nat(9000).map((days) => addToDay('2016-02-29', { days }));
  fc.assert(
    fc.property(day, day, fc.integer({ min: 1, max: 10 }), (today, startsOn, years) => {
      const cycle = cycleOn(today, { startsOn, years });
      const next = addToDay(cycle.endsOn, { days: 1 });
      expect(cycleOn(next, { startsOn, years })).toMatchObject({ startsOn: next, expected: 0 });
      return cycle.startsOn <= today && today <= cycle.endsOn && cycle.expected <= 1000;
    }),
  );
});

test('a claim is reviewed by someone else, once, and its credits follow the decision', async () => {
  const { guild, owner, cpd } = await withScheme();
  const member = await guild.member({ name: 'Ada Quill', duties: ['learning'] });
  const claim = aClaim(cpd, { title: 'Scour day', earnedOn: '2027-06-01' });
  for (const wrong of [{ hours: 1.1 }, { hours: 0 }, { earnedOn: '2027-07-02' }, { kindId: IN_ALL }])
    expect(Object.keys((await member.refusal(credits.claim, { ...claim, ...wrong })).fields)).toEqual(
      Object.keys(wrong),
    );
  const { id } = await member.call(credits.claim, claim);
  expect((await member.refusal(credits.claim, claim)).message).toBe('You have already claimed this.');
  expect((await member.refusal(credits.approveClaim, { id, hours: 3 })).status).toBe(404);
  expect((await owner.refusal(credits.approveClaim, { id, hours: 4 })).message).toBe('They claimed 3 hours.');

  const answers = await times(4, () => owner.send(credits.approveClaim, { id, hours: 2.25 }));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  await owner.call(credits.setStatement, { statement: 'Accredited by the Board.' });
  expect(await textOfPdf(await member.call(credits.transcript))).toMatch(
    /Ada Quill.*In all 2\.25 10\.00.*Scour day \(The college\).*Accredited by the Board/,
  );
  expect((await owner.refusal(credits.removeKind, { id: cpd })).status).toBe(409);
  await owner.call(credits.rejectClaim, { id, reason: 'Not theirs' });
  expect([
    (await member.call(credits.list)).items,
    (await member.call(credits.myClaims)).items[0].reason,
  ]).toEqual([[], 'Not theirs']);
});

test('the member list, a selection and each person’s own progress agree on who is short, whatever changes', async () => {
  const { guild, owner, cpd, ethics, require } = await withScheme();
  const hours = [
    [0, 0],
    [4, 1],
    [9, 0.75],
    [8, 2],
  ];
  const ids = await times(hours.length, (index) => guild.record({ name: `P${index}`, endsInDays: 300 }));
  const grant = (id, kindId, hours, on = '2027-01-01') =>
    hours > 0 && certificateFor(guild, id, { on, awards: [{ kindId, hours }] });
  await Promise.all(
    ids.flatMap((id, at) => [
      grant(id, cpd, hours[at][0]),
      grant(id, ethics, hours[at][1]),
      grant(id, ethics, 50, '2025-12-31'),
    ]),
  );

  async function standings() {
    const own = await Promise.all(
      ids.map(
        async (membershipId) => (await owner.call(credits.progress, { membershipId })).progress?.standing,
      ),
    );
    for (const standing of CreditStanding.options) {
      const [filter, expected] = [{ credits: standing }, ids.filter((_, at) => own[at] === standing)];
      expect((await owner.call(members.list, filter)).items.map(({ id }) => id)).toEqual(expected);
      expect(await owner.call(payments.countPayers, { selection: { filter } })).toEqual({
        count: expected.length,
      });
    }
    return own;
  }
  expect(await standings()).toEqual(['short', 'on_track', 'short', 'met']);
  await require({ years: 3, startsOn: '2026-01-01', needs: [{ kindId: cpd, hours: 9 }] });
  await server.runJobs();
  expect(await standings()).toEqual(['short', 'short', 'met', 'on_track']);
  await require();
  await server.runJobs();
  const categoryId = await guild.category();
  await guild.transaction((tx) => updateMembership(tx, ids[0], { categoryId }));
  server.clock.set('2028-02-01T12:00:00Z');
  expect(await standings()).toEqual([undefined, 'short', 'short', 'short']);
});
