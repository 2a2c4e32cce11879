import { invalid, Refusal, throttle, type Context, type Tx } from '#platform';
import { tellHolder } from '../notices';
import type { UserRow } from '../tables';
import { bare, openKey, stepOf } from './authenticator';
import { spendRecoveryCode } from './recovery-codes';

const ASK = 'Enter the code from your authenticator app.';

const tries = throttle('second step', { tries: 10, minutes: 15 });
// Six digits would fall to patient guessing. A recovery code would not, and so still works on such a day.
const appTriesInADay = throttle('authenticator codes in a day', { tries: 30, minutes: 24 * 60 });

/** A `prepare` step that uses up a code, where the account has two-step sign-in. */
export async function passSecondStep(ctx: Context, user: UserRow, typed: string | undefined) {
  const { id, authenticatorKey } = user;
  if (!authenticatorKey) return;
  if (!typed) throw new Refusal('second_step', ASK, { twoStepCode: ASK });

  const isFromApp = /^\d{6}$/.test(bare(typed));
  await tries.spend(ctx, id);
  if (isFromApp) await appTriesInADay.spend(ctx, id);
  await ctx.transaction(async (tx) => {
    if (isFromApp) await spendStep(tx, id, stepOf(openKey(tx, authenticatorKey), typed, tx.now));
    else if (await spendRecoveryCode(tx, id, typed))
      await tellHolder(tx, user, 'One of your recovery codes was used, and will not work again.');
    else throw wrongCode();
    await forgetTries(tx, id);
  });
}

export async function forgetTries(tx: Tx, userId: string) {
  await tries.clear(tx, userId);
  await appTriesInADay.clear(tx, userId);
}

async function spendStep({ db }: Tx, userId: string, step: number | null) {
  if (step === null) throw wrongCode();
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ authenticatorStep: step })
    .where('id', '=', userId)
    .where('authenticatorStep', '<', step)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n)
    throw invalid({ twoStepCode: 'This code has been used. Wait for the app to show the next one.' });
}

const wrongCode = () => invalid({ twoStepCode: 'This code is wrong, or no longer works.' });
