import type { DoorFinding } from '@rollbook/contract/door';

interface Meaning {
  light: 'green' | 'amber' | 'red';
  text: string;
  advice?: string;
  /** The label of the button that lets them in all the same. */
  admit?: string;
}

export const FINDINGS: Record<DoorFinding, Meaning> = {
  checked_in: { light: 'green', text: 'Checked in' },
  already_in: { light: 'amber', text: 'Already in' },
  unpaid: {
    light: 'amber',
    text: 'Unpaid',
    advice: 'If you let them in, their bill stays due.',
    admit: 'Let in unpaid',
  },
  old_code: {
    light: 'amber',
    text: 'Old code',
    advice: 'They are registered, but this card is offline or a screenshot. Check that it is theirs.',
    admit: 'Let in',
  },
  waitlisted: { light: 'red', text: 'On the waitlist', admit: 'Admit as a walk-in' },
  not_registered: { light: 'red', text: 'Not registered', admit: 'Admit as a walk-in' },
  suspended: { light: 'red', text: 'Suspended', advice: 'Refer them to the office.' },
  other_event: {
    light: 'red',
    text: 'Another event’s ticket',
    advice: 'Scan their card, or search by name.',
  },
  unknown_code: {
    light: 'red',
    text: 'Unknown code',
    advice: 'This is no card or ticket of ours. Search by name.',
  },
};
