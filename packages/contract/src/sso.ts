import { z } from 'zod';
import {
  Confirmation,
  EmailedCode,
  NewPassword,
  Ticket,
  TokenDelivery,
  Tokens,
  TwoStepCode,
} from './accounts';
import { operations } from './operation';

/** The screen to which the browser comes back. */
export const RETURN_PATH = '/sso';
export const ReturnTo = z.enum(['web', 'app']);

const Departure = z.object({
  returnTo: ReturnTo,
  scheme: z.string().max(100).optional().describe("A phone app's scheme, to be checked against APP_SCHEME."),
});
export type Departure = z.infer<typeof Departure>;

const Trip = z.object({
  url: z.string().describe("The provider's page, to open in a browser."),
  verifier: Ticket.describe('The PKCE verifier, sealed. Keep it on the device, and out of any link.'),
});
export type Trip = z.infer<typeof Trip>;

/** What the provider puts in the link back. It is worth nothing without the verifier. */
export const ProviderAnswer = z.object({
  state: z.string().max(200),
  code: z.string().max(4000).optional(),
  iss: z.string().max(500).optional(),
  error: z.string().max(200).optional(),
});
export type ProviderAnswer = z.infer<typeof ProviderAnswer>;

export const Hurdle = z.object({
  ticket: Ticket,
  email: z.string(),
  needs: z.enum(['second step', 'code', 'code and password']),
});
export type Hurdle = z.infer<typeof Hurdle>;

export const sso = operations('sso', {
  start: {
    method: 'POST',
    path: '/auth/sso/:provider/start',
    summary: 'Begin signing in through a provider',
    input: Departure,
    output: Trip,
  },
  startLink: {
    method: 'POST',
    path: '/me/sso/:provider/start',
    summary: 'Begin linking a provider to my account',
    input: Departure.extend(Confirmation.shape),
    output: Trip,
  },
  callback: {
    method: 'GET',
    path: '/auth/sso/:provider/callback',
    summary: "The redirect address to register with a provider; it passes the provider's answer to the app",
    input: ProviderAnswer,
    transfer: 'download',
  },
  finish: {
    method: 'POST',
    path: '/auth/sso/finish',
    summary: 'Trade that answer and the verifier for tokens, or for a hurdle. A link gives neither.',
    input: TokenDelivery.extend({ verifier: Ticket, answer: ProviderAnswer }),
    output: z.object({ tokens: Tokens.optional(), hurdle: Hurdle.optional() }),
  },
  resendCode: {
    method: 'POST',
    path: '/auth/sso/code',
    summary: "Send a hurdle's e-mailed code again",
    input: z.object({ ticket: Ticket }),
  },
  clearHurdle: {
    method: 'POST',
    path: '/auth/sso/hurdle',
    summary: 'Give what the hurdle needs, and sign in',
    input: TokenDelivery.extend({
      ticket: Ticket,
      code: EmailedCode.optional(),
      newPassword: NewPassword.optional(),
      twoStepCode: TwoStepCode.optional(),
    }),
    output: Tokens,
  },
  unlink: {
    method: 'DELETE',
    path: '/me/identities/:id',
    summary: 'Stop a provider from signing in to my account',
  },
});
