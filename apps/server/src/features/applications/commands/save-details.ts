import { FORM_STEP, type applications } from '@rollbook/contract/applications';
import type { Input } from '@rollbook/contract/operation';
import { awaitsPayment } from '#features/dues';
import { createMembership, lockMembership, logActivity, updateMembership } from '#features/members';
import { conflict, forbidden, newId, type SignedIn, type Tx } from '#platform';
import { mayApply } from '../access';
import { categoriesWithForms } from '../forms';
import { isDecided } from '../moves';
import { latestApplication, ownRecord } from '../own';
import type { ApplicationRow } from '../tables';
import { editable, updateApplication } from './save-application';

export async function saveDetails(
  tx: Tx<SignedIn>,
  { name, phone, address }: Input<typeof applications.saveDetails>,
) {
  const record = await lockMembership(tx, tx.actor.membership?.id ?? (await joinAsApplicant(tx, name)));
  if (!mayApply(record)) throw forbidden(`You are already on the roll of ${tx.community.name}.`);
  if (await awaitsPayment(tx, record.id))
    throw conflict('Your application is approved. Pay its bill to join.');

  const latest = await latestApplication(tx, record.id);
  const application =
    latest && !isDecided(latest.status) ? editable(latest) : await startDraft(tx, record.id, latest);
  await updateMembership(tx, record.id, { name, phone: phone || null, address: address || null });
  await updateApplication(tx, application, { formStep: FORM_STEP.category });
}

async function joinAsApplicant(tx: Tx<SignedIn>, name: string) {
  const { id: userId, email } = tx.actor.user;
  // Two tabs that start at once make one record.
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  return (await ownRecord(tx))?.id ?? createMembership(tx, { userId, name, email });
}

/** Someone who applies again starts from their earlier answers. */
async function startDraft(tx: Tx, membershipId: string, earlier: ApplicationRow | undefined) {
  if (!(await categoriesWithForms(tx)).some(({ open }) => open))
    throw conflict(`${tx.community.name} is not taking applications at the moment.`);

  await updateMembership(tx, membershipId, { stage: 'applicant' });
  await logActivity(tx, membershipId, 'Application started');
  return tx.db
    .insertInto('applications')
    .values({
      id: newId(),
      membershipId,
      categoryId: earlier?.categoryId,
      answers: earlier?.answers ?? {},
      status: 'draft',
      formStep: FORM_STEP.details,
      steps: [],
      reachedFaculty: false,
      createdAt: tx.now,
      queuedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
