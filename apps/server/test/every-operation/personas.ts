import { Duty } from '@rollbook/contract/roles';

/** One member of staff for each duty but `owner`, named after it, with no term. */
export const DUTY_HOLDERS = Duty.options.filter((duty) => duty !== 'owner');

/** `officer` holds every duty in a chapter that no persona is in. `retired` was an owner until yesterday. */
export const STAFF = ['owner', ...DUTY_HOLDERS, 'officer'];
export const TAKING_PART = ['member', 'colleague', 'inGrace', 'faculty', ...STAFF];
export const ON_RECORD = [
  ...TAKING_PART,
  'retired',
  'applicant',
  'guest',
  'expired',
  'suspended',
  'suspendedOwner',
];

/** `outsider` owns another community. `operator` runs the server and belongs to none. */
export const SIGNED_IN = [...ON_RECORD, 'newcomer', 'outsider', 'operator'];
export const EVERYONE = [...SIGNED_IN, 'visitor'];
