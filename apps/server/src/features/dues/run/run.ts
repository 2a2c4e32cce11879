import { inEachCommunity } from '#features/communities';
import { cancelBill, isBeingPaid, lockBooks, sendReminders } from '#features/payments';
import { everyPage, job, later, readPage, recurringJob, type Context, type Reader, type Tx } from '#platform';
import { nextReminder } from '../calendar';
import { billRenewals } from '../commands/renew';
import { plansOf } from '../plans';
import { RENEWER } from '../renewal';
import { selectUnbilled, selectUnreminded } from './due';

/** Small enough that a batch holds the database for a moment. Cancelling costs far more a bill than the other steps. */
const AT_ONCE = { usual: 100, cancelled: 20 };
/** Mail is spread out, so that other jobs do not wait behind all of it. */
const SECONDS_OF_MAIL_A_BATCH = 10;

export async function getRun({ db, today }: Reader) {
  return {
    isOn: false,
    finishedAt: null,
    ...(await db.selectFrom('renewalRun').selectAll().executeTakeFirst()),
    today,
  };
}

/** How many the run would have billed by now, were it on. */
export async function countAwaitingRun(ctx: Reader) {
  if ((await getRun(ctx)).isOn) return [];
  return selectUnbilled(ctx, await plansOf(ctx), ctx.today)
    .select(ctx.db.fn.countAll<number>().as('count'))
    .execute();
}

export async function switchRun(tx: Tx, { isOn }: { isOn: boolean }) {
  await tx.db
    .insertInto('renewalRun')
    .values({ isOn })
    .onConflict((existing) => existing.column('communityId').doUpdateSet({ isOn }))
    .execute();
  if (isOn) await runRenewals.enqueue(tx, {});
}

/** Each batch is judged again under the lock, so two runs at once do nothing twice. Switching off stops it. */
async function inBatches(
  ctx: Context,
  pageAfter: Parameters<typeof everyPage<{ id: string }>>[0],
  work: (tx: Tx, ids: string[], mailAt: string) => Promise<unknown>,
) {
  let batches = 0;
  for await (const rows of everyPage(pageAfter)) {
    const ids = rows.map(({ id }) => id);
    const mailAt = later(ctx.now, { seconds: SECONDS_OF_MAIL_A_BATCH * batches++ });
    if (ids.length === 0 || !(await getRun(ctx)).isOn) return;
    await ctx.transaction(async (tx) => {
      await lockBooks(tx);
      await work(tx, ids, mailAt);
    });
  }
}

async function bill(ctx: Context) {
  const plans = await plansOf(ctx);
  const due = selectUnbilled(ctx, plans, ctx.today).select('id');
  await inBatches(
    ctx,
    (after) => readPage(due, { limit: AT_ONCE.usual, after }, { order: ['expiresOn', 'id'] }),
    async (tx, ids, mailAt) => {
      const people = await selectUnbilled(tx, plans, tx.today)
        .select(RENEWER)
        .where('id', 'in', ids)
        .execute();
      await billRenewals(tx, people, mailAt);
    },
  );
}

async function remind(ctx: Context) {
  const due = selectUnreminded(ctx, ctx.today).select('billId as id');
  await inBatches(
    ctx,
    (after) => readPage(due, { limit: AT_ONCE.usual, after }, { order: ['remindOn', 'billId'] }),
    async (tx, ids, mailAt) => {
      const terms = await selectUnreminded(tx, tx.today)
        .select(['billId', 'follows'])
        .where('billId', 'in', ids)
        .execute();
      await sendReminders(
        tx,
        terms.map(({ billId }) => billId),
        mailAt,
      );
      for (const lastDay of new Set(terms.map(({ follows }) => follows))) {
        const alike = terms.filter(({ follows }) => follows === lastDay).map(({ billId }) => billId);
        const remindOn = nextReminder(lastDay, tx.today);
        await tx.db.updateTable('billedTerms').set({ remindOn }).where('billId', 'in', alike).execute();
      }
    },
  );
}

/** Bills whose time is up, and those for a term that no longer follows on because staff corrected the one before. */
const selectStale = ({ db, today }: Reader) =>
  db
    .selectFrom('billedTerms')
    .innerJoin('memberships', 'memberships.id', 'billedTerms.membershipId')
    .select(['billId', 'follows', 'expiresOn'])
    .where('cancelOn', '>', '')
    .where((eb) => eb('cancelOn', '<=', today).or('follows', '!=', eb.ref('expiresOn')));

async function cancelStale(ctx: Context) {
  const pageAfter = (after: string | undefined) =>
    readPage(selectStale(ctx), { limit: AT_ONCE.cancelled, after }, { order: ['cancelOn', 'billId'] });
  for await (const rows of everyPage(pageAfter)) {
    if (rows.length === 0) return;
    await ctx.transaction(async (tx) => {
      await lockBooks(tx);
      const stale = await selectStale(tx)
        .where(
          'billId',
          'in',
          rows.map(({ billId }) => billId),
        )
        .execute();
      for (const { billId, follows, expiresOn } of stale)
        if (!(await isBeingPaid(tx, billId)))
          await cancelBill(
            tx,
            billId,
            follows === expiresOn ? 'Not paid in time' : 'The term before it was changed',
          );
    });
  }
}

export const runRenewals = job('run renewals', {}, async (ctx) => {
  // Members raise bills themselves too, so this step does not wait for the switch.
  await cancelStale(ctx);
  if (!(await getRun(ctx)).isOn) return;
  await bill(ctx);
  await remind(ctx);
  await ctx.transaction(({ db, now }) => db.updateTable('renewalRun').set({ finishedAt: now }).execute());
});

export const startRenewalRuns = recurringJob('start renewal runs', { everyMinutes: 60 }, (ctx) =>
  ctx.transaction(async (tx) => {
    const withPlans = await tx.dbAcrossCommunities
      .selectFrom('plans')
      .select('communityId')
      .distinct()
      .execute();
    await inEachCommunity(tx, withPlans, (within) => runRenewals.enqueue(within, {}));
  }),
);
