import { endEverySignIn } from '#features/accounts';
import { mailTicketsAgain } from '#features/events';
import { expireInvitations } from '#features/invitations';
import { replaceSecret, type Context } from '#platform';
import { reseal } from './reseal';

/** These only recognise what is stored, or let someone stop a mailing. Every other signature ends. */
const KEPT = ['recovery code hash', 'idempotency', 'installation', 'unsubscribe'];

/** No server may be running. Without a `secret`, one is made in the data folder. */
export const rotateSecret = (ctx: Context, secret?: string) =>
  replaceSecret(ctx, {
    secret,
    keeps: KEPT,
    async carryOver(tx, next) {
      await reseal(tx, next);
      await endEverySignIn(tx.db);
      for (const community of await tx.db.selectFrom('communities').selectAll().execute()) {
        await expireInvitations(tx.within(community));
        await mailTicketsAgain(tx.within(community));
      }
    },
  });
