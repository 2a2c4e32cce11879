import { openDocument, saveDocument } from '@/platform/device/documents';
import { toast } from '@/ui';

const reporting = (action: typeof openDocument) => (file: Parameters<typeof action>[0]) =>
  void action(file).catch(() => toast(`${file.name} could not be fetched. Try again.`, 'bad'));

export const open = reporting(openDocument);
export const download = reporting(saveDocument);
