import type { MemberStatus } from '@rollbook/contract/roles';
import { expressionBuilder } from 'kysely';
import { unindexed, type Tables } from '#platform';
import type { MembershipRow } from './tables';

// Stored in place of null, so that dates compare and sort without special cases.
export const NO_DAY = '';
export const FOR_LIFE = '9999-12-31';
export const dayOrNull = (day: string) => (day === NO_DAY || day === FOR_LIFE ? null : day);

export type StatusColumns = Pick<MembershipRow, 'stage' | 'suspended' | 'departure' | 'expiresOn'>;

/** Status is never stored: it follows from the record and the date, whether or not any job has run. */
export function statusOn(
  today: string,
  { stage, suspended, departure, expiresOn }: StatusColumns,
): MemberStatus {
  if (suspended) return 'suspended';
  if (stage !== 'admitted') return stage;
  return !departure && today <= expiresOn ? 'active' : 'expired';
}

export const inGraceOn = (today: string, row: StatusColumns & { graceEndsOn: string }) =>
  statusOn(today, row) === 'expired' && !row.departure && today <= row.graceEndsOn;

/** `statusOn` as a condition on `memberships`. It uses no index, and so leaves a query's plan as it was. */
export function hasStatusOn(today: string, status: MemberStatus) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  if (status === 'suspended') return eb('memberships.suspended', '!=', false);
  const atStage = (stage: MembershipRow['stage']) =>
    eb('memberships.suspended', '!=', true).and(unindexed('memberships.stage'), '=', stage);
  if (status === 'guest' || status === 'applicant') return atStage(status);

  const inTerm = eb.and([
    eb('memberships.departure', 'is', null),
    eb(unindexed('memberships.expiresOn'), '>=', today),
  ]);
  return atStage('admitted').and(status === 'active' ? inTerm : eb.not(inTerm));
}

/** A condition on `memberships`. Those who have gone get none, unless they apply again or are given a role. */
export const getsMessages = () => {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const isBack = eb('memberships.stage', '=', 'applicant').or('memberships.role', '!=', 'member');
  return eb('memberships.departure', 'is', null).or(eb('memberships.departure', '!=', 'died').and(isBack));
};
