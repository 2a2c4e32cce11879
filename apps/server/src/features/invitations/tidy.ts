import { later, recurringJob } from '#platform';

/** Until then the office is told that it has expired. */
const DAYS_PAST_EXPIRY = 90;

export const tidyInvitations = recurringJob(
  'forget expired invitations',
  { everyMinutes: 24 * 60 },
  async (ctx) => {
    await ctx.transaction(({ dbAcrossCommunities, now }) =>
      dbAcrossCommunities
        .deleteFrom('invitations')
        .where('expiresAt', '<', later(now, { days: -DAYS_PAST_EXPIRY }))
        .execute(),
    );
  },
);
