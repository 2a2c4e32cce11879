import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile } from '../api';

/** A picker's copy has a made-up name, and an upload takes its name from the file, so it is moved under its own. */
export async function readFile(uri: string, name: string): Promise<PickedFile> {
  const folder = new Directory(Paths.cache, randomUUID());
  folder.create();
  const content = new File(uri);
  await content.move(new File(folder, name.replaceAll('/', '_')));
  return { name, uri: content.uri, content };
}
