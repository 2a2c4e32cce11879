import { startSignIn } from '#features/accounts';
import type { Context, Member } from '#platform';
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
