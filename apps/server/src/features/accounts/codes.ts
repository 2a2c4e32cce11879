import { randomInt } from 'node:crypto';
import {
  conflict,
  invalid,
  job,
  later,
  letter,
  refuseOnHold,
  throttle,
  type Context,
  type Tx,
} from '#platform';
import { findUserByEmail } from './queries';
import type { CodePurpose } from './tables';

const GOOD_FOR_MINUTES = 10;
const MAX_TRIES = 5;
const HASH_PURPOSE = 'e-mailed code';

const WHAT_FOR: Record<CodePurpose, string> = {
  prove: 'confirm your e-mail address',
  reset: 'reset your password',
  move: 'make this the address of your account',
  link: 'link single sign-on to your account',
};

/** The account's address, and where the code goes if not there. */
interface Addressed {
  email: string;
  sentTo?: string;
}

const requestsInAnHour = throttle('codes in an hour', { tries: 6, minutes: 60 });
const requestsInADay = throttle('codes in a day', { tries: 15, minutes: 24 * 60 });
const wrongCode = () =>
  invalid({ code: 'This code is wrong or has expired. Check it, or ask for a new one.' });

/** The `prepare` step of asking for a code. `subject` is the address or the account that it counts against. */
export async function checkCanSendCode(ctx: Context, subject: string) {
  if (!(await ctx.mail.isSetUp(ctx)))
    throw conflict('E-mail is not set up on this server, so no code can be sent.');
  await refuseOnHold(ctx, 'E-mail is');
  await requestsInAnHour.spend(ctx, subject);
  await requestsInADay.spend(ctx, subject);
}

/** The code is made here and not in the request: it is then never stored in the clear, and unknown addresses look alike. */
export const sendCode = job(
  'send code',
  { urgent: true, global: true },
  async (ctx, { email, sentTo = email, purpose }: Addressed & { purpose: CodePurpose }) => {
    const [user, channel] = await Promise.all([findUserByEmail(ctx, email), ctx.mail.channel(ctx)]);
    if (!user || !channel) return;

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = {
      hash: ctx.keys.sign(HASH_PURPOSE, `${sentTo}:${code}`),
      tries: 0,
      expiresAt: later(ctx.now, { minutes: GOOD_FOR_MINUTES }),
    };
    await ctx.transaction(({ db }) =>
      db
        .insertInto('codes')
        .values({ userId: user.id, purpose, ...fresh })
        .onConflict((earlier) => earlier.columns(['userId', 'purpose']).doUpdateSet(fresh))
        .execute(),
    );
    await channel.send(
      letter({
        to: sentTo,
        subject: `${code} is your Rollbook code`,
        paragraphs: [
          `Enter ${code} to ${WHAT_FOR[purpose]}. It works once, for ${GOOD_FOR_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ],
      }),
    );
  },
);

export interface CheckedCode {
  userId: string;
  purpose: CodePurpose;
  hash: string;
}

/** A `prepare` step: the try is counted in a transaction of its own, which the refusal does not undo. */
export async function checkCode(
  ctx: Context,
  purpose: CodePurpose,
  { email, sentTo = email, code }: Addressed & { code: string },
): Promise<CheckedCode> {
  const stored = await ctx.transaction(({ db, now }) =>
    db
      .updateTable('codes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
      .where('purpose', '=', purpose)
      .where('tries', '<', MAX_TRIES)
      .where('expiresAt', '>', now)
      .returning(['userId', 'purpose', 'hash'])
      .executeTakeFirst(),
  );
  if (!stored || !ctx.keys.verify(HASH_PURPOSE, `${sentTo}:${code.replace(/\s/, '')}`, stored.hash))
    throw wrongCode();
  return stored;
}

export async function spendCode({ db }: Tx, code: CheckedCode) {
  const { numDeletedRows } = await db
    .deleteFrom('codes')
    .where((eb) => eb.and(code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw wrongCode();
}
