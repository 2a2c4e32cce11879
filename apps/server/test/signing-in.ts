import { security } from '@rollbook/contract/security';
import { sso } from '@rollbook/contract/sso';
import { Secret, TOTP } from 'otpauth';
import { PASSWORD } from '../dev/builders';

/** What an authenticator app would show now. */
export const codeShown = ({ clock }, secret) =>
  TOTP.generate({ secret: Secret.fromBase32(secret), timestamp: clock.read() });

/** `next` moves the server's clock on to the app's next code, and gives it. */
export async function turnOnTwoStep(server, user) {
  const { ticket, secret } = await user.call(security.beginTwoStep, { password: PASSWORD });
  const { codes } = await user.call(security.turnOnTwoStep, { ticket, code: codeShown(server, secret) });
  function next() {
    server.clock.advance({ seconds: 30 });
    return codeShown(server, secret);
  }
  return { codes, next };
}

/** Plays a browser that signs in at the provider, or with no login cancels. Gives the link back into the app. */
export async function browseProvider(start, login) {
  const cookies = new Map();
  let url = new URL(start);
  while (url.protocol === 'http:' && url.pathname !== '/sso') {
    const { headers, status } = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(url.pathname.startsWith('/interaction/') && {
        method: 'POST',
        body: new URLSearchParams(login ? { login } : { cancel: 'yes' }),
      }),
    });
    if (!headers.has('location')) throw new Error(`${url.pathname} answered ${status}`);
    for (const cookie of headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    url = new URL(headers.get('location'), url);
  }
  return url.href;
}

export const answerIn = (link) => Object.fromEntries(new URL(link).searchParams);

/** Goes to the provider and back, and gives the input of `sso.finish`. */
export async function visitProvider(caller, login, start = sso.start) {
  const { url, verifier } = await caller.call(start, {
    provider: 'northgate',
    returnTo: 'web',
    password: PASSWORD,
  });
  return { verifier, answer: answerIn(await browseProvider(url, login)) };
}

export const linkProvider = async (user, login) =>
  user.call(sso.finish, await visitProvider(user, login, sso.startLink));
