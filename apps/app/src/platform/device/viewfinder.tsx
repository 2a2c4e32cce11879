import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Banner, Button, Column, RADIUS } from '@/ui';
import { loadQrDecoder } from './camera-support';
import { CameraRefused } from './camera-refused';

export interface CameraProps {
  height: number;
  /** Reads QR codes, and reports each several times a second for as long as it is in view. */
  onCode?: (code: string) => void;
  /** Faces the user, and offers a shutter. */
  onPhoto?: (uri: string) => void;
}

export default function Viewfinder(props: CameraProps) {
  const [permission, ask, check] = useCameraPermissions({ request: true });
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    // They may be coming back from Settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void check());
    return () => subscription.remove();
  }, [check]);

  if (permission?.status === PermissionStatus.DENIED)
    return <CameraRefused onRetry={permission.canAskAgain ? () => void ask() : undefined} />;
  if (!permission?.granted) {
    return (
      <Column
        align="center"
        justify="center"
        background="sunken"
        style={[styles.frame, { height: props.height }]}
      >
        <Button label="Turn on the camera" onPress={() => void ask()} />
      </Column>
    );
  }
  if (!hasFailed) return <LiveView {...props} setFailed={setFailed} />;
  return (
    <Banner
      tone="warn"
      title="The camera did not start"
      text="Close other apps that use it, and check your connection."
    >
      <Button label="Try again" onPress={() => setFailed(false)} />
    </Banner>
  );
}

function LiveView({
  height,
  onCode,
  onPhoto,
  setFailed,
}: CameraProps & { setFailed: (failed: true) => void }) {
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const [canDecode, setCanDecode] = useState(false);
  const readsCodes = onCode !== undefined;
  useEffect(() => {
    if (readsCodes)
      loadQrDecoder().then(
        () => setCanDecode(true),
        () => setFailed(true),
      );
  }, [readsCodes, setFailed]);

  // On the web the camera goes on calling the first listener it was given.
  const listener = useRef(onCode);
  useEffect(() => {
    listener.current = onCode;
  });

  const takePhoto = () =>
    camera.current?.takePictureAsync().then(
      ({ uri }) => onPhoto?.(uri),
      () => setFailed(true),
    );
  return (
    <Column gap={16}>
      <View
        style={[styles.frame, styles.lens, { height }, onPhoto && { width: height, alignSelf: 'center' }]}
      >
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          facing={onPhoto ? 'front' : 'back'}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={canDecode ? ({ data }) => listener.current?.(data) : undefined}
          onCameraReady={() => setReady(true)}
          onMountError={() => setFailed(true)}
        />
        {readsCodes && <View style={styles.sight} />}
      </View>
      {onPhoto && (
        <Button kind="primary" label="Take the photo" busy={!isReady} onPress={() => void takePhoto()} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.small, overflow: 'hidden' },
  lens: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
  sight: { height: '80%', aspectRatio: 1, borderWidth: 2, borderColor: 'white', borderRadius: RADIUS.large },
});
