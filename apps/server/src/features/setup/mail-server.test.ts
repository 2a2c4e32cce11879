import { accounts } from '@rollbook/contract/accounts';
import { operator } from '@rollbook/contract/setup';
import { afterAll, expect, test } from 'vitest';
import { readServerValue } from '#platform';
import { testServer } from '#test';
import { startSmtp } from '../../../dev/stand-ins/smtp';

const password = 'p@ss: 100%/#é?';
const smtp = await startSmtp({ password });
afterAll(() => smtp.close());
const [server, governed] = await Promise.all([testServer({ mail: false }), testServer()]);
const admin = await server.user({ isOperator: true });
const shown = { host: '127.0.0.1', port: smtp.port, user: 'office@example.org', sender: 'roll@example.org' };
const to = 'me@example.org';

test('a mail server is saved encrypted, tested, changed without its password, and forgotten', async () => {
  await admin.call(operator.setMail, { ...shown, password });
  expect((await admin.call(operator.server)).mail).toEqual(shown);
  expect(await readServerValue(server.runtime.context(), 'mail server')).not.toContain('smtp:');

  await admin.call(operator.setMail, { ...shown, sender: 'new@example.org' });
  await admin.call(operator.testMail, { to });
  expect(smtp.received).toMatchObject([{ to, from: expect.stringContaining('new@example.org') }]);

  await admin.call(operator.removeMail);
  expect((await admin.call(accounts.options)).canSendMail).toBe(false);
  expect((await admin.refusal(operator.testMail, { to })).message).toContain('not set up');
});

test('the saved password does not follow to another host', async () => {
  await admin.call(operator.setMail, { ...shown, password });
  expect((await admin.refusal(operator.setMail, { ...shown, host: 'localhost' })).fields).toHaveProperty(
    'password',
  );
});

test.each(['smtp://localhost', 'localhost:587', 'me@localhost'])('%s is not a host', async (host) => {
  expect((await admin.refusal(operator.setMail, { ...shown, password, host })).fields).toHaveProperty('host');
});

test.each([
  ['refused the user or the password', { password: 'wrong' }],
  ['wants a user and a password', { user: '' }],
  ['refused the sender or the recipient', { password }],
])('a test can say that the mail server %s', async (words, fields) => {
  smtp.refusals.set('gone@example.org', 550);
  await admin.call(operator.setMail, { ...shown, ...fields });
  expect((await admin.refusal(operator.testMail, { to: 'gone@example.org' })).message).toContain(words);
});

test('a test can say that the mail server is down', async () => {
  const stopped = await startSmtp();
  await admin.call(operator.setMail, { ...shown, password, port: stopped.port });
  await stopped.close();
  expect((await admin.refusal(operator.testMail, { to })).message).toContain('No mail server answered');
});

test('while SMTP_URL is set, the mail server can be tested but not changed', async () => {
  const other = await governed.user({ isOperator: true });
  expect(await other.call(operator.server)).toMatchObject({
    mail: { port: governed.smtp.port },
    can: { changeMail: false },
  });
  for (const operation of [operator.setMail, operator.removeMail])
    expect((await other.refusal(operation, shown)).message).toContain('SMTP_URL');
  await other.call(operator.testMail, { to });
  expect(await governed.mailTo(to)).toHaveLength(1);
});
