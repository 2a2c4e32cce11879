import { z } from 'zod';
import { Confirmation } from './accounts';
import { Document } from './files';
import { operations } from './operation';
import { Email } from './schemas';

const Retention = z.object({
  years: z.int().min(0).max(50).describe("How long the office keeps a deleted account's name on its record."),
});

export const privacy = operations('privacy', {
  data: {
    method: 'GET',
    path: '/me/data',
    summary: 'Everything that my account and my communities hold about me',
    output: z.looseObject({}),
  },
  prepareArchive: {
    method: 'POST',
    path: '/me/data/archive',
    summary: 'A short-lived address for that data and my files, as a ZIP archive',
    output: Document.pick({ url: true, name: true, mime: true }),
  },
  archive: {
    method: 'GET',
    path: '/me/data/archive',
    summary: 'That archive',
    transfer: 'download',
    takesPass: 'brief',
  },
  deletionPreview: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What deleting my account would leave behind, and what stands in its way',
    output: z.object({
      email: z.string(),
      communities: z.array(
        z.object({ slug: z.string(), name: z.string(), keptYears: z.number(), isLastOwner: z.boolean() }),
      ),
    }),
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete my account, and my personal data in every community',
    input: Confirmation.extend({ email: Email.describe('My own address, typed to confirm.') }),
  },
  leave: {
    method: 'POST',
    path: '/c/:slug/leave',
    summary: 'Leave a community, which ends my term and my duties today',
  },
  retention: {
    method: 'GET',
    path: '/c/:slug/retention',
    summary: 'How long records outlive a deleted account',
    output: Retention,
  },
  setRetention: {
    method: 'PUT',
    path: '/c/:slug/retention',
    summary: 'Change that, for accounts deleted from now on',
    input: Retention,
  },
});
