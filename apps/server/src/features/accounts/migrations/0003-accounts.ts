import { migration } from '#platform';

export default migration('0003-accounts', async (schema) => {
  await schema.globalTable(
    'users',
    {
      id: 'text',
      email: 'text',
      emailProven: 'boolean',
      name: 'text',
      passwordHash: 'text?',
      isOperator: 'boolean',
      createdAt: 'text',
    },
    { readByKey: true },
  );
  await schema.index('users', 'byEmail', ['email'], { unique: true });

  await schema.globalTable(
    'signIns',
    {
      id: 'text',
      userId: 'text',
      serial: 'integer',
      previousSerial: 'integer?',
      refreshedAt: 'text',
      userAgent: 'text',
      createdAt: 'text',
    },
    { belongsTo: { userId: 'users' }, readByKey: true },
  );
  await schema.index('signIns', 'byUser', ['userId']);

  await schema.globalTable(
    'codes',
    { userId: 'text', purpose: 'text', hash: 'text', tries: 'integer', expiresAt: 'text' },
    { key: ['userId', 'purpose'], belongsTo: { userId: 'users' } },
  );
});
