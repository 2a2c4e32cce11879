import { home } from '@rollbook/contract/home';
import { usePathname } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRead } from '@/platform/api';
import { useIsOnline } from '@/platform/connection';
import { Banner, Button } from '@/ui';

export const updateAtom = atom<{ apply: () => void } | null>(null);

function RestoreWaits() {
  return (
    usePathname() !== '/server' && (
      <Banner strip tone="warn" text="This restored server sends and bills nothing until you confirm it.">
        <Button kind="quiet" label="Review" href="/server" />
      </Banner>
    )
  );
}

export function AppBanners() {
  const update = useAtomValue(updateAtom);
  // Only what Home has fetched anyway, so that this costs members no request.
  const me = useRead(home.me, {}, { enabled: false }).data;
  if (!useIsOnline())
    return <Banner strip tone="warn" icon={CloudOff} text="You're offline — showing saved content" />;
  if (me?.restoreWaits && !update) return <RestoreWaits />;
  return (
    update && (
      <Banner strip text="A new version is ready.">
        <Button kind="quiet" label="Reload" onPress={update.apply} />
      </Banner>
    )
  );
}
