import type { VerificationStatus } from '@rollbook/contract/verification';
import type { Status } from '@/ui';

export const STATUSES: Record<VerificationStatus, Status> = {
  submitted: { label: 'To review', tone: 'accent' },
  pending: { label: 'Asked', tone: 'warn' },
  failed: { label: 'Failed', tone: 'bad' },
  verified: { label: 'Verified', tone: 'good' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export const WHAT_ASKING_DOES =
  'They are told at once. Until they submit a proof they can read, but not post, chat, enrol or register.';

export const NOTE_FIELD = {
  label: 'Message',
  kind: 'multiline',
  optional: true,
  hint: 'Why you ask, or what to send.',
} as const;
