import { verification } from '@rollbook/contract/verification';
import { times } from '#test';
import { moveTo } from '../../../src/features/verification/commands/move-to';
import { aProof, awaitingReview } from '../../verifying';
import { ON_RECORD } from '../personas';

const OFFICE = ['owner', 'membership'];
const KEEPERS = [...OFFICE, 'officer'];

const aRecord = async ({ guild }) => ({ id: await guild.record() });
const aSelection = async ({ guild }) => ({ selection: { ids: [await guild.record()] } });
const aSubmission = async (world) => ({
  ...(await awaitingReview(world, await world.guild.member())),
  note: 'Why',
});

async function asked(world, caller) {
  if (ON_RECORD.some((persona) => world[persona] === caller))
    await world.guild.transaction((tx) => moveTo(tx, 'pending', [caller.id]));
}

export const cases = [
  { operation: verification.mine, allowed: ON_RECORD },
  // These three ask the personas themselves, which would stop them from posting in other cases.
  {
    operation: verification.attach,
    allowed: ON_RECORD,
    damages: true,
    input: (...who) => asked(...who).then(aProof),
  },
  { operation: verification.detach, allowed: ON_RECORD, damages: true, input: asked },
  {
    operation: verification.submit,
    allowed: ON_RECORD,
    damages: true,
    async input(world, caller) {
      await asked(world, caller);
      await caller.send(verification.attach, aProof());
      return { confirmed: true };
    },
  },

  { operation: verification.list, allowed: KEEPERS, input: () => ({ status: 'failed' }) },
  { operation: verification.export, allowed: KEEPERS, input: () => ({ status: 'failed' }) },
  { operation: verification.get, allowed: OFFICE, input: ({ member }) => ({ id: member.id }) },
  { operation: verification.ask, allowed: OFFICE, input: aRecord },
  {
    operation: verification.withdraw,
    allowed: OFFICE,
    async input(world) {
      const record = await aRecord(world);
      await world.owner.call(verification.ask, record);
      return record;
    },
  },
  { operation: verification.pass, allowed: OFFICE, input: aSubmission },
  { operation: verification.fail, allowed: OFFICE, input: aSubmission },
  { operation: verification.askMany, allowed: KEEPERS, input: aSelection },
  { operation: verification.withdrawMany, allowed: KEEPERS, input: aSelection },

  { operation: verification.policy, allowed: KEEPERS },
  { operation: verification.previewPolicy, allowed: OFFICE, input: () => ({ everyMonths: 12 }) },
  {
    operation: verification.setPolicy,
    allowed: OFFICE,
    input: () => ({ everyMonths: null, instructions: 'Any' }),
  },
];

export const seed = (world) =>
  awaitingReview(
    world,
    world.member,
    `${world.secret('proof', ['member', ...OFFICE], { erased: true })}.pdf`,
  );

export async function grow({ guild }, rows) {
  const ids = await times(rows, () => guild.record());
  await guild.transaction((tx) => moveTo(tx, 'failed', ids));
}
