import { rowLimit, throttle, type Context, type Tx } from '#platform';
import { attachHere } from './attach-account';
import { invite } from './invite';

const RECORDS_ON_ONE_ADDRESS = 10;

const askings = throttle('find my record', { tries: 3, minutes: 24 * 60 });

export const countAsking = (ctx: Context, { email }: { email: string }) =>
  askings.spend(ctx, `${ctx.community.id} ${email}`);

/** "Already a member?" The answer is the same whether or not the address is on the roll. */
export async function findRecord(tx: Tx, { email }: { email: string }) {
  const { user } = tx.actor;
  if (user?.emailProven && user.email === email && (await attachHere(tx, user.id, email)))
    return { outcome: 'attached' as const };
  if (!(await tx.mail.isSetUp(tx))) return { outcome: 'no_mail' as const };

  const people = await tx.db
    .selectFrom('memberships')
    .selectAll()
    .where('email', '=', email)
    .where('departure', 'is distinct from', 'died')
    .limit(rowLimit(RECORDS_ON_ONE_ADDRESS))
    .forNoKeyUpdate()
    .execute();
  const unclaimed = people.filter(({ userId, role }) => !userId && role === 'member');
  await invite(tx, unclaimed);
  return { outcome: 'mailed' as const };
}
