import { z } from 'zod';
import { exportOf } from './exports';
import { Document } from './files';
import { Selection, Standing } from './members';
import { operations } from './operation';
import { Created, Id, Instant, PageInput, pageOf, prose, Search } from './schemas';

export const VerificationStatus = z.enum(['pending', 'submitted', 'verified', 'failed', 'withdrawn']);
export type VerificationStatus = z.infer<typeof VerificationStatus>;

/** Each member has one. Earlier rounds are in their activity log. */
const Verification = z.object({
  status: VerificationStatus,
  at: Instant.describe('When it came to this status.'),
  note: z.string().describe("The office's words to the member: with the request, or why it failed."),
  verifiedAt: Instant.nullable().describe('When they last passed.'),
});

export const OwnVerification = z.object({
  verification: Verification.nullable(),
  verifyDue: z.boolean().describe('Whether the next move is mine.'),
  instructions: z.string(),
  draft: Document.nullable().describe('Uploaded, and not yet submitted.'),
});
export type OwnVerification = z.infer<typeof OwnVerification>;

export const VerificationEntry = Verification.pick({ status: true, at: true }).extend({
  id: Id.describe("The member's."),
  member: Standing,
});
export type VerificationEntry = z.infer<typeof VerificationEntry>;

export const VerificationReview = z.object({
  verification: Verification.nullable(),
  document: Document.nullable().describe('The last one submitted.'),
  can: z.object({ ask: z.boolean(), withdraw: z.boolean(), decide: z.boolean() }),
});
export type VerificationReview = z.infer<typeof VerificationReview>;

export const VerificationFilter = z.object({
  status: VerificationStatus.default('submitted'),
  q: Search.optional(),
});

const Months = z.coerce.number<number>('Enter a number of months.').int().min(1).max(120);

export const VerificationPolicy = z.object({
  instructions: prose(1000).describe('What counts as proof.'),
  everyMonths: Months.nullable(),
});
export type VerificationPolicy = z.infer<typeof VerificationPolicy>;

const Request = z.object({ note: prose(1000).default('') });
const Decision = z.object({ documentId: Id.describe('The document that was looked at.') });

export const VERIFICATIONS_TOPIC = 'verifications';

export const verification = operations('verification', {
  mine: {
    method: 'GET',
    path: '/c/:slug/verification',
    summary: 'Whether I am asked to verify my membership, and how far I am',
    output: OwnVerification,
  },
  attach: {
    method: 'PUT',
    path: '/c/:slug/verification/proof',
    summary: 'Upload my proof, in place of one not yet submitted',
    transfer: 'upload',
  },
  detach: {
    method: 'DELETE',
    path: '/c/:slug/verification/proof',
    summary: 'Remove a proof not yet submitted',
  },
  submit: {
    method: 'POST',
    path: '/c/:slug/verification/submit',
    summary: 'Confirm my details, and send my proof for review',
    input: z.object({ confirmed: z.boolean().refine(Boolean, 'Tick this to submit.') }),
  },

  list: {
    method: 'GET',
    path: '/c/:slug/verifications',
    summary: 'The review queue, longest waiting first; or those in another status, latest first',
    input: PageInput.extend(VerificationFilter.shape),
    output: pageOf(VerificationEntry),
  },
  export: exportOf('/c/:slug/verifications', VerificationFilter.shape),
  get: {
    method: 'GET',
    path: '/c/:slug/members/:id/verification',
    summary: "A member's verification and proof",
    output: VerificationReview,
  },
  ask: {
    method: 'POST',
    path: '/c/:slug/members/:id/verification',
    summary: 'Ask a member to verify their membership',
    input: Request,
  },
  withdraw: { method: 'DELETE', path: '/c/:slug/members/:id/verification', summary: 'Withdraw that request' },
  pass: {
    method: 'POST',
    path: '/c/:slug/members/:id/verification/pass',
    summary: 'Mark a submission as verified',
    input: Decision,
  },
  fail: {
    method: 'POST',
    path: '/c/:slug/members/:id/verification/fail',
    summary: 'Mark a submission as failed, so that the member must submit again',
    input: Decision.extend({ note: prose(1000).min(1) }),
  },
  askMany: {
    method: 'POST',
    path: '/c/:slug/roll/ask-verification',
    summary: 'Start a run that asks those on the roll who have no open request',
    input: Request.extend({ selection: Selection }),
    output: Created,
  },
  withdrawMany: {
    method: 'POST',
    path: '/c/:slug/roll/withdraw-verification',
    summary: 'Start a run that withdraws the requests that wait for their member',
    input: z.object({ selection: Selection }),
    output: Created,
  },

  policy: {
    method: 'GET',
    path: '/c/:slug/verifications/policy',
    summary: 'What counts as proof, and how often everyone is asked',
    output: VerificationPolicy,
  },
  previewPolicy: {
    method: 'GET',
    path: '/c/:slug/verifications/policy/preview',
    summary: 'How many an interval would ask at once',
    input: z.object({ everyMonths: Months }),
    output: z.object({ count: z.number() }),
  },
  setPolicy: {
    method: 'PUT',
    path: '/c/:slug/verifications/policy',
    summary: 'Change the policy',
    input: VerificationPolicy,
  },
});
