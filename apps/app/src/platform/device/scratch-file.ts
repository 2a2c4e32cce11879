import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** A new place for a file of that name, which the system may empty once the app is closed. */
export function scratchFile(name: string) {
  const folder = new Directory(Paths.cache, randomUUID());
  folder.create();
  return new File(folder, name.replaceAll('/', '_'));
}
