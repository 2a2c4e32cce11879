import type { VerificationStatus } from '@rollbook/contract/verification';
import { later } from '#platform';
import { insertRows } from './insert-rows';
import type { Part } from './roll';

/** A round that asked everyone. Only the lapsed have not answered, so that the active can post in other measurements. */
export const generateVerifications: Part = async ({ ctx, random, people }) => {
  const rows = people.map(({ id, expiresOn }) => {
    const statuses: VerificationStatus[] =
      expiresOn < ctx.today ? ['pending', 'pending', 'failed'] : ['verified', 'verified', 'submitted'];
    const at = later(ctx.now, { minutes: -random.below(500_000) });
    return { membershipId: id, status: random.pick(statuses), at, note: '' };
  });
  await insertRows(ctx, 'verifications', rows);
};
