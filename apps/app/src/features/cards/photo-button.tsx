import { cards } from '@rollbook/contract/cards';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { PhotoChooser } from '@/features/files/photo-chooser';
import { useWrite } from '@/platform/api';
import { Banner, ConfirmButton, SheetButton, Text } from '@/ui';

const PHOTO = {
  noun: 'photo',
  shape: 'portrait',
  use: 'Staff at the door compare it with your face.',
} as const;
const LOGO = { noun: 'logo', shape: 'logo', use: 'It is shown whole on your card.' } as const;

interface PhotoButtonProps {
  hasPhoto: boolean;
  isLogo: boolean;
  kind?: 'primary' | 'secondary';
}

export function PhotoButton({ hasPhoto, isLogo, kind }: PhotoButtonProps) {
  const { noun } = isLogo ? LOGO : PHOTO;
  return (
    <SheetButton
      kind={kind ?? (hasPhoto ? 'secondary' : 'primary')}
      icon={Camera}
      label={hasPhoto ? `Change ${noun}` : `Add your ${noun}`}
      title={`Your ${noun}`}
    >
      {(close) => <PhotoChoices hasPhoto={hasPhoto} isLogo={isLogo} close={close} />}
    </SheetButton>
  );
}

function PhotoChoices({ hasPhoto, isLogo, close }: PhotoButtonProps & { close: () => void }) {
  const { noun, shape, use } = isLogo ? LOGO : PHOTO;
  const [failure, setFailure] = useState<Error>();
  const outcomes = { onDone: close, onError: setFailure };
  const { run: save, ...saving } = useWrite(cards.setPhoto, outcomes);
  const { run: remove, ...removing } = useWrite(cards.removePhoto, outcomes);
  return (
    <>
      <Text color="muted">{`${use} It also stands beside your name.`}</Text>
      {failure && <Banner tone="bad" text={failure.message} />}
      <PhotoChooser shape={shape} {...saving} onChosen={(file) => save({ file })}>
        {hasPhoto && (
          <ConfirmButton
            kind="danger"
            label={`Remove ${noun}`}
            question={{ title: `Remove your ${noun}?`, text: 'Your initials will show instead.' }}
            {...removing}
            onPress={() => remove({})}
          />
        )}
      </PhotoChooser>
    </>
  );
}
