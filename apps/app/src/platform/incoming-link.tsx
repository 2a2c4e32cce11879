import { communityPath } from '@rollbook/contract/links';
import { router, useFocusEffect } from 'expo-router';
import { atom, getDefaultStore, useAtom } from 'jotai';
import { useCallback, type ReactNode } from 'react';

interface IncomingLink {
  path: string;
  slug: string;
}

const heldAtom = atom<IncomingLink | null>(null);

/** The path of the screen that is in front. */
export const shownPathAtom = atom('/');

/** Reads a path, a web address or a link in the app's scheme that leads into a community. Its host counts for nothing. */
export function readLink(link: unknown): IncomingLink | null {
  const [, path, slug] = /^(?:https?:\/\/[^/]+|[\w.-]+:\/{0,2})?(\/c\/([\w-]+).*)/.exec(String(link)) ?? [];
  return path && slug ? { path, slug } : null;
}

/** For an app that is running. Back then returns to what was in front. */
export function followLink({ path }: IncomingLink) {
  if (path !== getDefaultStore().get(shownPathAtom)) router.push(path);
}

/** For an app that is starting. Its start screen opens the link. */
export const holdLink = (link: IncomingLink | null) => getDefaultStore().set(heldAtom, link);

/** Opens the link that is held, above its community's Home so that Back works. With none, shows its children. */
export function HeldLinkOr({ children }: { children: ReactNode }) {
  const [held, setHeld] = useAtom(heldAtom);
  useFocusEffect(
    useCallback(() => {
      if (!held) return;
      const home = communityPath(held.slug);
      router.replace(home);
      if (held.path !== home) router.push(held.path);
      return () => setHeld(null);
    }, [held, setHeld]),
  );
  return held ? null : children;
}
