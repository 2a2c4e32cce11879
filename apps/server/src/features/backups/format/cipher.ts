import { ReadableStream } from 'node:stream/web';
import type { Decrypter, Encrypter } from 'age-encryption';
import { Refusal } from '#platform';
import { Damaged } from './damaged';

export type Bytes = AsyncIterable<Uint8Array>;

export interface Cipher {
  encrypt(bytes: Bytes): Bytes;
  decrypt(bytes: Bytes): Bytes;
}

export const AGE_MARK = 'age-encryption.org/';
/** 128 MB. age's usual 18 takes twice that, which a small machine cannot spare beside its server. */
const SCRYPT_WORK_FACTOR = 17;

const age = () => import('age-encryption');

export async function passphraseCipher(typed: string) {
  const { Encrypter, Decrypter } = await age();
  const [encrypter, decrypter] = [new Encrypter(), new Decrypter()];
  // Keyboards differ in how they compose accents.
  const passphrase = typed.normalize();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);
  decrypter.addPassphrase(passphrase);
  return cipherOf(encrypter, decrypter, new Damaged('The passphrase does not fit this backup.'));
}

export const newIdentity = async () => (await age()).generateX25519Identity();

/** For many files: a passphrase takes half a second for each. */
export async function identityCipher(identity: string) {
  const { Encrypter, Decrypter, identityToRecipient } = await age();
  const [encrypter, decrypter] = [new Encrypter(), new Decrypter()];
  encrypter.addRecipient(await identityToRecipient(identity));
  decrypter.addIdentity(identity);
  return cipherOf(encrypter, decrypter, new Damaged());
}

const cipherOf = (encrypter: Encrypter, decrypter: Decrypter, misfit: Error): Cipher => ({
  async *encrypt(bytes) {
    yield* await encrypter.encrypt(ReadableStream.from(bytes));
  },
  async *decrypt(bytes) {
    try {
      yield* await decrypter.decrypt(ReadableStream.from(bytes));
    } catch (error) {
      if (error instanceof Refusal || !(error instanceof Error) || 'syscall' in error) throw error;
      throw error.message.startsWith('no identity matched') ? misfit : new Damaged();
    }
  },
});
