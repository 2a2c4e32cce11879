import { randomBytes } from 'node:crypto';
import { PersonName } from '@rollbook/contract/accounts';
import { appLink } from '@rollbook/contract/links';
import type { Input } from '@rollbook/contract/operation';
import { toRequest } from '@rollbook/contract/request';
import { Email } from '@rollbook/contract/schemas';
import { RETURN_PATH, ReturnTo, sso, type Trip } from '@rollbook/contract/sso';
import {
  conflict,
  forbidden,
  Refusal,
  type AuthorizationRequest,
  type Context,
  type RequestContext,
} from '#platform';
import { ticketFor } from '../tickets';
import { getProvider } from './providers';

// The way to a provider and back. The server remembers nothing of it: the app that began it holds the verifier.

const STATE = 'single sign-on state';

/** Who the provider says has arrived. Only `issuer` and `subject` identify anyone. */
export interface Arrival {
  provider: string;
  issuer: string;
  subject: string;
  email: string | null;
  name: string | null;
}

const verifiers = ticketFor<{ provider: string; request: AuthorizationRequest; linkingSignInId?: string }>(
  'single sign-on verifier',
);

const unguessable = () => randomBytes(32).toString('base64url');

export async function startTrip(
  ctx: Context,
  input: Input<typeof sso.start>,
  linkingSignInId?: string,
): Promise<Trip> {
  const provider = getProvider(ctx, input);
  if (input.scheme && input.scheme !== ctx.settings.APP_SCHEME)
    throw conflict(`${provider.name} leads back to another app. Use your association's own, or a browser.`);
  const nonce = unguessable();
  const request = {
    redirectUri: ctx.settings.PUBLIC_URL + toRequest(sso.callback, { provider: provider.id }, {}).path,
    state: `${nonce}.${ctx.keys.sign(STATE, `${provider.id}:${input.returnTo}:${nonce}`)}`,
    nonce,
    codeVerifier: unguessable(),
  };
  const { authorizationUrl } = await ctx.adapters.openId();
  // Someone who is signed in here is linking or confirming, and is asked who they are even if the provider knows.
  const url = await authorizationUrl(provider, request, { afresh: ctx.actor.user !== null }).catch(
    explain(ctx, new Refusal('unavailable', `${provider.name} cannot be reached. Try again later.`)),
  );
  return { url, verifier: verifiers.issue(ctx, { provider: provider.id, request, linkingSignInId }) };
}

/** The state is bound to its provider, so that one provider's code is never shown to another. */
export function passAnswerToApp(ctx: RequestContext, { provider, ...answer }: Input<typeof sso.callback>) {
  const [nonce = '', signature = ''] = answer.state.split('.');
  const returnTo = ReturnTo.options.find((to) =>
    ctx.keys.verify(STATE, `${provider}:${to}:${nonce}`, signature),
  );
  const link = returnTo === 'app' ? appLink(RETURN_PATH, ctx.settings.APP_SCHEME) : RETURN_PATH;
  const location = returnTo ? `${link}?${new URLSearchParams(answer).toString()}` : link;
  ctx.http.reply.status(303).header('location', location);
  return '';
}

export async function endTrip(ctx: Context, { verifier, answer }: Input<typeof sso.finish>) {
  const { request, linkingSignInId, ...naming } = verifiers.open(ctx, verifier);
  const provider = getProvider(ctx, naming);
  if (linkingSignInId && linkingSignInId !== ctx.actor.user?.signInId)
    throw conflict(`You were signed out on the way. Sign in, and link ${provider.name} again.`);

  const { redeem } = await ctx.adapters.openId();
  const claims = await redeem(provider, request, answer).catch(
    explain(ctx, conflict(`${provider.name} did not sign you in. Try again.`)),
  );
  if (provider.tenants && !provider.tenants.some((tenant) => tenant === claims.tid))
    throw forbidden(`This ${provider.name} account belongs to an organization that is not let in here.`);

  const arrival: Arrival = {
    provider: provider.id,
    issuer: claims.iss,
    subject: claims.sub,
    email: Email.safeParse(claims.email).data ?? null,
    name: PersonName.safeParse(claims.name).data ?? null,
  };
  return { arrival, isLinking: linkingSignInId !== undefined };
}

/** The operator's log gets the cause, but not the whole error, which may hold tokens. */
const explain = (ctx: Context, refusal: Refusal) => (failure: unknown) => {
  const { message, error } = failure as Error & { error?: string };
  ctx.log.warn({ cause: message, error }, refusal.message);
  throw refusal;
};
