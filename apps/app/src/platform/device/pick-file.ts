import type { FileKinds } from '@rollbook/contract/files';
import { getDocumentAsync } from 'expo-document-picker';
import { toast } from '@/ui';
import type { PickedFile } from '../api';
import { readFile } from './read-file';

/** As when it lies in a cloud drive that cannot be reached. */
export const UNREADABLE = 'That file could not be opened. Save it on this device, and choose it again.';

/** Opens the device's file picker. `onPicked` is not called if the user backs out. */
export function pickFile({ mimes }: FileKinds, onPicked: (file: PickedFile) => void) {
  getDocumentAsync({ type: [...mimes], base64: false })
    .then(({ assets }) => assets?.[0] && readFile(assets[0].uri, assets[0].name))
    .then(
      (file) => file && onPicked(file),
      () => toast(UNREADABLE, 'bad'),
    );
}
