import { LRUCache } from 'lru-cache';
import * as client from 'openid-client';
import type { IdentityProvider, OpenId } from '#platform';

const TIMEOUT_SECONDS = 8;

/** Providers disagree on how a secret is escaped in a header, so it goes in the body wherever it may. */
const authenticate =
  (secret: string): client.ClientAuth =>
  (server, ...request) => {
    const inBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    (inBody ? client.ClientSecretPost : client.ClientSecretBasic)(secret)(server, ...request);
  };

const discovered = new LRUCache<IdentityProvider, client.Configuration>({
  max: 100,
  ttl: 60 * 60_000,
  fetchMethod: ({ issuer, clientId, clientSecret }) =>
    client.discovery(new URL(issuer), clientId, undefined, authenticate(clientSecret), {
      timeout: TIMEOUT_SECONDS,
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- the settings allow plain HTTP only on this computer
      execute: issuer.startsWith('http:') ? [client.allowInsecureRequests] : [],
    }),
});

export const authorizationUrl: OpenId['authorizationUrl'] = async (provider, request, { afresh }) =>
  client.buildAuthorizationUrl(await discovered.forceFetch(provider), {
    scope: 'openid email profile',
    redirect_uri: request.redirectUri,
    state: request.state,
    nonce: request.nonce,
    code_challenge: await client.calculatePKCECodeChallenge(request.codeVerifier),
    code_challenge_method: 'S256',
    ...(afresh && { prompt: 'login' }),
  }).href;

export const redeem: OpenId['redeem'] = async (provider, request, answer) => {
  const configuration = await discovered.forceFetch(provider);
  const tokens = await client.authorizationCodeGrant(
    configuration,
    new URL(`?${new URLSearchParams(answer).toString()}`, request.redirectUri),
    { pkceCodeVerifier: request.codeVerifier, expectedState: request.state, expectedNonce: request.nonce },
  );
  const claims = tokens.claims();
  if (!claims) throw new Error('The provider sent no ID token');
  if (claims.email || !configuration.serverMetadata().userinfo_endpoint) return claims;
  const { email, name } = await client.fetchUserInfo(configuration, tokens.access_token, claims.sub);
  return { email, name, ...claims };
};
