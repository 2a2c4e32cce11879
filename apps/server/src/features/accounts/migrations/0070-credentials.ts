import { migration } from '#platform';

export default migration('0070-credentials', async (schema) => {
  await schema.addColumn('users', 'authenticatorKey', 'text?');
  await schema.addColumn('users', 'authenticatorStep', 'integer?');
  await schema.globalTable(
    'recoveryCodes',
    { userId: 'text', hash: 'text' },
    { key: ['userId', 'hash'], belongsTo: { userId: 'users' } },
  );

  await schema.globalTable(
    'identities',
    { id: 'text', userId: 'text', issuer: 'text', subject: 'text', provider: 'text', email: 'text?' },
    { belongsTo: { userId: 'users' } },
  );
  await schema.index('identities', 'bySubject', ['issuer', 'subject'], { unique: true });
  await schema.index('identities', 'byUser', ['userId']);
});
