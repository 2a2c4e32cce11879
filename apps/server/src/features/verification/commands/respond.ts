import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import { holdersOf, lockMembership } from '#features/members';
import { notify } from '#features/notifications';
import { conflict, unindexed, type Member, type Tx } from '#platform';
import { isDue } from '../moves';
import { verificationOf } from '../queries';
import { moveTo } from './move-to';

async function lockOwnRequest(tx: Tx<Member>) {
  const { id } = await lockMembership(tx, tx.actor.membership.id);
  const request = await verificationOf(tx, id);
  if (request && isDue(request.status)) return request;
  throw conflict(
    request?.status === 'submitted'
      ? 'Your proof is already with the office.'
      : 'You are not asked to verify.',
  );
}

const updateOwn = ({ db, actor }: Tx<Member>) =>
  db.updateTable('verifications').where('membershipId', '=', actor.membership.id);

export async function setDraft(tx: Tx<Member>, file: StoredFile | null) {
  const { draftId } = await lockOwnRequest(tx);
  await updateOwn(tx)
    .set({ draftId: file && (await recordFile(tx, file)) })
    .execute();
  await deleteFiles(tx, [draftId]);
}

export async function submit(tx: Tx<Member>) {
  const { membershipId, draftId, documentId } = await lockOwnRequest(tx);
  if (!draftId) throw conflict('Upload a proof first.');
  await updateOwn(tx).set({ documentId: draftId, draftId: null }).execute();
  await deleteFiles(tx, [documentId]);
  await callReviewers(tx);
  await moveTo(tx, 'submitted', [membershipId]);
}

/** Only the first in a chapter's queue rings the bell, or asking everyone would bury the office in notifications. */
async function callReviewers(tx: Tx<Member>) {
  const { id, chapterId } = tx.actor.membership;
  const holders = await holdersOf(tx, 'membership', chapterId);
  const waiting = await tx.db
    .selectFrom('verifications')
    .innerJoin('memberships', 'memberships.id', 'verifications.membershipId')
    .select('id')
    .where('status', '=', 'submitted')
    .where(unindexed('chapterId'), 'is not distinct from', chapterId)
    // A reviewer's own is not in their queue, and may wait long for a colleague.
    .where('id', 'not in', [id, ...holders])
    .limit(1)
    .executeTakeFirst();
  if (waiting) return;
  const reviewers = holders.filter((holder) => holder !== id);
  await notify(tx, reviewers, {
    type: 'verification.waiting',
    title: 'A verification is waiting',
    body: 'A member has sent their proof for review.',
    path: ['admin', 'verifications'],
    byMail: true,
  });
}
