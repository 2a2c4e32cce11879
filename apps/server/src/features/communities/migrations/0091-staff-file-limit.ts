import { migration } from '#platform';

export default migration('0091-staff-file-limit', (schema) =>
  schema.addColumn('communities', 'staffFileMegabytes', 'integer', 10),
);
