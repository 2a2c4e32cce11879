import { CLAIMS_TOPIC, spellHours, type ClaimStatus, type credits } from '@rollbook/contract/credits';
import { memberTopics } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import { holdersOf, lockMembership, logActivity } from '#features/members';
import { notify } from '#features/notifications';
import { conflict, found, invalid, newId, type Member, type Tx } from '#platform';
import { selectReviewable } from '../claims';
import { checkAwards } from '../kinds';
import { grantCredits, takeBackCredits } from './grant';

export async function submitClaim(
  tx: Tx<Member>,
  { hours, ...claim }: Input<typeof credits.claim>,
  proof: StoredFile,
) {
  const { id: membershipId, name, chapterId } = await lockMembership(tx, tx.actor.membership.id);
  const { kindId, title, earnedOn } = claim;
  if (earnedOn > tx.today) throw invalid({ earnedOn: 'Choose today or an earlier day.' });
  await checkAwards(tx, [{ kindId, hours }], 'kindId');
  const same = tx.db
    .selectFrom('creditClaims')
    .select('id')
    .where((eb) => eb.and({ membershipId, kindId, title, earnedOn }));
  if (await same.where('status', '!=', 'rejected').executeTakeFirst())
    throw conflict('You have already claimed this.');

  const [id, fileId] = [newId(), await recordFile(tx, proof)];
  await tx.db
    .insertInto('creditClaims')
    .values({ ...claim, id, membershipId, fileId, quarters: hours * 4, status: 'submitted', reason: '' })
    .execute();
  await notify(
    tx,
    (await holdersOf(tx, 'learning', chapterId)).filter((holder) => holder !== membershipId),
    {
      type: 'credit.waiting',
      aboutId: membershipId,
      title: `${name} claims ${spellHours(hours)} of credit`,
      body: title,
      path: ['admin', 'credits', id],
    },
  );
  tx.hint(CLAIMS_TOPIC);
  return { id };
}

export async function withdrawClaim(tx: Tx<Member>, { id }: { id: string }) {
  const own = tx.db
    .deleteFrom('creditClaims')
    .where((eb) => eb.and({ id, membershipId: tx.actor.membership.id }));
  await deleteFiles(tx, [
    found(await own.where('status', '!=', 'approved').returning('fileId').executeTakeFirst()).fileId,
  ]);
  tx.hint(CLAIMS_TOPIC);
}

async function decide(tx: Tx<Member>, id: string, status: ClaimStatus, reason: string) {
  const claim = found(await selectReviewable(tx).where('creditClaims.id', '=', id).executeTakeFirst());
  const asSeen = tx.db
    .updateTable('creditClaims')
    .set({ status, reason })
    .where((eb) => eb.and({ id, status: claim.status }));
  if (claim.status === status || !(await asSeen.returning('id').executeTakeFirst()))
    throw conflict('This claim has already been decided.');
  await logActivity(tx, claim.membershipId, `Claim for credits ${status}`, { detail: claim.title });
  await notify(tx, claim.membershipId, {
    type: `credit.${status}`,
    title: `Your claim for ${claim.title} is ${status}`,
    body: reason,
    path: ['credits'],
    byMail: true,
  });
  tx.hint(CLAIMS_TOPIC);
  tx.hint(memberTopics.member(claim.membershipId));
  return claim;
}

export async function approveClaim(tx: Tx<Member>, { id, hours }: Input<typeof credits.approveClaim>) {
  const { membershipId, kindId, title, provider, earnedOn, quarters } = await decide(
    tx,
    id,
    'approved',
    `It counts for ${spellHours(hours)}.`,
  );
  if (hours > quarters / 4) throw invalid({ hours: `They claimed ${spellHours(quarters / 4)}.` });
  const origin = { source: 'claim', sourceId: id, title: `${title} (${provider})` } as const;
  await grantCredits(tx, origin, [{ membershipId, earnedOn, awards: [{ kindId, hours }] }]);
}

export async function rejectClaim(tx: Tx<Member>, { id, reason }: Input<typeof credits.rejectClaim>) {
  await takeBackCredits(tx, id, [(await decide(tx, id, 'rejected', reason)).membershipId]);
}
