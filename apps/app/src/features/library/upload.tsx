import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import type { library } from '@rollbook/contract/library';
import { staffFileBytes } from '@rollbook/contract/limits';
import { useState } from 'react';
import { useWrite, type PickedFile } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { pickFile } from '@/platform/device/pick-file';
import { FilePicker, Text } from '@/ui';

type UploadProps = { text: string; done: string; close: () => void } & (
  | { operation: typeof library.publish; args: { folderId: string } }
  | { operation: typeof library.replaceFile; args: { id: string } }
);

/** For a sheet: sends a file as soon as it is chosen. */
export function Upload({ operation, args, text, done, close }: UploadProps) {
  const { community } = useCommunity();
  const [error, setError] = useState<Error>();
  const { run, ...sending } = useWrite(operation, { done, onDone: close, onError: setError });

  function send(file: PickedFile) {
    setError(undefined);
    run({ ...args, file: { ...file, maxBytes: staffFileBytes(community) } } as Parameters<typeof run>[0]);
  }
  return (
    <>
      <Text>{text}</Text>
      <FilePicker
        label="File"
        hint={`${OFFICE_DOCUMENTS.words}, up to ${community.staffFileMegabytes} MB.`}
        error={error?.message}
        {...sending}
        onPick={() => pickFile(OFFICE_DOCUMENTS, send)}
      />
    </>
  );
}
