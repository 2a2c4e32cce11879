import { prepared, type Tx } from '#platform';
import type { Counted } from './tables';

const NOTHING = { commentCount: 0, like: 0, love: 0, insight: 0, celebrate: 0, support: 0 };
export const COUNTED = Object.keys(NOTHING) as Counted[];

const add = prepared((db, row: { targetId: string } & Record<Counted, number>) =>
  db
    .insertInto('tallies')
    .values(row)
    .onConflict((existing) =>
      existing
        .columns(['communityId', 'targetId'])
        .doUpdateSet((eb) =>
          Object.fromEntries(
            COUNTED.map((name) => [name, eb(`tallies.${name}`, '+', eb.ref(`excluded.${name}`))]),
          ),
        ),
    ),
);

export const addToTally = (tx: Tx, targetId: string, changes: Partial<Record<Counted, number>>) =>
  add(tx, { targetId, ...NOTHING, ...changes });
