import { Banner, Button } from '@/ui';
import { HOW_TO_ALLOW } from './camera-support';

export function CameraRefused({ onRetry }: { onRetry?: () => void }) {
  const { text, openSettings } = HOW_TO_ALLOW;
  return (
    <Banner tone="warn" title="No access to your camera" text={text}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
      {openSettings && <Button label="Open Settings" onPress={openSettings} />}
    </Banner>
  );
}
