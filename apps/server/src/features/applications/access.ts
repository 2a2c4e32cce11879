import { expressionBuilder } from 'kysely';
import { keepsTheRoll, withinReach } from '#features/members';
import { either, isFaculty, type Member, type Tables } from '#platform';
import type { ApplicationRow } from './tables';

export const reviews = either(keepsTheRoll, isFaculty);

/** Staff see the applications of their chapters, and faculty those that reached a step of theirs. Nobody sees their own. */
export function visibleTo(actor: Member) {
  const eb = expressionBuilder<Tables, 'applications'>();
  return eb.and([
    eb('applications.membershipId', '!=', actor.membership.id),
    keepsTheRoll(actor) ? withinReach(actor, 'membership') : eb('applications.reachedFaculty', '=', true),
  ]);
}

/** Of an application that is visible to them. */
export const mayDecide = ({ membership }: Member, { waitingFor }: Pick<ApplicationRow, 'waitingFor'>) =>
  waitingFor === membership.role;

/** A request for information may never be answered, so the step's approvers can close it, and so can staff. */
export const mayReject = (actor: Member, application: ApplicationRow) =>
  application.status === 'info_requested'
    ? keepsTheRoll(actor) ||
      application.steps[(application.currentStep ?? 1) - 1]?.approverRole === actor.membership.role
    : mayDecide(actor, application);

export const mayApply = (record: { stage: string; departure: string | null } | undefined) =>
  record?.departure ? record.departure !== 'died' : record?.stage !== 'admitted';
