import { later, recurringJob } from '#platform';
import { SIGN_IN_IDLE_DAYS } from './tokens';

export const tidyAccounts = recurringJob(
  'forget expired codes and sign-ins',
  { everyMinutes: 24 * 60 },
  (ctx) =>
    ctx.transaction(async ({ db, now }) => {
      await db.deleteFrom('codes').where('expiresAt', '<=', now).execute();
      await db
        .deleteFrom('signIns')
        .where('refreshedAt', '<=', later(now, { days: -SIGN_IN_IDLE_DAYS }))
        .execute();
    }),
);
