import { sql } from 'kysely';
import { migration } from '#platform';

export default migration('0201-invited', async (schema) => {
  await schema.addColumn('memberships', 'invited', 'boolean', false);
  await schema.run(
    sql`update memberships set invited = true where id in (select membership_id from invitations)`,
  );
});
