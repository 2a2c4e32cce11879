import type { Document } from '@rollbook/contract/files';
import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { toast } from '@/ui';
import { serverUrl } from '../server-url';
import { scratchFile } from './scratch-file';

type Linked = Pick<Document, 'url' | 'name' | 'mime'>;

const IS_ANDROID = process.env.EXPO_OS === 'android';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const fetchFile = ({ url, name }: Linked) => File.downloadFileAsync(serverUrl(url), scratchFile(name));

const codeOf = (error: unknown) => (error as { code?: string }).code;

/** Android's browser would download a PDF and not show it, so there the file goes to an app that can. */
export async function openDocument(document: Linked): Promise<void> {
  if (!IS_ANDROID) {
    await openBrowserAsync(serverUrl(document.url));
    return;
  }
  const file = await fetchFile(document);
  const viewing = { data: file.contentUri, type: document.mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // With no such app, it can still be sent somewhere.
  await startActivityAsync('android.intent.action.VIEW', viewing).catch(() => shareAsync(file.uri));
}

export async function saveDocument(document: Linked) {
  if (document.mime !== 'text/calendar') await save(await fetchFile(document));
  // No calendar takes a file that is saved or shared. That of iOS is reached through Safari.
  else if (IS_ANDROID) await openDocument(document);
  else await Linking.openURL(serverUrl(document.url));
}

export async function saveBytes(bytes: ArrayBuffer, name: string) {
  const file = scratchFile(name);
  file.write(new Uint8Array(bytes));
  await save(file);
}

/** The share sheet of iOS has Save to Files. Android's only sends to other apps. */
async function save(file: File) {
  if (!IS_ANDROID) return shareAsync(file.uri);
  try {
    await copyInto(await Directory.pickDirectoryAsync(), file);
    toast(`${file.name} is saved.`);
  } catch (error) {
    if (codeOf(error) !== 'ERR_PICKER_CANCELLED') toast(`${file.name} could not be saved there.`, 'bad');
  }
}

/** A name that is taken gets a number. */
async function copyInto(folder: Directory, file: File) {
  const { name } = file;
  for (let copy = 2; ; copy++) {
    try {
      return await file.copy(folder);
    } catch (error) {
      if (codeOf(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
      file.rename(name.replace(/(\.\w+)?$/, ` (${copy})$1`));
    }
  }
}
