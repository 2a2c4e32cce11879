import { migration } from '#platform';

export default migration('0163-course-credits', (schema) =>
  schema.addColumn('courses', 'credits', 'json', '[]'),
);
