import { migration } from '../database/migrate';

export default migration('0001-platform', async (schema) => {
  await schema.globalTable('serverValues', { name: 'text', value: 'text' }, { key: ['name'] });
  await schema.globalTable('throttles', { key: 'text', hits: 'integer', endsAt: 'text' }, { key: ['key'] });
  await schema.globalTable(
    'idempotencyKeys',
    { userId: 'text', key: 'text', fingerprint: 'text', result: 'json', keptUntil: 'text?' },
    { key: ['userId', 'key'] },
  );
  await schema.index('idempotencyKeys', 'byAge', ['keptUntil']);
  await schema.globalTable('jobs', {
    id: 'text',
    name: 'text',
    lane: 'text',
    forCommunity: 'text?',
    payload: 'json',
    runAt: 'text?',
    attempts: 'integer',
    lastError: 'text?',
  });
  await schema.index('jobs', 'due', ['lane', 'runAt']);
});
