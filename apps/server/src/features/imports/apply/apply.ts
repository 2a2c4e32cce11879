import { found, prepared, type Member, type Tx } from '#platform';
import { NOBODY, obstacleTo, planFor } from '../plan/plan';
import { readKnown } from '../records';
import { surroundingsOf } from '../surroundings';
import type { ImportRow, StagedRow } from '../tables';
import { writePeople, type Before } from './write-people';

/** What applying and undoing need of a staged row. */
export const STEP = ['round', 'position', 'outcome', 'membershipId', 'person', 'before'] as const;
export type Step = Pick<StagedRow, (typeof STEP)[number]>;

const keepBefore = prepared((db, { before, ...key }: { round: string; position: number; before: Before }) =>
  db
    .updateTable('importRows')
    .set({ before })
    .where('round', '=', key.round)
    .where('position', '=', key.position),
);

export async function lockPeople({ db }: Tx, rows: Step[]) {
  const ids = rows.flatMap(({ membershipId }) => membershipId ?? []);
  if (ids.length > 0)
    await db
      .selectFrom('memberships')
      .select('id')
      .where('id', 'in', ids)
      .orderBy('id')
      .forUpdate()
      .execute();
  return ids;
}

/** Each plan is made again from the record as it is now, so whatever has happened since the rehearsal is kept. */
export async function applyRows(tx: Tx<Member>, { settings, round }: ImportRow, rows: Step[]) {
  const around = await surroundingsOf(tx, tx.actor);
  const matchedIds = await lockPeople(
    tx,
    rows.filter(({ outcome }) => outcome === 'updated'),
  );
  const records = new Map((await readKnown(tx, around, matchedIds)).map((known) => [known.id, known]));
  const works = rows.flatMap(({ outcome, membershipId, person }) => {
    const known = outcome === 'created' ? NOBODY : records.get(membershipId ?? '');
    const plan = person && known && planFor(person, known, settings, around);
    return known && plan && !plan.isIdle && !obstacleTo(plan, known, around)
      ? { id: found(membershipId), known, plan }
      : [];
  });
  if (works.length === 0) return;

  const befores = await writePeople(tx, around, works);
  for (const { membershipId, position } of rows) {
    const before = befores.get(membershipId ?? '');
    if (before) await keepBefore(tx, { round, position, before });
  }
}
