import { operator, setup } from '@rollbook/contract/setup';
import { PASSWORD } from '#test';
import { EVERYONE } from '../personas';
import { afterwards } from '../tidy';

const community = () => ({ name: 'New', slug: crypto.randomUUID(), timeZone: 'UTC', currency: 'USD' });

/** Moves the mail server from the settings to where the operator can change it. */
async function handOverMail({ server, operator: caller }) {
  const fields = { host: '127.0.0.1', port: server.smtp.port, sender: 'office@example.org' };
  const { settings } = server.runtime;
  if (settings.SMTP_URL) afterwards(() => void (settings.SMTP_URL = server.smtp.url));
  settings.SMTP_URL = undefined;
  await caller.call(operator.setMail, fields);
  return fields;
}

export const cases = [
  { operation: setup.status, allowed: EVERYONE },
  { operation: setup.choices, allowed: EVERYONE },
  {
    operation: setup.complete,
    // Even the right link is dead once there is an owner.
    allowed: [],
    input: ({ server }) => ({
      token: server.runtime.keys.sign('set-up link', ''),
      owner: { name: 'Late', email: 'late@example.org', password: PASSWORD },
      ...community(),
    }),
  },
  { operation: setup.progress, allowed: ['owner'] },
  { operation: setup.tickOff, allowed: ['owner'], input: () => ({ steps: ['team'] }) },
  ...[
    { operation: operator.server },
    { operation: operator.setMail, input: handOverMail },
    { operation: operator.removeMail, input: handOverMail },
    { operation: operator.testMail, input: () => ({ to: 'test@example.org' }) },
    { operation: operator.communities },
    { operation: operator.addCommunity, input: community },
  ].map((entry) => ({ ...entry, allowed: ['operator'] })),
];
