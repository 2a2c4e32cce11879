import type { ClaimStatus } from '@rollbook/contract/credits';
import type { Status } from '@/ui';

export const CLAIM_STATUSES: Record<ClaimStatus, Status> = {
  submitted: { label: 'Waiting', tone: 'warn' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
};
