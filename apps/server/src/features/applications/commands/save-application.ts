import { queueTopic, type LogEntry } from '@rollbook/contract/applications';
import { memberTopics } from '@rollbook/contract/members';
import { lockMembership } from '#features/members';
import { conflict, found, newId, type Member, type Tx } from '#platform';
import { announce } from '../announce';
import { isDecided, move } from '../moves';
import { latestApplication } from '../own';
import type { ApplicationRow } from '../tables';

// Whoever changes an application first locks the applicant's record, so changes to it happen one at a time.

const ALREADY_SUBMITTED = 'This application has already been submitted.';

/** The caller's own application, while it is theirs to change. */
export async function lockOwnApplication(tx: Tx<Member>) {
  const { id } = await lockMembership(tx, tx.actor.membership.id);
  return editable(found(await latestApplication(tx, id)));
}

export function editable(application: ApplicationRow) {
  if (!['draft', 'info_requested'].includes(application.status)) throw conflict(ALREADY_SUBMITTED);
  return application;
}

export async function updateApplication(
  tx: Tx,
  { id }: ApplicationRow,
  changes: Partial<Omit<ApplicationRow, 'communityId'>>,
) {
  const application = await tx.db
    .updateTable('applications')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  hintChange(tx, application);
  return application;
}

export function hintChange(tx: Tx, { id, membershipId }: ApplicationRow) {
  tx.hint(queueTopic, id);
  tx.hint(memberTopics.member(membershipId));
}

/** Moves an application on, writes its log, and tells whoever it concerns. */
export async function recordEvent(
  tx: Tx<Member>,
  before: ApplicationRow,
  event: LogEntry['event'],
  note = '',
) {
  const next = move(before, event);
  if (!next)
    throw conflict(before.status === 'draft' ? 'This application is still a draft.' : ALREADY_SUBMITTED);
  const after = await updateApplication(tx, before, {
    ...next,
    decidedAt: isDecided(next.status) ? tx.now : null,
  });
  const entry = { event, note, step: before.currentStep ?? 1, at: tx.now };
  await tx.db
    .insertInto('applicationLog')
    .values({ ...entry, id: newId(), applicationId: after.id, actorId: tx.actor.membership.id })
    .execute();
  await announce(tx, after, entry);
  return after;
}
