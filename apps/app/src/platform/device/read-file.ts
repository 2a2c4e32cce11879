import { File } from 'expo-file-system';
import type { PickedFile } from '../api';
import { scratchFile } from './scratch-file';

/** A picker's copy has a made-up name, and an upload takes its name from the file, so it is moved under its own. */
export async function readFile(uri: string, name: string): Promise<PickedFile> {
  const content = new File(uri);
  await content.move(scratchFile(name));
  return { name, uri: content.uri, content };
}
