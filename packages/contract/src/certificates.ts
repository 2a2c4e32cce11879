import { z } from 'zod';
import { NamedAwards } from './credits';
import { exportOf } from './exports';
import { Document } from './files';
import { operations } from './operation';
import { CalendarDate, Id, line, PageInput, pageOf, Search } from './schemas';

export const Certificate = z.object({
  id: Id,
  code: z.string(),
  source: z.enum(['course', 'event']),
  name: z.string(),
  title: z.string(),
  issuedOn: CalendarDate,
  credits: NamedAwards,
  revokedOn: CalendarDate.nullable(),
});
export type Certificate = z.infer<typeof Certificate>;

export const CertificateFilter = z.object({
  q: Search.optional().describe('A name or a code.'),
});

export const certificates = operations('certificates', {
  mine: {
    method: 'GET',
    path: '/c/:slug/certificates/mine',
    summary: 'My certificates, or the one for a course or an event',
    input: PageInput.extend({ sourceId: Id.optional() }),
    output: pageOf(Certificate),
  },
  list: {
    method: 'GET',
    path: '/c/:slug/certificates',
    summary: 'All certificates, newest first',
    input: PageInput.extend(CertificateFilter.shape),
    output: pageOf(Certificate),
  },
  export: exportOf('/c/:slug/certificates', CertificateFilter.shape),
  get: {
    method: 'GET',
    path: '/c/:slug/certificates/:id',
    summary: 'A certificate, with the address of its PDF unless it is revoked',
    output: Certificate.extend({
      file: Document.omit({ sizeBytes: true }).nullable(),
      checkUrl: z.string().describe('The public page that says whether it is genuine.'),
      reason: z.string(),
      can: z.object({ revoke: z.boolean() }),
    }),
  },
  pdf: {
    method: 'GET',
    path: '/c/:slug/certificates/:id/pdf',
    summary: 'A certificate as a PDF, by signed address',
    input: z.object({ expires: z.string().max(40), signature: z.string().max(40) }),
    transfer: 'download',
  },
  revoke: {
    method: 'POST',
    path: '/c/:slug/certificates/:id/revocation',
    summary: 'Revoke a certificate for good, and take back its credits',
    input: z.object({ reason: line(300) }),
  },
});
