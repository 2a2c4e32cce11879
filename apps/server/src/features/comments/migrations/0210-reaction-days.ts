import { migration } from '#platform';

export default migration('0210-reaction-days', (schema) =>
  schema.addColumn('reactions', 'givenOn', 'text', ''),
);
