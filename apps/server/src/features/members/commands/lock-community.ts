import type { Tx } from '#platform';

/** For a rule that spans many rows: others who ask for this lock wait until the transaction ends. */
export const lockCommunity = ({ db, community }: Tx) =>
  db.selectFrom('communities').select('id').where('id', '=', community.id).forNoKeyUpdate().execute();
