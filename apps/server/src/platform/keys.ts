import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { secretIn } from './secret-file';
import type { Settings } from './settings';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** 132 bits of base64url: beyond guessing, and short enough for a QR code. */
const SIGNATURE_LENGTH = 22;
const BEQUEST = 'bequest';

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

  /** Seals the keys of some purposes for the next secret, under which they then stay as they are. */
  bequeath(purposes: string[], heir: Keys): string {
    const keys = purposes.map((purpose) => [purpose, this.keyFor(purpose).toString('hex')]);
    return heir.encrypt(BEQUEST, JSON.stringify(keys));
  }

  inherit(bequest: string) {
    for (const [purpose, key] of JSON.parse(this.decrypt(BEQUEST, bequest)) as [string, string][])
      this.#derived.set(purpose, Buffer.from(key, 'hex'));
  }
}
