import type { ApplicationStatus, QueueEntry } from '@rollbook/contract/applications';
import type { Status } from '@/ui';

export const STATUSES: Record<ApplicationStatus, Status> = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'accent' },
  in_review: { label: 'In review', tone: 'accent' },
  info_requested: { label: 'Info requested', tone: 'warn' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
};

export const statusInQueue = ({ status, incomplete }: QueueEntry): Status =>
  incomplete ? { label: 'Incomplete', tone: 'warn' } : STATUSES[status];

export function describeStep({ steps, currentStep }: QueueEntry) {
  const step = currentStep && steps[currentStep - 1];
  return step ? `Step ${currentStep} of ${steps.length}: ${step.name}` : '';
}
