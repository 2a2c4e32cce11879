import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile } from '../api/call';

// The system may empty the cache that pickers write to, so what waits in the outbox is kept among the documents.

interface Kept {
  key: string;
  name: string;
}

const folderOf = (key: string) => new Directory(Paths.document, 'outbox', key);
const fileOf = ({ key, name }: Kept) => new File(folderOf(key), name.replaceAll('/', '_'));

export async function keepFile(key: string, { name, uri }: PickedFile) {
  if (fileOf({ key, name }).exists) return;
  folderOf(key).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(fileOf({ key, name }));
}

export function keptFile(kept: Kept): Promise<PickedFile | undefined> {
  const content = fileOf(kept);
  return Promise.resolve(content.exists ? { name: kept.name, uri: content.uri, content } : undefined);
}

export const forgetFile = ({ key }: Kept) => Promise.resolve().then(() => folderOf(key).delete());

export const forgetAllFiles = () =>
  Promise.resolve().then(() => new Directory(Paths.document, 'outbox').delete());
