import CameraIcon from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import type { PickedFile } from '@/platform/api';
import { Camera } from '@/platform/device/camera';
import { HAS_CAMERA_APP } from '@/platform/device/camera-support';
import { CameraRefused } from '@/platform/device/camera-refused';
import type { PhotoShape, PhotoSource } from '@/platform/device/pick-photo';
import { Banner, Button, ListRow, RowsCard, Skeleton } from '@/ui';

const PREVIEW_HEIGHT = 280;
const loadPicker = () => import('@/platform/device/pick-photo');

type Step =
  | { name: 'choosing' | 'shooting' | 'preparing' | 'refused' | 'failed' }
  | { name: 'checking'; file: PickedFile };

interface PhotoChooserProps {
  shape: PhotoShape;
  onChosen: (file: PickedFile) => void;
  busy?: boolean;
  disabledBecause?: string;
  /** Further choices, such as removing the photo. */
  children?: ReactNode;
}

/** For a sheet: the camera or the library, then a look at the result before it is used. */
export function PhotoChooser({ shape, onChosen, children, ...saving }: PhotoChooserProps) {
  const [step, setStep] = useState<Step>({ name: 'choosing' });
  const startOver = () => setStep({ name: 'choosing' });
  // Safari opens a picker only straight after a tap, which leaves no time to fetch its code then.
  useEffect(() => void Promise.allSettled([loadPicker()]), []);

  async function pick(source: PhotoSource, takenUri?: string) {
    setStep({ name: 'preparing' });
    try {
      const { pickPhoto, preparePhoto } = await loadPicker();
      const file = await (takenUri ? preparePhoto(takenUri, shape) : pickPhoto(source, shape));
      if (file === 'cancelled') startOver();
      else setStep(file === 'refused' ? { name: 'refused' } : { name: 'checking', file });
    } catch {
      setStep({ name: 'failed' });
    }
  }

  switch (step.name) {
    case 'preparing':
      return <Skeleton blocks={[PREVIEW_HEIGHT]} />;
    case 'shooting':
      return (
        <>
          <Camera height={PREVIEW_HEIGHT} onPhoto={(uri) => void pick('camera', uri)} />
          <Button label="Cancel" onPress={startOver} />
        </>
      );
    case 'checking':
      return (
        <>
          <Image
            source={{ uri: step.file.uri }}
            aria-label="The photo you chose"
            resizeMode="contain"
            style={{ height: PREVIEW_HEIGHT }}
          />
          <Button kind="primary" label="Use this photo" {...saving} onPress={() => onChosen(step.file)} />
          <Button label="Choose another" onPress={startOver} />
        </>
      );
    default:
      return (
        <>
          {step.name === 'refused' && <CameraRefused />}
          {step.name === 'failed' && (
            <Banner
              tone="bad"
              text="This device could not open that photo. Choose another, such as a JPG or PNG."
            />
          )}
          <RowsCard>
            <ListRow
              icon={CameraIcon}
              title="Take a photo"
              onPress={() => (HAS_CAMERA_APP ? void pick('camera') : setStep({ name: 'shooting' }))}
            />
            <ListRow icon={Images} title="Choose from your photos" onPress={() => void pick('photos')} />
          </RowsCard>
          {children}
        </>
      );
  }
}
