import type { VerificationStatus } from '@rollbook/contract/verification';
import type { MembershipRow } from '#features/members';
import { forbidden, type Actor, type Member, type Reader } from '#platform';
import { isDue, isOpen } from './moves';
import { verificationOf } from './queries';

/** Call before posting, chatting, registering and enrolling. Reading and paying stay open. */
export async function requireVerified(ctx: Reader<Member>) {
  if (isDue((await verificationOf(ctx, ctx.actor.membership.id))?.status))
    throw forbidden(
      'Verify your membership first. You can do this again as soon as you have submitted your proof.',
    );
}

/** What may be done about someone within reach. Nobody lets themselves off. */
export function permissions(
  { membership }: Actor,
  person: MembershipRow,
  status: VerificationStatus | undefined,
) {
  const isAnother = person.id !== membership?.id;
  return {
    ask: person.stage === 'admitted' && !person.departure && !isOpen(status),
    withdraw: isAnother && isDue(status),
    decide: isAnother && status === 'submitted',
  };
}
