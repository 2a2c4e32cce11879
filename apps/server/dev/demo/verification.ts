import { DOCUMENTS } from '@rollbook/contract/files';
import type { VerificationStatus } from '@rollbook/contract/verification';
import { recordFile, storeFile } from '#features/files';
import { standingOf } from '#features/members';
import { moveTo } from '../../src/features/verification/commands/move-to';
import { setPolicy } from '../../src/features/verification/schedule';
import { createContext } from '../../src/platform/create-context';
import type { Runtime } from '../../src/platform/runtime';
import { drawPdf } from '../pictures';
import type { Demo } from './roll';

const ROUNDS: VerificationStatus[][] = [
  ['pending', 'submitted'],
  ['pending'],
  ['pending', 'submitted', 'verified'],
  ['pending', 'submitted'],
  ['pending', 'submitted', 'failed'],
];

/** A queue in every status. `member@` is asked in the second community, so that they can take part in the first. */
export async function seedVerification({ ctx, second, crowd, people }: Demo, runtime: Runtime) {
  const instructions = 'Your current practising certificate, or a letter from your employer dated this year.';
  await ctx.transaction((tx) => setPolicy(tx, { instructions, everyMonths: null }));

  for (const [index, id] of crowd.slice(50, 62).entries()) {
    const proof = drawPdf('Practising certificate', (await standingOf(ctx, id)).name, 'Civil engineer');
    for (const [step, status] of (ROUNDS[index % ROUNDS.length] ?? []).entries()) {
      const clock = () => runtime.clock() - (index + 3 - step) * 86_400_000;
      const then = createContext({ ...runtime, clock }, ctx.actor, ctx.community);
      const file =
        status === 'submitted' && (await storeFile(then, 'certificate.pdf', proof, { kinds: DOCUMENTS }));
      await then.transaction(async (tx) => {
        await moveTo(tx, status, [id], status === 'failed' ? 'This certificate ran out last year.' : '');
        if (!file) return;
        const documentId = await recordFile(tx, file);
        await tx.db.updateTable('verifications').set({ documentId }).where('membershipId', '=', id).execute();
      });
    }
  }

  await second.transaction(async (tx) => {
    const { id } = await tx.db
      .selectFrom('memberships')
      .select('id')
      .where('userId', '=', people.member.userId)
      .executeTakeFirstOrThrow();
    await moveTo(
      tx,
      'pending',
      [id],
      'We are bringing the roll up to date. A recent sample of your work will do.',
    );
  });
}
