import { migration } from '#platform';

export default migration('0215-walk-ins', (schema) =>
  schema.addColumn('registrations', 'isWalkIn', 'boolean', false),
);
