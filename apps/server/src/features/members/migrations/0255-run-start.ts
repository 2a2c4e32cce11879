import { migration } from '#platform';

export default migration('0255-run-start', (schema) => schema.addColumn('bulkRuns', 'startedAt', 'text?'));
