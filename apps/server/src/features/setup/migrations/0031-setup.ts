import { migration } from '#platform';

export default migration('0031-setup', (schema) =>
  schema.communityTable('setupSteps', { step: 'text' }, { key: ['step'] }),
);
