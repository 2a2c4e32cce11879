import { z } from 'zod';
import { ExportFormat } from './exports';
import { Selection } from './members';
import { operations } from './operation';
import { Role } from './roles';
import { Created, Instant, Email } from './schemas';

export const Invitation = z.object({
  url: z.string().nullable().describe('Null once it has expired.'),
  expiresAt: Instant,
  mail: z.enum(['not set up', 'no address', 'queued', 'sent', 'failed']),
});
export type Invitation = z.infer<typeof Invitation>;

export const invitations = operations('invitations', {
  claim: {
    method: 'GET',
    path: '/c/:slug/members/:id/account',
    summary: 'The account that has claimed a record, or else its invitation',
    output: z.object({
      account: z.object({ name: z.string(), email: z.string() }).nullable(),
      invitation: Invitation.nullable(),
      can: z.object({ invite: z.boolean(), detach: z.boolean() }),
    }),
  },
  detach: {
    method: 'DELETE',
    path: '/c/:slug/members/:id/account',
    summary: 'Take a record away from the account that claimed it',
  },
  invite: {
    method: 'POST',
    path: '/c/:slug/members/:id/invitation',
    summary: 'Invite someone to claim their record; any earlier link stops working',
  },
  inviteMany: {
    method: 'POST',
    path: '/c/:slug/roll/invite',
    summary:
      'Start a run that mails an invitation to those who have an address, and no account or open invitation',
    input: z.object({ selection: Selection }),
    output: Created,
  },
  exportLinks: {
    method: 'POST',
    path: '/c/:slug/invitation-links',
    summary: 'Invitation links for a mail merge. Whoever has none that works gets one, and nothing is mailed',
    input: z.object({ selection: Selection, format: ExportFormat.default('csv') }),
    transfer: 'download',
  },
  findRecord: {
    method: 'POST',
    path: '/c/:slug/already-a-member',
    summary:
      'Attach the record on my confirmed address, or else mail an invitation for each record on an address',
    input: z.object({ email: Email }),
    output: z.object({ outcome: z.enum(['attached', 'mailed', 'no_mail']) }),
  },
  withdraw: {
    method: 'DELETE',
    path: '/c/:slug/members/:id/invitation',
    summary: 'Withdraw an invitation',
  },
  open: {
    method: 'GET',
    path: '/c/:slug/invitations/:token',
    summary: 'Whom an invitation is for, and whether I can accept it',
    output: z.object({
      name: z.string(),
      maskedEmail: z.string().nullable().describe('Such as `a•••@e•••.org`, since a link can be passed on.'),
      role: Role,
      obstacle: z.string().nullable().describe('Why this account cannot accept it.'),
    }),
  },
  accept: {
    method: 'POST',
    path: '/c/:slug/invitations/:token/accept',
    summary: 'Accept an invitation with my account',
  },
});
