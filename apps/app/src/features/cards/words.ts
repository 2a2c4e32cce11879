import type { Finding } from '@rollbook/contract/cards';

export const TONES = { green: 'good', amber: 'warn', red: 'bad' } as const;

/** The stamp in the log, and what the person at the door should do. */
export const FINDINGS: Record<Finding, { stamp: string; advice?: string }> = {
  active: { stamp: 'Valid' },
  old_code: {
    stamp: 'Old code',
    advice: 'The membership is active, but this card is offline or a screenshot.',
  },
  expired: { stamp: 'Expired', advice: 'Ask them to renew.' },
  suspended: { stamp: 'Suspended', advice: 'Refer them to the office.' },
  applicant: { stamp: 'Applicant', advice: 'Their application has not been approved.' },
  guest: { stamp: 'Guest', advice: 'They are on record, but not on the roll.' },
  unknown_code: {
    stamp: 'Unknown',
    advice: "This code is forged, another community's, or no card at all. Ask for their membership number.",
  },
  unknown_number: { stamp: 'Unknown', advice: 'Nobody has this number. Check what you typed.' },
  unknown_in_chapter: {
    stamp: 'Unknown',
    advice: 'Check what you typed. For a member of another chapter, scan their card.',
  },
};
