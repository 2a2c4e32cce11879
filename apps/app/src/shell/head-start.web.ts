import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { queryClient } from '@/platform/api/cache';
import { loadFormLibrary } from '@/platform/api/use-form-library.web';
import { useCommunity } from '@/platform/community';
import { useWidth } from '@/ui';
import { useDestinations } from './destinations';

/** What a member opens next, the likeliest first. */
const LIKELY = {
  feed: () => import('../../app/c/[slug]/feed/index'),
  card: () => import('../../app/c/[slug]/card'),
  conversations: () => import('../../app/c/[slug]/conversations/index'),
  courses: () => import('../../app/c/[slug]/courses/index'),
  me: () => Promise.all([import('../../app/c/[slug]/me/index'), loadFormLibrary()]),
};

const PAUSE_MS = 100;

async function untilNothingIsAwaited() {
  do await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  while (queryClient.isFetching({ predicate: ({ state }) => state.data === undefined }));
}

/**
 * Once the first screen has its answers, fetches the scripts of the likely ones. Beneath a phone's Home it also draws
 * the other tabs, so that a tap has only to uncover one.
 */
export function HeadStart() {
  const { path } = useCommunity();
  const tabs = useDestinations().forMembers.filter(({ tab }) => tab);
  const isOnPhonesHome = [useWidth() === 'narrow', usePathname() === path()].every(Boolean);
  const drawAhead = useEffectEvent((screen: string) => {
    if (isOnPhonesHome && tabs.some(({ href }) => href === path(screen))) router.prefetch(path(screen));
  });

  useEffect(() => {
    const left = new AbortController();
    async function prepare() {
      for (const [screen, load] of Object.entries(LIKELY)) {
        await untilNothingIsAwaited();
        await load();
        left.signal.throwIfAborted();
        drawAhead(screen);
      }
    }
    prepare().catch(() => undefined);
    return () => left.abort();
  }, []);
  return null;
}
