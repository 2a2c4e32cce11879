import { sql } from 'kysely';
import type { Tx } from '../context';

/** Drops the jobs, waiting or failed, that were given one of these values, such as a deleted account's address. */
export async function forgetJobsHolding({ db }: Tx, values: (string | null)[]) {
  const payload = sql<string>`cast(payload as text)`;
  const spelled = values.filter(Boolean).map((value) => JSON.stringify(value));
  await db
    .deleteFrom('jobs')
    .where((eb) =>
      eb.or(spelled.map((value) => eb(sql<string>`replace(${payload}, ${value}, '')`, '!=', payload))),
    )
    .execute();
}
