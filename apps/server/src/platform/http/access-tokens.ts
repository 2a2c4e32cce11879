import { createSigner, createVerifier } from 'fast-jwt';
import type { Reader } from '../context';
import { unauthenticated } from '../refusal';
import type { Runtime } from '../runtime';

export const ACCESS_TOKEN_SECONDS = 15 * 60;
const PURPOSE = 'access token';

/** It names a sign-in and nothing else. Role and status are read afresh for each request. */
export function signAccessToken({ keys, now }: Reader, signInId: string): string {
  const sign = createSigner({
    key: keys.keyFor(PURPOSE),
    algorithm: 'HS256',
    clockTimestamp: Date.parse(now),
    expiresIn: ACCESS_TOKEN_SECONDS * 1000,
  });
  return sign({ sid: signInId });
}

/** Makes the function that gives a token's sign-in, or refuses it. */
export function accessTokenReader({ keys, clock }: Pick<Runtime, 'keys' | 'clock'>) {
  // The library would judge expiry by the machine's clock, not the injected one.
  const verify = createVerifier({ key: keys.keyFor(PURPOSE), algorithms: ['HS256'], ignoreExpiration: true });
  return (token: string): string => {
    try {
      const { sid, exp } = verify(token) as { sid: string; exp: number };
      if (exp * 1000 > clock()) return sid;
    } catch {
      // A forged token gets the same answer as an old one.
    }
    throw unauthenticated();
  };
}
