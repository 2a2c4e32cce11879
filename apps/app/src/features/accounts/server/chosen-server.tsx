import { router, useFocusEffect } from 'expo-router';
import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import { useCallback, type ReactNode } from 'react';
import { BRAND } from '@/platform/brand';
import { serverAtom } from '@/platform/server-url';
import { nameOfServer } from '@/platform/session/find-server';
import { enterServer, leaveServer } from '@/platform/session/server';
import { Button, Icon, Row, Text } from '@/ui';
import { AddressScreen } from './address-screen';

/** The screen that a pasted link named. It waits until the app's own way to sign-in is over. */
const pastedPathAtom = atom<string | undefined>(undefined);

/** Asks for the server before it shows the app. This is no route, so no link can answer the question. */
export function WithServer({ children }: { children: ReactNode }) {
  const server = useAtomValue(serverAtom);
  const setPastedPath = useSetAtom(pastedPathAtom);
  if (server) return children;
  return (
    <AddressScreen
      onChosen={({ origin, path }) => {
        setPastedPath(path);
        return enterServer(origin);
      }}
    />
  );
}

/** Says where a password is about to go, in an app that is not built for one server. */
export function ChosenServer() {
  const server = useAtomValue(serverAtom);
  const [pastedPath, setPastedPath] = useAtom(pastedPathAtom);
  useFocusEffect(
    useCallback(() => {
      if (!pastedPath) return;
      setPastedPath(undefined);
      router.replace(pastedPath);
    }, [pastedPath, setPastedPath]),
  );

  if (BRAND.server || !server) return null;
  return (
    <Row gap={8}>
      <Icon icon={Globe} color="muted" />
      <Text grow weight="medium">
        {nameOfServer(server)}
      </Text>
      <Button kind="quiet" label="Change" aria-label="Change the address" onPress={leaveServer} />
    </Row>
  );
}
