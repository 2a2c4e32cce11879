import { z } from 'zod';
import { NewPassword, PersonName, TokenDelivery, Tokens } from './accounts';
import { Community, CommunitySettings, DEFAULT_BRAND_COLOR, Slug } from './communities';
import { operations } from './operation';
import { Email, line, Named, optionalLine, pageOf, PageInput } from './schemas';

export const FIRST_CATEGORY = 'Member';

export const NewCommunity = CommunitySettings.pick({ name: true, timeZone: true, currency: true }).extend({
  slug: Slug,
  brandColor: CommunitySettings.shape.brandColor.default(DEFAULT_BRAND_COLOR),
  category: line(120).default(FIRST_CATEGORY).describe('The first category of membership.'),
});
export type NewCommunity = z.infer<typeof NewCommunity>;

export const NewOwner = z.object({ name: PersonName, email: Email, password: NewPassword });
export type NewOwner = z.infer<typeof NewOwner>;

export const Reach = z
  .enum(['this computer', 'http', 'https'])
  .describe('Where the links made from PUBLIC_URL work.');
export type Reach = z.infer<typeof Reach>;

export const SetupStep = z.enum([
  'import',
  'dues',
  'payment',
  'application',
  'share',
  'admit',
  'scan',
  'team',
  'mail',
]);
export type SetupStep = z.infer<typeof SetupStep>;

const SetupLink = z.object({ token: z.string().max(200).default('') });

export const setup = operations('setup', {
  status: {
    method: 'GET',
    path: '/setup',
    summary: 'Whether this server still needs its first owner, and whether a set-up link is the right one',
    input: SetupLink,
    output: z.object({ state: z.enum(['ready', 'needs link', 'done']), reach: Reach }),
  },
  choices: {
    method: 'GET',
    path: '/setup/choices',
    summary: 'The time zones and currencies that a community can have',
    output: z.object({ timeZones: z.array(z.string()), currencies: z.array(Named) }),
  },
  complete: {
    method: 'POST',
    path: '/setup',
    summary: 'Make the first community and its owner, who is signed in as the operator',
    input: NewCommunity.extend({ ...TokenDelivery.shape, ...SetupLink.shape, owner: NewOwner }),
    output: Tokens,
  },
  progress: {
    method: 'GET',
    path: '/c/:slug/setup',
    summary: "A community's join link, and what is left to set up",
    output: z.object({
      joinUrl: z.string(),
      reach: Reach,
      steps: z.array(z.object({ step: SetupStep, done: z.boolean() })),
    }),
  },
  tickOff: {
    method: 'POST',
    path: '/c/:slug/setup/done',
    summary: 'Count steps of the set-up as done',
    input: z.object({ steps: z.array(SetupStep).min(1).max(20) }),
  },
});

export const operator = operations('operator', {
  server: {
    method: 'GET',
    path: '/server',
    summary: "This server's address and its mail server, without the password",
    output: z.object({
      publicUrl: z.string(),
      reach: Reach,
      mail: z.object({ host: z.string(), port: z.number(), user: z.string(), sender: z.string() }).nullable(),
      can: z.object({ changeMail: z.boolean().describe('False while SMTP_URL is set.') }),
    }),
  },
  setMail: {
    method: 'PUT',
    path: '/server/mail',
    summary: 'Enter the mail server',
    input: z.object({
      host: line(253).toLowerCase().pipe(z.hostname('Enter a name such as smtp.example.org.')),
      port: z.int('Enter a number such as 587.').min(1).max(65535),
      user: optionalLine().default(''),
      password: z.string().max(500).default('').describe('Empty keeps the one saved for this host and user.'),
      sender: Email,
    }),
  },
  removeMail: { method: 'DELETE', path: '/server/mail', summary: 'Forget the mail server' },
  testMail: {
    method: 'POST',
    path: '/server/mail/test',
    summary: 'Send a message now, and say why if the mail server does not take it',
    input: z.object({ to: Email }),
  },
  communities: {
    method: 'GET',
    path: '/server/communities',
    summary: 'Every community on this server, listed or not',
    input: PageInput,
    output: pageOf(Community),
  },
  addCommunity: {
    method: 'POST',
    path: '/server/communities',
    summary: 'Add a community, with me as its owner',
    input: NewCommunity,
    output: z.object({ slug: z.string() }),
  },
});
