import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { conflict } from './refusal';
import type { Settings } from './settings';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** 132 bits of base64url: beyond guessing, and short enough for a QR code. */
const SIGNATURE_LENGTH = 22;

/** Signs and encrypts. Each purpose has a key of its own, so nothing made for one passes for another. */
export class Keys {
  readonly #secret: string;
  readonly #derived = new Map<string, Buffer>();

  constructor(settings: Settings) {
    this.#secret = settings.ROLLBOOK_SECRET ?? secretIn(settings.ROLLBOOK_DATA);
  }

  keyFor(purpose: string): Buffer {
    let key = this.#derived.get(purpose);
    if (!key)
      this.#derived.set(
        purpose,
        (key = Buffer.from(hkdfSync('sha256', this.#secret, 'rollbook', purpose, 32))),
      );
    return key;
  }

  sign(purpose: string, text: string): string {
    return createHmac('sha256', this.keyFor(purpose))
      .update(text)
      .digest('base64url')
      .slice(0, SIGNATURE_LENGTH);
  }

  verify(purpose: string, text: string, signature: string): boolean {
    const given = Buffer.from(signature);
    return given.length === SIGNATURE_LENGTH && timingSafeEqual(given, Buffer.from(this.sign(purpose, text)));
  }

  encrypt(purpose: string, text: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.keyFor(purpose), iv);
    return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
      'base64url',
    );
  }

  decrypt(purpose: string, sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const decipher = createDecipheriv(CIPHER, this.keyFor(purpose), bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }
}

/** The server value by which a database knows its secret. */
export const secretCheck = (keys: Keys) => ({ name: 'secret check', mark: keys.sign('secret check', '') });

export const wrongSecret = () =>
  conflict(
    'ROLLBOOK_SECRET (or the file "secret" in the data folder) is not the one this database was made with.',
  );

/** The secret, which must fit a database with these server values. It never makes one. */
export function existingSecret(settings: Settings, serverValues: string[][]) {
  const { ROLLBOOK_SECRET, ROLLBOOK_DATA } = settings;
  if (!ROLLBOOK_SECRET && !existsSync(join(ROLLBOOK_DATA, 'secret'))) throw wrongSecret();
  const check = secretCheck(new Keys(settings));
  if (!serverValues.some(([name, value]) => name === check.name && value === check.mark)) throw wrongSecret();
  return ROLLBOOK_SECRET ?? secretIn(ROLLBOOK_DATA);
}

function secretIn(folder: string): string {
  const path = join(folder, 'secret');
  if (!existsSync(path)) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    writeFileSync(path, randomBytes(32).toString('base64url'), { mode: 0o600, flag: 'wx', flush: true });
  }
  return readFileSync(path, 'utf8').trim();
}
