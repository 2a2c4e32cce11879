import type { VerificationStatus } from '@rollbook/contract/verification';

/** None for someone who was never asked. */
type Status = VerificationStatus | undefined;

/** The next move is the member's, and until they make it they cannot take part. */
export const isDue = (status: Status) => status === 'pending' || status === 'failed';

export const isOpen = (status: Status) => isDue(status) || status === 'submitted';
