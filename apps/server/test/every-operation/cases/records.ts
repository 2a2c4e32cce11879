import { memberFields } from '@rollbook/contract/member-fields';
import { records } from '@rollbook/contract/records';
import { drawPdf, times } from '#test';
import { ON_RECORD } from '../personas';

const OFFICE = ['owner', 'membership'];
const theMember = ({ member }) => ({ id: member.id });
const aFile = (name = 'letter') => ({ name: `${name}.pdf`, bytes: drawPdf('A letter') });
const today = ({ guild }) => guild.context().today;
const aRecord = async ({ guild, owner }) => owner.call(records.get, { id: await guild.record() });

export const cases = [
  {
    operation: records.add,
    allowed: [...OFFICE, 'officer'],
    input: (world) => ({
      name: crypto.randomUUID(),
      chapterId: world.officersChapterId,
      admission: { categoryId: world.guild.categoryId, startsOn: today(world), endsOn: null },
    }),
  },
  {
    operation: records.lookalikes,
    allowed: [...OFFICE, 'officer'],
    input: ({ member }) => ({ name: member.name, email: member.email }),
  },
  { operation: records.get, allowed: OFFICE, input: theMember },
  {
    operation: records.update,
    allowed: OFFICE,
    async input(world) {
      const { id, version } = await aRecord(world);
      return { id, version, phone: '020 7946 0000', values: { permit: 'L-1' } };
    },
  },
  {
    operation: records.admit,
    allowed: OFFICE,
    input: async (world) => ({
      id: await world.guild.record({ categoryId: null }),
      admission: { categoryId: world.guild.categoryId, startsOn: today(world), endsOn: null },
    }),
  },
  {
    operation: records.correctTerm,
    allowed: OFFICE,
    async input(world) {
      const { id, terms } = await aRecord(world);
      return { id, termId: terms[0].id, startsOn: today(world), endsOn: null };
    },
  },
  {
    operation: records.depart,
    allowed: OFFICE,
    input: async (world) => ({ id: await world.guild.record(), kind: 'resigned', on: today(world) }),
  },
  {
    operation: records.takeBackDeparture,
    allowed: OFFICE,
    async input(world) {
      const id = await world.guild.record();
      await world.owner.call(records.depart, { id, kind: 'died', on: today(world) });
      return { id };
    },
  },
  { operation: records.documents, allowed: OFFICE, input: theMember },
  {
    operation: records.attach,
    allowed: OFFICE,
    input: ({ member }) => ({ id: member.id, file: aFile() }),
  },
  {
    operation: records.detach,
    allowed: OFFICE,
    input: async ({ member: { id }, owner }) => ({
      id,
      fileId: (await owner.call(records.attach, { id, file: aFile() })).id,
    }),
  },
  { operation: records.mine, allowed: ON_RECORD },
  {
    operation: records.correctMine,
    allowed: ON_RECORD,
    input: async (_, caller) => ({
      version: (await caller.send(records.mine)).body.version ?? '',
      phone: '020 7946 0001',
    }),
  },
];

export async function seed({ owner, member: { id }, secret }) {
  await owner.call(memberFields.create, { id: 'permit', label: 'Permit', kind: 'text', scope: 'record' });
  const { version } = await owner.call(records.get, { id });
  await owner.call(records.update, {
    id,
    version,
    values: { permit: secret('permit', [...OFFICE, 'member'], { erased: true }) },
  });
  await owner.call(records.attach, { id, file: aFile(secret('attached', OFFICE, { erased: true })) });
}

export async function grow({ owner, member }, rows) {
  const file = aFile();
  await times(rows, () => owner.call(records.attach, { id: member.id, file }));
}
