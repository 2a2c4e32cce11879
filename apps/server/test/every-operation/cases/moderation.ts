import { moderation } from '@rollbook/contract/moderation';
import { times } from '#test';
import { TAKING_PART } from '../personas';

const MODERATORS = ['owner', 'moderation'];
const someone = async ({ guild }) => ({ id: await guild.record() });
const complaint = async ({ guild }, reason = 'Spam') => ({
  kind: 'person',
  targetId: await guild.record(),
  reason,
});

async function aReport(world) {
  const report = await complaint(world);
  await world.member.call(moderation.report, report);
  const { id } = await world.guild
    .context()
    .db.selectFrom('reports')
    .select('id')
    .where('targetId', '=', report.targetId)
    .executeTakeFirst();
  return { id, muteDays: 1, reason: 'Spam' };
}

export const cases = [
  { operation: moderation.people, allowed: TAKING_PART, input: () => ({ q: 'person' }) },
  { operation: moderation.blocked, allowed: TAKING_PART },
  { operation: moderation.block, allowed: TAKING_PART, input: someone },
  { operation: moderation.unblock, allowed: TAKING_PART, input: someone },
  { operation: moderation.report, allowed: TAKING_PART, input: (world) => complaint(world) },
  { operation: moderation.queue, allowed: [...MODERATORS, 'officer'] },
  { operation: moderation.decide, allowed: MODERATORS, input: aReport },
  { operation: moderation.unmute, allowed: MODERATORS, input: someone },
  { operation: moderation.bannedWords, allowed: MODERATORS },
  { operation: moderation.banWords, allowed: MODERATORS, input: () => ({ words: 'snake oil' }) },
];

export const seed = async (world) =>
  world.member.call(
    moderation.report,
    await complaint(world, world.secret('complaint', ['member', ...MODERATORS], { erased: true })),
  );

export const grow = (world, rows) =>
  times(rows, async () =>
    Promise.all([aReport(world), world.member.call(moderation.block, await someone(world))]),
  );
