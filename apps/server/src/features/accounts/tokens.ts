import type { Tokens } from '@rollbook/contract/accounts';
import { API_PREFIX } from '@rollbook/contract/operation';
import { ACCESS_TOKEN_SECONDS, signAccessToken, type RequestContext } from '#platform';

/** A sign-in that is not used for this long ends. */
export const SIGN_IN_IDLE_DAYS = 180;

const PURPOSE = 'refresh token';
const COOKIE = 'rollbook_refresh';
const COOKIE_PATH = `${API_PREFIX}/auth`;

export type HeldToken = { signInId: string; serial: number };
export type SignIn = HeldToken & { userId: string };

export function issueTokens(
  ctx: RequestContext,
  { userId, signInId, serial }: SignIn,
  { cookie }: { cookie: boolean },
): Tokens {
  const tokens = { userId, accessToken: signAccessToken(ctx, signInId), expiresIn: ACCESS_TOKEN_SECONDS };
  const refreshToken = `${signInId}.${serial}.${ctx.keys.sign(PURPOSE, `${signInId}.${serial}`)}`;
  if (!cookie) return { ...tokens, refreshToken };

  ctx.http.reply.setCookie(COOKIE, refreshToken, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: ctx.settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SIGN_IN_IDLE_DAYS * 24 * 60 * 60,
  });
  return tokens;
}

/** The request's refresh token, if it is one that we made. A cookie's token is never answered in the body. */
export function heldToken(
  { http, keys }: RequestContext,
  input: { cookie: boolean; refreshToken?: string },
): HeldToken | null {
  const token = input.cookie ? http.request.cookies[COOKIE] : input.refreshToken;
  const [signInId = '', serial = '', signature = ''] = token?.split('.') ?? [];
  return keys.verify(PURPOSE, `${signInId}.${serial}`, signature)
    ? { signInId, serial: Number(serial) }
    : null;
}

export function clearCookie({ http }: RequestContext) {
  http.reply.clearCookie(COOKIE, { path: COOKIE_PATH });
  return {};
}
