import type { ApplicationStatus, LogEntry } from '@rollbook/contract/applications';
import type { ApplicationRow } from './tables';

type State = Pick<ApplicationRow, 'status' | 'steps' | 'currentStep'>;

const UNDER_REVIEW: ApplicationStatus[] = ['submitted', 'in_review'];

const HAPPENS_WHILE: Record<LogEntry['event'], ApplicationStatus[]> = {
  submitted: ['draft'],
  replied: ['info_requested'],
  approved: UNDER_REVIEW,
  rejected: [...UNDER_REVIEW, 'info_requested'],
  info_requested: UNDER_REVIEW,
};

/** Where an event takes an application, or nothing where it cannot happen. */
export function move(state: State, event: LogEntry['event']) {
  if (!HAPPENS_WHILE[event].includes(state.status)) return undefined;
  const [status, step] = destination(state, event);
  const reached = state.steps.slice(0, step).map(({ approverRole }) => approverRole);
  return {
    status,
    currentStep: isDecided(status) ? null : step,
    waitingFor: UNDER_REVIEW.includes(status) ? (reached.at(-1) ?? null) : null,
    reachedFaculty: reached.includes('faculty'),
  };
}

export const isDecided = (status: ApplicationStatus) => status === 'approved' || status === 'rejected';

function destination({ steps, currentStep }: State, event: LogEntry['event']): [ApplicationStatus, number] {
  const step = currentStep ?? 1;
  if (event === 'approved' && step < steps.length) return ['in_review', step + 1];
  return [event === 'replied' ? 'submitted' : event, step];
}
