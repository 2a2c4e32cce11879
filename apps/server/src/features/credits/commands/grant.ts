import type { Awards, CreditSource } from '@rollbook/contract/credits';
import { memberTopics } from '@rollbook/contract/members';
import { insertAll, prepared, type Db, type Tx } from '#platform';
import { readKinds } from '../kinds';
import { markStandings } from '../standings';

interface Origin {
  source: CreditSource;
  sourceId: string;
  title: string;
}

const deletingGiven = (db: Db, { ids, sourceId }: { ids: string[]; sourceId: string }) =>
  db.deleteFrom('credits').where('membershipId', 'in', ids).where('sourceId', '=', sourceId);
const deleteGiven = prepared(deletingGiven);

/** Sets what one course, event or claim has given these people, so doing it twice grants nothing twice. */
export async function grantCredits(
  tx: Tx,
  { source, sourceId, title }: Origin,
  grants: { membershipId: string; awards: Awards; earnedOn: string }[],
) {
  if (grants.length === 0) return;
  const [ids, kinds] = [grants.map(({ membershipId }) => membershipId), await readKinds(tx)];
  const rows = grants.flatMap(({ membershipId, awards, earnedOn }) =>
    awards
      .filter(({ kindId }) => kinds.some(({ id }) => id === kindId))
      .map(({ kindId, hours }) => ({
        membershipId,
        source,
        sourceId,
        title,
        kindId,
        quarters: hours * 4,
        earnedOn,
      })),
  );
  await deleteGiven(tx, { ids, sourceId });
  await insertAll(tx.db, 'credits', rows);
  await afterChange(tx, ids);
}

export async function takeBackCredits(tx: Tx, sourceId: string, membershipIds: string[]) {
  if (membershipIds.length === 0) return;
  const given = await deletingGiven(tx.db, { ids: membershipIds, sourceId })
    .returning('membershipId')
    .execute();
  const holders = new Set(given.map(({ membershipId }) => membershipId));
  if (holders.size > 0) await afterChange(tx, [...holders]);
}

async function afterChange(tx: Tx, ids: string[]) {
  await markStandings(tx, ids);
  for (const id of ids) tx.hint(memberTopics.member(id));
}
