import type { FileKinds } from '@rollbook/contract/files';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../api';
import { readFile } from './read-file';

/** Opens the device's file picker. `onPicked` is not called if the user backs out. */
export function pickFile({ mimes }: FileKinds, onPicked: (file: PickedFile) => void) {
  void getDocumentAsync({ type: [...mimes], base64: false }).then(async ({ assets }) => {
    const [asset] = assets ?? [];
    if (asset) onPicked(await readFile(asset.uri, asset.name));
  });
}
