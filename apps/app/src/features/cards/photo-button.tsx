import { cards } from '@rollbook/contract/cards';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { PhotoChooser } from '@/features/files/photo-chooser';
import { useWrite } from '@/platform/api';
import { Banner, ConfirmButton, SheetButton, Text } from '@/ui';

export function PhotoButton({ hasPhoto }: { hasPhoto: boolean }) {
  return (
    <SheetButton
      kind={hasPhoto ? 'secondary' : 'primary'}
      icon={Camera}
      label={hasPhoto ? 'Change photo' : 'Add your photo'}
      title="Your photo"
    >
      {(close) => <PhotoChoices hasPhoto={hasPhoto} close={close} />}
    </SheetButton>
  );
}

function PhotoChoices({ hasPhoto, close }: { hasPhoto: boolean; close: () => void }) {
  const [failure, setFailure] = useState<Error>();
  const outcomes = { onDone: close, onError: setFailure };
  const { run: save, ...saving } = useWrite(cards.setPhoto, outcomes);
  const { run: remove, ...removing } = useWrite(cards.removePhoto, outcomes);
  return (
    <>
      <Text color="muted">Staff at the door compare it with your face. It also stands beside your name.</Text>
      {failure && <Banner tone="bad" text={failure.message} />}
      <PhotoChooser shape="portrait" {...saving} onChosen={(file) => save({ file })}>
        {hasPhoto && (
          <ConfirmButton
            kind="danger"
            label="Remove photo"
            question={{ title: 'Remove your photo?', text: 'Your card will show your initials instead.' }}
            {...removing}
            onPress={() => remove({})}
          />
        )}
      </PhotoChooser>
    </>
  );
}
