import { z } from 'zod';
import { operations } from './operation';
import { Email, Id, line, Named } from './schemas';

export const MIN_PASSWORD_LENGTH = 8;
export const NewPassword = z.string().min(MIN_PASSWORD_LENGTH).max(200);
export const PersonName = line(120);
export const EmailedCode = z
  .string()
  .trim()
  .regex(/^\d{3}\s?\d{3}$/, 'Enter the six digits from the e-mail.');

export const TwoStepCode = z
  .string()
  .trim()
  .max(40)
  .describe('Six digits from the authenticator app, or a recovery code.');
export const Ticket = z.string().max(4000);

/** "Confirm it is you": whichever of the two the account has. */
export const Confirmation = z.object({
  password: z.string().max(200).optional(),
  twoStepCode: TwoStepCode.optional(),
});
export type Confirmation = z.infer<typeof Confirmation>;

export const User = z.object({
  id: Id,
  name: z.string(),
  email: z.string(),
  emailProven: z.boolean(),
  isOperator: z.boolean(),
});
export type User = z.infer<typeof User>;

export const TokenDelivery = z.object({
  cookie: z.boolean().default(false).describe('For browsers: keep the refresh token in an HttpOnly cookie.'),
});

export const Tokens = z.object({
  userId: Id,
  accessToken: z.string(),
  expiresIn: z.number().describe('Seconds until the access token ends.'),
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof Tokens>;

const HeldToken = TokenDelivery.extend({ refreshToken: z.string().max(200).optional() });

export const accounts = operations('accounts', {
  options: {
    method: 'GET',
    path: '/auth/options',
    summary: 'What this server offers to someone signing in',
    output: z.object({ canSendMail: z.boolean(), providers: z.array(Named) }),
  },
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in to it',
    input: TokenDelivery.extend({ name: PersonName, email: Email, password: NewPassword }),
    output: Tokens,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with an e-mail address and a password; the error `second_step` asks for a code too',
    input: TokenDelivery.extend({
      email: Email,
      password: z.string().min(1).max(200),
      twoStepCode: TwoStepCode.optional(),
    }),
    output: Tokens,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    input: HeldToken,
    output: Tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the sign-in that the access token or the refresh token belongs to',
    input: HeldToken,
  },
  requestProof: {
    method: 'POST',
    path: '/me/email/code',
    summary: 'Send a code that proves my e-mail address',
  },
  prove: {
    method: 'POST',
    path: '/me/email/proof',
    summary: 'Prove my e-mail address with that code',
    input: z.object({ code: EmailedCode }),
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset/code',
    summary: 'Send a code that resets a password; answers alike for unknown addresses',
    input: z.object({ email: Email }),
  },
  reset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with that code, ending every sign-in',
    input: z.object({ email: Email, code: EmailedCode, password: NewPassword }),
  },
});
