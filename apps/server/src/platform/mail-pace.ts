import { later } from './clock';
import type { Tx } from './context';
import { claimServerValue, writeServerValue } from './server-values';

const NEXT_TURN = 'next turn for bulk mail';
const TURNS_A_MINUTE = 6;

/** Shares `perMinute` among all servers and announcements. Says how many may be mailed now, and when to ask again. */
export async function takeMailTurn(tx: Tx, perMinute: number, most: number) {
  await claimServerValue(tx, NEXT_TURN, '');
  const { value: due } = await tx.db
    .selectFrom('serverValues')
    .select('value')
    .where('name', '=', NEXT_TURN)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (due > tx.now) return { allowed: 0, nextAt: due };

  const allowed = Math.min(most, Math.max(1, Math.floor(perMinute / TURNS_A_MINUTE)));
  const nextAt = later(tx.now, { seconds: Math.ceil(60_000 / Math.floor(perMinute / allowed)) / 1000 });
  await writeServerValue(tx, NEXT_TURN, nextAt);
  return { allowed, nextAt };
}
