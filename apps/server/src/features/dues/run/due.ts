import { addToDay } from '@rollbook/contract/calendar';
import { MAX_GRACE_MONTHS, type CategoryPlan } from '@rollbook/contract/dues';
import { unindexed, type Reader } from '#platform';
import { BILLED_DAYS_AHEAD } from '../calendar';

// Who is due for each step on a day. The run and its rehearsal both read these.

const membersEnding = ({ db }: Reader, graceReaches: string, last: string) =>
  db
    .selectFrom('memberships')
    .where('expiresOn', '>=', addToDay(graceReaches, { months: -MAX_GRACE_MONTHS, days: -3 }))
    .where('expiresOn', '<=', last)
    .where(unindexed('stage'), '=', 'admitted')
    .where('departure', 'is', null);

export function selectUnbilled(ctx: Reader, plans: CategoryPlan[], on: string) {
  const priced = plans.filter(({ price }) => price !== null).map(({ categoryId }) => categoryId);
  return membersEnding(ctx, on, addToDay(on, { days: BILLED_DAYS_AHEAD }))
    .where((eb) => (priced.length > 0 ? eb(unindexed('categoryId'), 'in', priced) : eb.lit(false)))
    .where((eb) => eb(unindexed('expiresOn'), '>=', on).or('graceEndsOn', '>=', on))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('billedTerms')
            .select('follows')
            .whereRef('membershipId', '=', 'memberships.id')
            .whereRef('follows', '=', 'memberships.expiresOn'),
        ),
      ),
    );
}

export const selectUnreminded = ({ db }: Reader, on: string) =>
  db.selectFrom('billedTerms').where('remindOn', '<=', on).where(unindexed('cancelOn'), '>', on);

/** Those whose first day out of grace lies between today and that day. */
export function selectLapsing(ctx: Reader, on: string) {
  const from = addToDay(on < ctx.today ? on : ctx.today, { days: -1 });
  return membersEnding(ctx, from, on).where('graceEndsOn', '>=', from).where('graceEndsOn', '<', on);
}
