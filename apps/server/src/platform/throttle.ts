import { later } from './clock';
import type { Context, Reader, Tx } from './context';
import { recurringJob } from './jobs/job';
import { Refusal } from './refusal';

/** Limits how often something is tried for one subject, such as an address. Counted in the database, for all servers. */
export function throttle(name: string, { tries, minutes }: { tries: number; minutes: number }) {
  const keyOf = (ctx: Reader, subject: string) => ctx.keys.sign('throttle', `${name}:${subject}`);
  return {
    /** Commits by itself, so the try counts even when the request then fails. */
    async spend(ctx: Context, subject: string) {
      const key = keyOf(ctx, subject);
      const { hits, endsAt } = await ctx.transaction(async ({ db, now }) => {
        await db.deleteFrom('throttles').where('key', '=', key).where('endsAt', '<=', now).execute();
        return db
          .insertInto('throttles')
          .values({ key, hits: 1, endsAt: later(now, { minutes }) })
          .onConflict((existing) =>
            existing.column('key').doUpdateSet((eb) => ({ hits: eb('throttles.hits', '+', 1) })),
          )
          .returning(['hits', 'endsAt'])
          .executeTakeFirstOrThrow();
      });
      if (hits <= tries) return;
      const wait = Math.ceil((Date.parse(endsAt) - Date.parse(ctx.now)) / 60_000);
      throw new Refusal('throttled', `Too many tries. Try again in ${inWords(wait)}.`);
    },

    async clear(tx: Tx, subject: string) {
      await tx.db.deleteFrom('throttles').where('key', '=', keyOf(tx, subject)).execute();
    },
  };
}

function inWords(minutes: number) {
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes === 1 ? 'a minute' : `${minutes} minutes`;
}

export const forgetOldThrottles = recurringJob('forget old throttles', { everyMinutes: 60 }, async (ctx) => {
  await ctx.transaction(({ db, now }) => db.deleteFrom('throttles').where('endsAt', '<=', now).execute());
});
