import { memberFields } from '@rollbook/contract/member-fields';
import { members } from '@rollbook/contract/members';
import { records } from '@rollbook/contract/records';
import { roll } from '@rollbook/contract/roll';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '#test';
import { addField, countOf, edit, namesMatching } from '../../../../test/roll';
import { countSelected } from '../list/selection';
import { loadMember } from '../load-actor';
import { keyOf } from './keys';

const server = await testServer();
const guild = await server.community();
const { owner } = guild;
const options = ['Sea', 'Land: rural', 'Air'];
for (const [id, kind] of Object.entries({
  firm: 'text',
  years: 'number',
  since: 'date',
  main: 'choice',
  work: 'choices',
  insured: 'yesNo',
}))
  await addField(guild, id, kind, { options });
await addField(guild, 'hobby', 'text', { scope: 'profile' });

const anns = {
  firm: 'Åberg & Co',
  years: 9.5,
  since: '2019-03-01',
  main: 'Land: rural',
  work: ['Sea', 'Air'],
  insured: false,
};
const ann = await guild.record({ name: 'Ann', endsInDays: 30 });
await edit(owner, ann, { values: { ...anns, years: '9,5' } });
await edit(owner, await guild.record({ name: 'Bo', endsInDays: -3 }), {
  values: { firm: '100% Survey', years: 10, since: '2021-01-01', work: ['Sea'], insured: true },
});

test('values come back as the kind they are, in the record and in the list', async () => {
  expect((await owner.call(records.get, { id: ann })).values).toEqual(anns);
  expect((await owner.call(members.list, { q: 'ann' })).items[0].values).toEqual(anns);
});

test.each([
  [{ fields: 'firm:contains:ABERG' }, ['Ann']],
  [{ fields: 'firm:contains:%' }, ['Bo']],
  [{ fields: 'firm:is:aberg' }, []],
  [{ fields: 'years:from:10' }, ['Bo']],
  [{ fields: ['years:from:-1', 'years:to:9,5'] }, ['Ann']],
  [{ fields: 'since:to:2019-03-01' }, ['Ann']],
  [{ fields: 'main:is:Land: rural' }, ['Ann']],
  [{ fields: 'work:filled:yes' }, ['Ann', 'Bo']],
  [{ fields: ['work:is:Sea', 'work:is:Air'] }, ['Ann']],
  [{ fields: 'work:is:Sea', q: 'bo' }, ['Bo']],
  [{ fields: 'insured:is:no' }, ['Ann']],
  [{ fields: 'main:filled:no', status: 'expired' }, ['Bo']],
  [{ expiresWithin: 30 }, ['Ann']],
  [{ expiresWithin: 29 }, []],
  [{ expiresWithin: -3 }, ['Bo']],
  [{ expiresWithin: 30, expiresTo: guild.context().today }, []],
])('%j lists, counts and selects %j', async (filter, names) => {
  expect(await namesMatching(owner, filter)).toEqual(names);
  expect(await countOf(owner, filter)).toBe(names.length);
  const asOwner = guild.context().as(await loadMember(guild.context(), owner.id));
  expect(await countSelected(asOwner, { filter }, 'membership')).toBe(names.length);
});

test.each(['hobby:filled:yes', 'years:from:many', 'years:contains:1', 'insured:is:maybe', 'firm'])(
  'the condition %s is refused',
  async (fields) => {
    expect((await owner.refusal(members.list, { fields })).fields).toHaveProperty('fields');
    expect((await owner.refusal(roll.saveList, { name: 'Odd', view: { fields } })).status).toBe(400);
  },
);

test('the keys of numbers sort as the numbers do', () => {
  const number = fc.double({ noNaN: true });
  fc.assert(fc.property(number, number, (a, b) => keyOf('number', a) < keyOf('number', b) === a < b));
});

test('a wrong value is refused beside its field, and nothing else in that edit is saved', async () => {
  const { body } = await edit(owner, ann, { phone: '1', values: { years: 'ten', main: 'Space' } });
  expect(Object.keys(body.fields)).toEqual(['values.years', 'values.main']);
  expect((await edit(owner, ann, { values: { hobby: 'Chess' } })).status).toBe(409);
  expect(await owner.call(records.get, { id: ann })).toMatchObject({ phone: null, values: anns });
});

test('a field in use keeps its kind and its chosen options, and is deleted only with its values', async () => {
  const field = { id: 'grade', label: 'grade', kind: 'choice', options: ['A', 'B', 'C'] };
  await addField(guild, 'grade', 'choice', field);
  const id = await guild.record();
  await edit(owner, id, { values: { grade: 'A' } });

  expect((await owner.refusal(memberFields.update, { ...field, kind: 'number' })).fields.kind).toContain(
    '1 person',
  );
  expect(
    (await owner.refusal(memberFields.update, { ...field, options: ['B', 'C'] })).fields.options,
  ).toContain('“A”');
  expect((await owner.refusal(memberFields.update, { ...field, label: 'FIRM' })).fields).toHaveProperty(
    'label',
  );
  await owner.call(memberFields.update, { ...field, kind: 'choices', options: ['A', 'D'] });
  expect((await owner.refusal(memberFields.remove, { id: 'grade' })).message).toBe(
    'grade is filled in for 1 person.',
  );
  expect((await owner.call(records.get, { id })).values).toEqual({ grade: ['A'] });

  await owner.call(memberFields.remove, { id: 'grade', values: 'delete' });
  await addField(guild, 'grade', 'text');
  expect((await owner.call(records.get, { id })).values).toEqual({});
});
