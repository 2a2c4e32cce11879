import { VERIFICATIONS_TOPIC, type VerificationStatus } from '@rollbook/contract/verification';
import { deleteFiles } from '#features/files';
import { hintAbout, logActivities } from '#features/members';
import { notify } from '#features/notifications';
import type { Tx } from '#platform';

const ON_HOLD = 'Until you submit, you can read, but not post, chat, enrol or register.';

const WORDS: Record<VerificationStatus, { logged: string; title?: string; body?: string }> = {
  pending: {
    logged: 'Asked to verify',
    title: 'Please verify your membership',
    body: `Confirm your details and upload a proof. ${ON_HOLD}`,
  },
  submitted: { logged: 'Verification submitted' },
  verified: {
    logged: 'Verified',
    title: 'Your membership is verified',
    body: 'Thank you. There is nothing more to do.',
  },
  failed: {
    logged: 'Verification failed',
    title: 'Your verification did not pass',
    body: `Please send another proof. ${ON_HOLD}`,
  },
  withdrawn: {
    logged: 'Verification withdrawn',
    title: 'You no longer need to verify',
    body: 'The office has withdrawn its request.',
  },
};

/** Every change of status goes through here, with the people's records locked. */
export async function moveTo(tx: Tx, status: VerificationStatus, ids: string[], note = '') {
  if (ids.length === 0) return;
  const before = await tx.db
    .selectFrom('verifications')
    .select('draftId')
    .where('membershipId', 'in', ids)
    .execute();
  const changes = {
    status,
    note,
    at: tx.now,
    draftId: null,
    ...(status === 'verified' && { verifiedAt: tx.now }),
  };
  await tx.db
    .insertInto('verifications')
    .values(ids.map((membershipId) => ({ membershipId, ...changes })))
    .onConflict((earlier) => earlier.columns(['communityId', 'membershipId']).doUpdateSet(changes))
    .execute();
  await deleteFiles(
    tx,
    before.map(({ draftId }) => draftId),
  );

  const { logged, title, body } = WORDS[status];
  await logActivities(
    tx,
    logged,
    ids.map((membershipId) => ({ membershipId, detail: note })),
  );
  if (title) {
    const text = [note, body].filter(Boolean).join('\n\n');
    await notify(tx, ids, {
      type: `verification.${status}`,
      title,
      body: text,
      path: ['verification'],
      byMail: true,
    });
  }
  for (const id of ids) hintAbout(tx, id);
  tx.hint(VERIFICATIONS_TOPIC);
}
