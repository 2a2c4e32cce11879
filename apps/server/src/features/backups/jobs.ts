import { DateTime } from 'luxon';
import {
  conflict,
  job,
  later,
  readServerValue,
  recurringJob,
  refuseOnHold,
  rowLimit,
  writeServerValue,
  type Context,
  type Reader,
  type Tx,
} from '#platform';
import { placesIn } from './installation';
import { HOURS_BETWEEN_NIGHTS, takeCopies } from './take';

export const NEXT_BACKUP = 'next backup';

export const firstCommunity = ({ db }: Reader) =>
  db
    .selectFrom('communities')
    .select(['id', 'createdAt', 'timeZone'])
    .orderBy('id')
    .limit(rowLimit(1))
    .executeTakeFirst();

export const takeBackup = job('take a backup', { bulk: true, global: true }, takeApart);

async function takeApart(ctx: Context, { reason }: { reason: 'nightly' | 'asked' }): Promise<void> {
  const words = reason === 'nightly' ? ['backup', '--nightly'] : ['backup'];
  try {
    await (ctx.adapters.runOwnCommand?.(words, ctx.stopping) ?? takeCopies(ctx, reason));
  } catch (error) {
    if (!ctx.stopping.aborted) throw error;
    return ctx.transaction((tx) => takeBackup.enqueue(tx, { reason }));
  }
  await ctx.transaction(({ db }) =>
    db
      .deleteFrom('jobs')
      .where((eb) => eb.and({ lane: 'bulk', name: takeBackup.name }))
      .where('runAt', 'is', null)
      .execute(),
  );
}

/** The backups that are under way, waiting for another try, or given up. The newest first. */
export const backupJobs = ({ db }: Reader) =>
  db
    .selectFrom('jobs')
    .select(['id', 'lastError'])
    .where((eb) => eb.and({ lane: 'bulk', name: takeBackup.name }))
    .orderBy('id', 'desc')
    .execute();

export async function askForBackup(tx: Tx) {
  await refuseOnHold(tx, 'Backups are');
  if (placesIn(tx.settings).length === 0)
    throw conflict('Backups are turned off by the setting BACKUP_KEEP.');
  const earlier = await backupJobs(tx);
  if (earlier.some(({ lastError }) => !lastError)) return;
  for (const { id } of earlier) await tx.db.deleteFrom('jobs').where('id', '=', id).execute();
  await takeBackup.enqueue(tx, { reason: 'asked' });
}

/** The first time that the clock strikes this hour, leaving some hours from now. */
export function nextNight(now: string, hour: number, zone: string) {
  const earliest = DateTime.fromISO(later(now, { hours: HOURS_BETWEEN_NIGHTS }), { zone });
  const on = (day: DateTime) => day.set({ hour, minute: 0, second: 0, millisecond: 0 }).toJSDate();
  return (on(earliest) < earliest.toJSDate() ? on(earliest.plus({ days: 1 })) : on(earliest)).toISOString();
}

/** A new server waits for its first night. One that was off at the hour catches up. */
export const watchForNight = recurringJob('start the nightly backup', { everyMinutes: 10 }, (ctx) =>
  ctx.transaction(async (tx) => {
    const community = await firstCommunity(tx);
    if (!community || placesIn(tx.settings).length === 0) return;
    const dueAt = await readServerValue(tx, NEXT_BACKUP);
    // A time further off was set by a clock that was wrong.
    if (dueAt && tx.now < dueAt && dueAt < later(tx.now, { days: 2 })) return;
    await writeServerValue(tx, NEXT_BACKUP, nextNight(tx.now, tx.settings.BACKUP_HOUR, community.timeZone));
    if (dueAt) await takeBackup.enqueue(tx, { reason: 'nightly' });
  }),
);
