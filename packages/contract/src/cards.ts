import { z } from 'zod';
import { Standing } from './members';
import { operations } from './operation';
import { Id, Instant, line, pageOf, PageInput } from './schemas';

export const CARD_REFRESH_MS = 60_000;
/** The most that any QR code holds, so that whatever a camera reads gets an answer. */
export const MAX_QR_LENGTH = 7089;

export const IdCard = Standing.extend({
  code: z.string().describe('What the QR code holds. It scans green for five minutes.'),
  issuedAt: Instant,
  organization: z
    .object({ contactPerson: z.string(), website: z.string() })
    .nullable()
    .describe("Where it is there, `name` is the organization's and `photo` is its logo."),
});
export type IdCard = z.infer<typeof IdCard>;

export const Finding = z.enum([
  'active',
  'old_code',
  'expired',
  'suspended',
  'applicant',
  'guest',
  'unknown_code',
  'unknown_number',
  'unknown_in_chapter',
]);
export type Finding = z.infer<typeof Finding>;

export const Scan = z.object({
  id: Id,
  result: z.enum(['green', 'amber', 'red']),
  finding: Finding,
  message: z.string(),
  method: z.enum(['code', 'number']),
  member: Standing.nullable().describe('As they stand now. Null where nobody was recognised.'),
  scannedBy: z.string(),
  at: Instant,
});
export type Scan = z.infer<typeof Scan>;

export const cards = operations('cards', {
  get: {
    method: 'GET',
    path: '/c/:slug/card',
    summary: 'My ID card, with a freshly signed code',
    output: IdCard,
  },
  setPhoto: {
    method: 'PUT',
    path: '/c/:slug/card/photo',
    summary: 'Replace my photo',
    transfer: 'upload',
  },
  removePhoto: {
    method: 'DELETE',
    path: '/c/:slug/card/photo',
    summary: 'Remove my photo',
  },
  scan: {
    method: 'POST',
    path: '/c/:slug/scans',
    summary: "Check a card's code or a membership number, and log the answer",
    input: z
      .object({ code: z.string().max(MAX_QR_LENGTH).optional(), number: line(64).optional() })
      .refine(({ code, number }) => code !== undefined || number !== undefined, {
        path: ['number'],
        error: 'Enter a membership number.',
      })
      .refine(({ code, number }) => code === undefined || number === undefined, {
        path: ['number'],
        error: 'Send a code or a number, not both.',
      }),
    output: Scan,
  },
  scans: {
    method: 'GET',
    path: '/c/:slug/scans',
    summary: 'The log of scans, newest first',
    input: PageInput,
    output: pageOf(Scan),
  },
});
