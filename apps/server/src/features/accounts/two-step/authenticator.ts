import { Secret, TOTP } from 'otpauth';
import type { Reader } from '#platform';

const PURPOSE = 'authenticator key';

export function newAuthenticatorKey(email: string) {
  const secret = new Secret();
  return { key: secret.base32, uri: new TOTP({ issuer: 'Rollbook', label: email, secret }).toString() };
}

export const sealKey = ({ keys }: Reader, key: string) => keys.encrypt(PURPOSE, key);
export const openKey = ({ keys }: Reader, sealed: string) => keys.decrypt(PURPOSE, sealed);

/** A code without the spaces and dashes that it is shown with. */
export const bare = (typed: string) => typed.toLowerCase().replace(/[^a-z\d]/g, '');

/** The half minute to which a code belongs: this one or a neighbour, since clocks differ. Null for a wrong code. */
export function stepOf(key: string, typed: string, now: string) {
  const timestamp = Date.parse(now);
  const drift = TOTP.validate({ token: bare(typed), secret: Secret.fromBase32(key), timestamp, window: 1 });
  return drift === null ? null : TOTP.counter({ timestamp }) + drift;
}
