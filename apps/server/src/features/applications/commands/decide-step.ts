import { join } from '#features/dues';
import { lockMembership } from '#features/members';
import { conflict, forbidden, found, type Member, type Tx } from '#platform';
import { mayApply, mayDecide, mayReject } from '../access';
import { move } from '../moves';
import { admitOrganization } from '../organizations';
import { findApplication } from '../queue';
import { recordEvent, updateApplication } from './save-application';

async function lockApplication(tx: Tx<Member>, id: string) {
  const applicant = await lockMembership(tx, (await findApplication(tx, id)).membershipId);
  // Read again: another approver may have held the lock.
  return { applicant, application: await findApplication(tx, id) };
}

export async function startReview(tx: Tx<Member>, { id }: { id: string }) {
  const { application } = await lockApplication(tx, id);
  if (application.status === 'submitted' && mayDecide(tx.actor, application))
    await updateApplication(tx, application, { status: 'in_review' });
}

export const decide =
  (decision: 'approved' | 'rejected' | 'info_requested') =>
  async (tx: Tx<Member>, { id, step, note }: { id: string; step: number; note: string }) => {
    const { applicant, application } = await lockApplication(tx, id);
    if (application.currentStep !== step || !move(application, decision))
      throw conflict('This step is not waiting for a decision. Someone else may just have made it.');
    const may = decision === 'rejected' ? mayReject : mayDecide;
    if (!may(tx.actor, application))
      throw forbidden(`Only ${application.steps[step - 1]?.approverRole} can decide this step.`);

    const decided = await recordEvent(tx, application, decision, note);
    // Someone who came onto the roll another way in the meantime keeps the term they have.
    if (decided.status !== 'approved' || !mayApply(applicant)) return;
    await join(tx, applicant, found(decided.categoryId));
    await admitOrganization(tx, decided);
  };
