import { openDocument, saveDocument } from '@/platform/device/documents';
import { toast } from '@/ui';

type Linked = Parameters<typeof openDocument>[0];

/** An address expires while a screen stays open, so a file may bring a way to `renew` it. */
const reporting = (action: typeof openDocument) => (file: Linked & { renew?: () => Promise<Linked> }) =>
  void (file.renew?.().then(action) ?? action(file)).catch(() =>
    toast(`${file.name} could not be fetched. Try again.`, 'bad'),
  );

export const open = reporting(openDocument);
export const download = reporting(saveDocument);
