import type { LogEntry } from '@rollbook/contract/applications';
import { lockMembership, logActivity } from '#features/members';
import { notify } from '#features/notifications';
import type { Tx } from '#platform';
import { approversOf } from './approvers';
import type { ApplicationRow } from './tables';

type Entry = Omit<LogEntry, 'by'>;

const ACTIONS: Record<Entry['event'], string> = {
  submitted: 'Application submitted',
  replied: 'Information supplied',
  approved: 'Application step approved',
  rejected: 'Application rejected',
  info_requested: 'Information requested',
};

/** Tells the activity log, the applicant and the next approvers what has just happened to an application. */
export async function announce(tx: Tx, application: ApplicationRow, entry: Entry) {
  const { membershipId, steps } = application;
  await logActivity(tx, membershipId, ACTIONS[entry.event], { detail: steps[entry.step - 1]?.name });
  const news = newsForApplicant(tx.community.name, application, entry);
  if (news) await notify(tx, membershipId, { ...news, path: ['application'], byMail: true });
  await callApprovers(tx, application, entry);
}

function newsForApplicant(
  community: string,
  { status, steps }: ApplicationRow,
  { event, step, note }: Entry,
) {
  switch (event) {
    case 'replied':
      return undefined;
    case 'submitted':
      return {
        type: 'application.submitted',
        title: 'We have your application',
        body: `Thank you for applying to ${community}. You will hear from us at each step.`,
      };
    case 'info_requested':
      return {
        type: 'application.info_requested',
        title: 'Your application needs more information',
        body: note,
      };
    case 'rejected':
      return { type: 'application.rejected', title: 'Your application was not accepted', body: note };
    case 'approved':
      return status === 'approved'
        ? {
            type: 'application.approved',
            title: 'Your application is approved',
            body: `Welcome to ${community}.`,
          }
        : {
            type: 'application.advanced',
            title: 'Your application has moved on',
            body: `It has passed step ${step} of ${steps.length}.`,
          };
  }
}

async function callApprovers(tx: Tx, application: ApplicationRow, { event }: Entry) {
  const { id, membershipId, waitingFor, steps, currentStep } = application;
  const step = steps[(currentStep ?? 0) - 1];
  if (!waitingFor || !step) return;

  const { name, chapterId } = await lockMembership(tx, membershipId);
  const approvers = await approversOf(tx, waitingFor, chapterId);
  await notify(
    tx,
    approvers.filter((approver) => approver !== membershipId && approver !== tx.actor.membership?.id),
    {
      type: 'application.waiting',
      aboutId: membershipId,
      title: event === 'replied' ? `${name} has replied` : `${name} has applied`,
      body: `The application is waiting for you: ${step.name}.`,
      path: ['admin', 'applications', id],
    },
  );
}
