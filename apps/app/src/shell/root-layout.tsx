import { cards } from '@rollbook/contract/cards';
import { home } from '@rollbook/contract/home';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSetAtom } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { WithServer } from '@/features/accounts/server/chosen-server';
import { queryClient, restoreCache } from '@/platform/api/cache';
import { BRAND } from '@/platform/brand';
import { watchConnection } from '@/platform/connection';
import { watchForUpdates } from '@/platform/device/updates';
import { useOutboxDelivery } from '@/platform/outbox';
import { restoreServer } from '@/platform/session/server';
import { restoreSession } from '@/platform/session/session';
import {
  Button,
  ClearOfSides,
  Column,
  EmptyState,
  ScreenSurroundings,
  Theme,
  ToastHost,
  useFontsReady,
} from '@/ui';
import { AppBanners, updateAtom } from './banners';
import { PushLinks } from './push-links';
import { ScreenStack } from './screen-stack';
import { AppTopBar } from './top-bar';

const OUTSIDE_COMMUNITIES = { siteName: BRAND.name, topBar: <AppTopBar />, banners: <AppBanners /> };

/** An update can take effect with no network, and the ID card must still open at the door. */
const WAY_TO_THE_CARD = [home.me, home.visit, home.get, cards.get];

export function RootLayout() {
  const [isRestored, setRestored] = useState(false);
  const hasFonts = useFontsReady();
  const setUpdate = useSetAtom(updateAtom);
  useOutboxDelivery();
  useEffect(() => {
    watchConnection();
    watchForUpdates((apply) => setUpdate({ apply }));
    void restoreServer()
      .then(() => Promise.allSettled([restoreSession(), restoreCache(WAY_TO_THE_CARD)]))
      .finally(() => setRestored(true));
  }, [setUpdate]);

  if (!isRestored || !hasFonts) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Theme brandColor={BRAND.color}>
        <StatusBar style="light" />
        <ClearOfSides>
          <WithServer>
            <ScreenSurroundings value={OUTSIDE_COMMUNITIES}>
              <ScreenStack />
            </ScreenSurroundings>
            <PushLinks />
          </WithServer>
        </ClearOfSides>
        <ToastHost />
      </Theme>
    </QueryClientProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Theme>
      <Column role="main" grow justify="center" background="surface">
        <EmptyState icon={TriangleAlert} title="Something went wrong" text="Nothing that you saved is lost.">
          <Button kind="primary" label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </Column>
    </Theme>
  );
}
