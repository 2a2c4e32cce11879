import { z } from 'zod';
import { Confirmation, EmailedCode, NewPassword, Ticket, TwoStepCode } from './accounts';
import { operations } from './operation';
import { Email, Id, Instant, pageOf, PageInput } from './schemas';

export const Security = z.object({
  hasPassword: z.boolean(),
  twoStep: z.object({ recoveryCodesLeft: z.number() }).nullable(),
  mustSignInAgain: z
    .boolean()
    .describe('With no password and no second step, only a fresh sign-in confirms who is asking.'),
  identities: z.array(
    z.object({ id: Id, provider: z.string(), name: z.string(), email: z.string().nullable() }),
  ),
  can: z.object({ beginTwoStep: z.boolean() }),
});
export type Security = z.infer<typeof Security>;

const RecoveryCodes = z.object({ codes: z.array(z.string()) });

export const security = operations('security', {
  get: {
    method: 'GET',
    path: '/me/security',
    summary: 'The ways in which I sign in',
    output: Security,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Set my password, ending my other sign-ins',
    input: Confirmation.extend({ newPassword: NewPassword }),
  },
  changeAddress: {
    method: 'POST',
    path: '/me/email/change',
    summary: 'Send a code to my new e-mail address or, with no mail server, change to it at once',
    input: Confirmation.extend({ email: Email }),
    output: z.object({ needsCode: z.boolean() }),
  },
  proveNewAddress: {
    method: 'PUT',
    path: '/me/email',
    summary: 'Change my e-mail address with that code',
    input: z.object({ email: Email, code: EmailedCode }),
  },

  signIns: {
    method: 'GET',
    path: '/me/sign-ins',
    summary: 'Where I am signed in, last used first',
    input: PageInput,
    output: pageOf(
      z.object({
        id: Id,
        device: z.string(),
        isHandheld: z.boolean(),
        isCurrent: z.boolean(),
        since: Instant,
        lastUsedAt: Instant,
      }),
    ),
  },
  endSignIn: { method: 'DELETE', path: '/me/sign-ins/:id', summary: 'End one of my sign-ins' },
  endOtherSignIns: { method: 'DELETE', path: '/me/sign-ins', summary: 'End all my sign-ins but this one' },

  beginTwoStep: {
    method: 'POST',
    path: '/me/two-step/key',
    summary: 'Make a key for an authenticator app; nothing changes yet',
    input: Confirmation,
    output: z.object({ ticket: Ticket, secret: z.string(), uri: z.string() }),
  },
  turnOnTwoStep: {
    method: 'PUT',
    path: '/me/two-step',
    summary: 'Turn on two-step sign-in with a code from that key, in place of any earlier key',
    input: z.object({ ticket: Ticket, code: TwoStepCode.min(1) }),
    output: RecoveryCodes,
  },
  renewRecoveryCodes: {
    method: 'POST',
    path: '/me/two-step/recovery-codes',
    summary: 'Replace my recovery codes',
    input: Confirmation,
    output: RecoveryCodes,
  },
  turnOffTwoStep: {
    method: 'POST',
    path: '/me/two-step/off',
    summary: 'Turn off two-step sign-in',
    input: Confirmation,
  },
});
