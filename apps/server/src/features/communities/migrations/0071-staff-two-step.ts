import { migration } from '#platform';

export default migration('0071-staff-two-step', (schema) =>
  schema.addColumn('communities', 'staffNeedTwoStep', 'boolean', false),
);
