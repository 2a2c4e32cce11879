import { inEachCommunity } from '#features/communities';
import { job, later, recurringJob } from '#platform';
import { findCheckout, reconcile } from './reconcile';

const MINUTES_AFTER_NO_ANSWER = 10;

export const followCheckout = job(
  'ask the gateway about a checkout',
  { needs: 'gateway' },
  async (ctx, { id }: { id: string }) => {
    const checkout = await findCheckout(ctx, 'id', id);
    if (!checkout) return;
    // Polling asks again for as long as it takes, which a job's own retries would not.
    await reconcile(ctx, checkout).catch((error: unknown) =>
      ctx.log.warn({ reason: String(error) }, 'A checkout could not be followed up'),
    );
  },
);

export const pollCheckouts = recurringJob('poll checkouts', { everyMinutes: 1 }, (ctx) =>
  ctx.transaction(async (tx) => {
    const due = await tx.dbAcrossCommunities
      .updateTable('checkouts')
      .set({ checkAt: later(tx.now, { minutes: MINUTES_AFTER_NO_ANSWER }) })
      .where('checkAt', '<=', tx.now)
      .returning(['id', 'communityId'])
      .execute();
    await inEachCommunity(tx, due, (within, { id }) => followCheckout.enqueue(within, { id }));
  }),
);
