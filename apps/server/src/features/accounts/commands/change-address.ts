import type { Input } from '@rollbook/contract/operation';
import type { security } from '@rollbook/contract/security';
import { invalid, type Context, type Reader, type SignedIn, type Tx } from '#platform';
import { checkCanSendCode, sendCode, spendCode, type CheckedCode } from '../codes';
import { confirmHolder } from '../confirm';
import { addressChanged } from '../facts';
import { tellHolder } from '../notices';
import { findUserByEmail } from '../queries';
import { endOtherSignIns } from './end-sign-ins';
import { lockOwnAccount } from './lock-account';
import { markProven } from './prove-address';

export async function checkNewAddress(ctx: Context<SignedIn>, input: Input<typeof security.changeAddress>) {
  await checkIsFree(ctx, input.email);
  await confirmHolder(ctx, input);
  const needsCode = await ctx.mail.isSetUp(ctx);
  // Counted for the account too, so that it cannot write to one stranger after another.
  if (needsCode) for (const subject of [ctx.actor.user.id, input.email]) await checkCanSendCode(ctx, subject);
  return { needsCode };
}

export async function changeAddress(
  tx: Tx<SignedIn>,
  { email }: { email: string },
  { needsCode }: { needsCode: boolean },
) {
  if (needsCode) await sendCode.enqueue(tx, { email: tx.actor.user.email, purpose: 'move', sentTo: email });
  else await moveTo(tx, email);
  return { needsCode };
}

export async function proveNewAddress(tx: Tx<SignedIn>, { email }: { email: string }, code: CheckedCode) {
  await spendCode(tx, code);
  await moveTo(tx, email);
  await markProven(tx, code.userId);
}

async function moveTo(tx: Tx<SignedIn>, email: string) {
  const user = await lockOwnAccount(tx);
  await checkIsFree(tx, email);
  await tx.db.updateTable('users').set({ email, emailProven: false }).where('id', '=', user.id).execute();
  await tx.db.deleteFrom('codes').where('userId', '=', user.id).execute();
  await endOtherSignIns(tx);
  await addressChanged.publish(tx, { userId: user.id, from: user.email, to: email });
  await tellHolder(tx, user, `You now sign in as ${email}, and no longer with this address.`);
}

async function checkIsFree(ctx: Reader<SignedIn>, email: string) {
  if (email === ctx.actor.user.email) throw invalid({ email: 'This is your address already.' });
  if (await findUserByEmail(ctx, email)) throw invalid({ email: 'Another account has this address.' });
}
