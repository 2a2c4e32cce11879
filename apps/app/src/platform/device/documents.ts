import type { Document } from '@rollbook/contract/files';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { serverUrl } from '../server-url';

type Linked = Pick<Document, 'url' | 'name' | 'mime'>;

export async function openDocument({ url }: Linked) {
  await openBrowserAsync(serverUrl(url));
}

/** The share sheet is where a phone saves a file, or hands it to another app. */
export async function saveDocument({ url, name, mime }: Linked) {
  const { uri } = await File.downloadFileAsync(serverUrl(url), placeFor(name));
  await shareAsync(uri, { mimeType: mime });
}

export async function saveBytes(bytes: ArrayBuffer, name: string) {
  const file = placeFor(name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}

function placeFor(name: string) {
  const folder = new Directory(Paths.cache, randomUUID());
  folder.create();
  return new File(folder, name.replaceAll('/', '_'));
}
