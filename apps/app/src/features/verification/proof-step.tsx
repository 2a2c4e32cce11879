import { DOCUMENTS } from '@rollbook/contract/files';
import { LIMITS } from '@rollbook/contract/limits';
import { verification, type OwnVerification } from '@rollbook/contract/verification';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { open } from '@/features/files/document-actions';
import { PhotoChooser } from '@/features/files/photo-chooser';
import { useWrite } from '@/platform/api';
import { pickFile } from '@/platform/device/pick-file';
import { Column, FilePicker, formatSize, FormButtons, SheetButton, Text } from '@/ui';

export function ProofStep({
  instructions,
  draft,
  onBack,
  onNext,
}: OwnVerification & { onBack: () => void; onNext: () => void }) {
  const [error, setError] = useState<string>();
  const reporting = { onDone: () => setError(undefined), onError: ({ message }: Error) => setError(message) };
  const { run: attach, ...attaching } = useWrite(verification.attach, reporting);
  const { run: detach } = useWrite(verification.detach, reporting);
  return (
    <Column gap={16}>
      <Text>{instructions || 'Send a document that shows who you are and that you still qualify.'}</Text>
      <FilePicker
        label="Proof"
        hint={`${DOCUMENTS.words}, up to ${formatSize(LIMITS.uploadBytes)}. Only the office will see it.`}
        error={error}
        file={draft}
        {...attaching}
        onPick={() => pickFile(DOCUMENTS, (file) => attach({ file }))}
        onOpen={() => draft && open(draft)}
        onRemove={() => detach({})}
      />
      {!draft && !attaching.busy && (
        <SheetButton kind="quiet" icon={Camera} label="Use a photo instead" title="A photo of your proof">
          {() => <PhotoChooser shape="photo" onChosen={(file) => attach({ file })} />}
        </SheetButton>
      )}
      <FormButtons
        primary={{
          label: 'Continue',
          busy: attaching.busy,
          onPress: () => (draft ? onNext() : setError('Upload a proof first.')),
        }}
        secondary={{ label: 'Previous step', onPress: onBack }}
      />
    </Column>
  );
}
