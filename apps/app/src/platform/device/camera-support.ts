import { Linking } from 'react-native';
import { BRAND } from '../brand';

/** Whether the system has a camera screen of its own to take a photo with. */
export const HAS_CAMERA_APP: boolean = true;

/** What someone who has refused the camera can do about it. */
export const HOW_TO_ALLOW: { text: string; openSettings?: () => void } = {
  text: `Allow ${BRAND.name} to use your camera in Settings, then come back.`,
  openSettings: () => void Linking.openSettings(),
};

/** Phones read QR codes by themselves. */
export const loadQrDecoder = (): Promise<void> => Promise.resolve();
