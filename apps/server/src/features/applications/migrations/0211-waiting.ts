import { migration } from '#platform';

export default migration('0211-waiting', (schema) =>
  schema.index('applications', 'byWaitingFor', ['waitingFor', 'membershipId', 'reachedFaculty']),
);
