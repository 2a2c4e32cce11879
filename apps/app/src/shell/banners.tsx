import { atom, useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsOnline } from '@/platform/connection';
import { Banner, Button } from '@/ui';

export const updateAtom = atom<{ apply: () => void } | null>(null);

export function AppBanners() {
  const update = useAtomValue(updateAtom);
  if (!useIsOnline())
    return <Banner strip tone="warn" icon={CloudOff} text="You're offline — showing saved content" />;
  return (
    update && (
      <Banner strip text="A new version is ready.">
        <Button kind="quiet" label="Reload" onPress={update.apply} />
      </Banner>
    )
  );
}
