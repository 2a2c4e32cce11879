import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which a browser withholds from a page served over plain HTTP. */
export const randomId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
