import { migration } from '#platform';

export default migration('0232-arriving-files', async (schema) => {
  await schema.globalTable(
    'arrivingFiles',
    { storagePath: 'text', begunAt: 'text' },
    { key: ['storagePath'], readByKey: true },
  );
});
