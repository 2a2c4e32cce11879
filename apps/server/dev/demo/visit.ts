import { startSignIn } from '#features/accounts';
import type { Context, Member, Tx } from '#platform';
import { createContext } from '../../src/platform/create-context';
import type { Runtime } from '../../src/platform/runtime';

/** Makes the function that gives the community as a user met it, some days ago. */
export const visitsTo = (ctx: Context, runtime: Runtime) => async (userId: string, daysAgo: number) => {
  const caller = await ctx.transaction(async (tx) => {
    const { signInId } = await startSignIn(tx, userId);
    const loaded = await runtime.loadActor(tx, signInId, tx.community.slug);
    await tx.db.deleteFrom('signIns').where('id', '=', signInId).execute();
    return loaded;
  });
  const clock = () => Math.round(runtime.clock() - daysAgo * 86_400_000);
  return createContext(
    { ...runtime, clock },
    caller?.actor ?? ctx.actor,
    caller?.community ?? null,
  ) as Context<Member>;
};

/** The same transaction on an earlier day. Years of history cost one commit this way. */
export function backOn<T extends Tx>(tx: T, today: string, actor = tx.actor) {
  const then = { today, now: today < tx.today ? `${today}T12:00:00.000Z` : tx.now, actor };
  return new Proxy(tx, { get: (_, key): unknown => Reflect.get(Object.hasOwn(then, key) ? then : tx, key) });
}
