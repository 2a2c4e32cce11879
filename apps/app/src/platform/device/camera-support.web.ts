import type * as Native from './camera-support';

export const HAS_CAMERA_APP = false;

/** A page cannot open the browser's settings, so it says where they are. */
export const HOW_TO_ALLOW: typeof Native.HOW_TO_ALLOW = {
  text: isSecureContext
    ? "Press the icon beside this page's address and allow the camera. Check too that one is connected and not in use."
    : 'Browsers offer the camera only at an address that starts with https.',
};

const HAS_OWN_DECODER = 'BarcodeDetector' in globalThis;

/** Left to itself, expo-camera fetches this decoder from a CDN, and says nothing if that fails. */
export async function loadQrDecoder() {
  if (HAS_OWN_DECODER) return;
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({
    overrides: { locateFile: (name: string) => `/generated/${name}` },
    fireImmediately: true,
  });
}
