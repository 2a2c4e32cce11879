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
  const folder = new Directory(Paths.cache, randomUUID());
  folder.create();
  const { uri } = await File.downloadFileAsync(serverUrl(url), new File(folder, name.replaceAll('/', '_')));
  await shareAsync(uri, { mimeType: mime });
}
