import { applications, LOGO_SLOT, type Application } from '@rollbook/contract/applications';
import { DOCUMENTS, PICTURES } from '@rollbook/contract/files';
import { LIMITS } from '@rollbook/contract/limits';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { open } from '@/features/files/document-actions';
import { useWrite } from '@/platform/api';
import { pickFile } from '@/platform/device/pick-file';
import { FilePicker, formatSize, Text, type FormState } from '@/ui';

const uploadsAtom = atom(0);

/** Holds a form back while a document is on its way, so that nothing is sent without it. */
export function useAfterUploads<State extends FormState>(form: State): State {
  return useAtomValue(uploadsAtom) > 0
    ? { ...form, disabledBecause: 'A document is still uploading.' }
    : form;
}

export function DocumentPickers({ documents }: Pick<Application, 'documents'>) {
  return (
    <>
      <Text
        variant="small"
        color="muted"
      >{`${DOCUMENTS.words}, up to ${formatSize(LIMITS.uploadBytes)} each.`}</Text>
      {documents.map((slot) => (
        <DocumentPicker key={slot.id} {...slot} />
      ))}
    </>
  );
}

function DocumentPicker({ id: slotId, label, hint, required, file }: Application['documents'][number]) {
  const [error, setError] = useState<string>();
  const reporting = { onDone: () => setError(undefined), onError: ({ message }: Error) => setError(message) };
  const { run: attach, ...attaching } = useWrite(applications.attach, reporting);
  const { run: detach } = useWrite(applications.detach, reporting);
  const setUploads = useSetAtom(uploadsAtom);
  useEffect(() => {
    if (!attaching.busy) return;
    setUploads((count) => count + 1);
    return () => setUploads((count) => count - 1);
  }, [attaching.busy, setUploads]);

  return (
    <FilePicker
      {...{ label, hint, error, file }}
      {...attaching}
      optional={!required}
      onPick={() =>
        pickFile(slotId === LOGO_SLOT ? PICTURES : DOCUMENTS, (picked) => attach({ slotId, file: picked }))
      }
      onOpen={() => file && open(file)}
      onRemove={() => detach({ slotId })}
    />
  );
}
