import type { Actor, Community } from '../actor';
import { notFound, unauthenticated } from '../refusal';
import type { Runtime } from '../runtime';
import { accessTokenReader } from './access-tokens';

export type Identify = (
  token: string | undefined,
  slug: string | undefined,
) => Promise<{ actor: Actor; community: Community | null }>;

/** Makes the function that finds who is calling, and in which community. */
export function identifier(runtime: Runtime): Identify {
  const signInOf = accessTokenReader(runtime);
  return async (token, slug) => {
    const ctx = runtime.context();
    const caller = token
      ? await runtime.loadActor(ctx, signInOf(token), slug)
      : {
          actor: ctx.actor,
          community: slug === undefined ? null : await runtime.loadCommunity(ctx, 'slug', slug),
        };
    if (!caller) throw unauthenticated();
    if (slug !== undefined && !caller.community) throw notFound('There is no community at this address.');
    return caller;
  };
}
