import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import type Provider from 'oidc-provider';

const NAME = 'Northgate University';
const CLIENT = { client_id: 'rollbook', client_secret: 'a secret of the stand-in' };
const LIFETIME_SECONDS = 3600;

// The library's own pages fetch a font from the internet.
const page = (body: string) => `<!doctype html>
<html lang="en"><title>${NAME}</title><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<style>body{font:16px/1.5 system-ui;max-width:360px;margin:10vh auto;padding:16px}
input,button{font:inherit;display:block;box-sizing:border-box;width:100%;padding:10px;margin:8px 0}</style>
<main><h1>${NAME}</h1>${body}</main>`;

const SIGN_IN = page(`<p>This stand-in believes any address that you give it.</p>
<form method="post"><label>University address<input name="login" type="email" required autofocus></label>
<button>Continue</button><button name="cancel" value="yes" formnovalidate>Cancel</button></form>`);

/** A real OpenID Connect provider on loopback. It is made at the first request, when Rollbook's address is known. */
export async function startIdentityProvider(rollbookUrl: () => string, preferredPort = 0) {
  /** What it says of a login, in place of what follows from the address typed. */
  const claims = new Map<string, object>();
  let provider: Promise<Provider> | undefined;

  const server = createServer((request, response) => {
    (provider ??= makeProvider(issuer, rollbookUrl(), claims))
      .then((ready) => answer(ready, request, response))
      .catch(() => response.writeHead(400).end('This sign-in has ended. Start again.'));
  });
  const listen = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(preferredPort).catch(() => listen(0));
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    claims,
    environment: {
      OIDC_NORTHGATE_ISSUER: issuer,
      OIDC_NORTHGATE_CLIENT_ID: CLIENT.client_id,
      OIDC_NORTHGATE_CLIENT_SECRET: CLIENT.client_secret,
      OIDC_NORTHGATE_LABEL: NAME,
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}

async function makeProvider(issuer: string, rollbookUrl: string, claims: Map<string, object>) {
  const { default: OpenIdProvider } = await import('oidc-provider');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new OpenIdProvider(issuer, {
    clients: [{ ...CLIENT, redirect_uris: [`${rollbookUrl}/api/v1/auth/sso/northgate/callback`] }],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    claims: { openid: ['sub', 'tid'], email: ['email', 'email_verified'], profile: ['name'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, LIFETIME_SECONDS]),
    ),
    findAccount: (_, sub) => ({
      accountId: sub,
      claims: () => ({ sub, email: sub, email_verified: true, name: nameIn(sub), ...claims.get(sub) }),
    }),
    renderError(ctx, { error, error_description = error }) {
      ctx.type = 'html';
      ctx.body = page(`<p>${escapeHtml(error_description)}</p>`);
    },
  });
}

const nameIn = (address: string) =>
  address
    .replace(/@.*/, '')
    .replaceAll('.', ' ')
    .replace(/\b\w/g, (initial) => initial.toUpperCase());

async function answer(provider: Provider, request: IncomingMessage, response: ServerResponse) {
  if (!request.url?.startsWith('/interaction/')) return provider.callback()(request, response);
  if (request.method === 'GET')
    return void response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(SIGN_IN);

  const form = new URLSearchParams(await text(request));
  const accountId = form.get('login');
  if (form.has('cancel') || !accountId)
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid email profile');
  const consent = { grantId: await grant.save() };
  return provider.interactionFinished(request, response, { login: { accountId }, consent });
}
