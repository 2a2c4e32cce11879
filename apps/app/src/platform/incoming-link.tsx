import { communityPath } from '@rollbook/contract/links';
import { router, useFocusEffect } from 'expo-router';
import { atom, getDefaultStore, useAtom } from 'jotai';
import { useCallback, type ReactNode } from 'react';

// The router takes all communities for one screen, and would open another's link inside the one that is showing. So a
// link from outside the app is held while the app goes to its start screen, and is opened from there.

const heldAtom = atom<{ path: string; slug: string } | null>(null);

/** Reads a path, a web address or a `rollbook://` link that leads into a community. */
export function readLink(link: unknown) {
  const [, path, slug] = /^(?:https?:\/\/[^/]+|rollbook:\/{0,2})?(\/c\/([\w-]+).*)/.exec(String(link)) ?? [];
  return path && slug ? { path, slug } : null;
}

export const holdLink = (link: ReturnType<typeof readLink>) => getDefaultStore().set(heldAtom, link);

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
