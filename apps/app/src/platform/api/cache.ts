import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Operation } from '@rollbook/contract/operation';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { clearPictures } from '../device/pictures';
import { BUILD } from '../device/updates';
import { failedWith } from './http';

/** Timers overflow past 24 days. */
export const KEPT_MS = 24 * 24 * 60 * 60 * 1000;
const PAGES_SAVED = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_MS,
      staleTime: 2000,
      retry: (failures, error) =>
        failedWith(error, 'offline') || (failures < 1 && failedWith(error, 'internal')),
      retryDelay: 500,
    },
    mutations: { networkMode: 'always' },
  },
});

// Drafts live in the cache's memory, so that signing out clears them, and never reach storage.
queryClient.setQueryDefaults(['draft'], { gcTime: Infinity, structuralSharing: false });

/** Whose data it is. No user or community ever reads another's cache. */
export interface Viewpoint {
  userId: string | null;
  slug: string | undefined;
}

export const keyOf = (operation: Operation, { userId, slug }: Viewpoint, args: object) =>
  [operation.id, userId, operation.path.includes(':slug') ? slug : null, args] as const;

/** Fetches these operations again where they are on screen, and marks the rest as stale. Left out, it means all. */
export async function refresh(operations?: readonly Operation[]) {
  const predicate = ({ queryKey }: Query) => operations?.some(({ id }) => id === queryKey[0]) ?? true;
  // A first fetch cannot be restarted, and may have been answered before the change.
  await queryClient.refetchQueries({
    predicate: (query) => predicate(query) && !query.state.data,
    fetchStatus: 'fetching',
  });
  await queryClient.invalidateQueries({ predicate });
}

export const wasRefused = (error: unknown) => failedWith(error, 'forbidden', 'not_found');

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'rollbook.cache',
  throttleTime: 500,
  retry: removeOldestQuery,
  serialize: (client) =>
    JSON.stringify(client, (key, value: unknown) =>
      (key === 'pages' || key === 'pageParams') && Array.isArray(value)
        ? (value as unknown[]).slice(0, PAGES_SAVED)
        : value,
    ),
});

/** Loads what earlier visits saved, and goes on saving. */
export async function restoreCache() {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    // Another build may expect other shapes.
    buster: BUILD,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, gcTime }) =>
        state.data !== undefined && gcTime === KEPT_MS && !wasRefused(state.error),
    },
  });
  // A cache that cannot be read has been thrown away, and the app starts without it.
  await restored.catch(() => undefined);
  await queryClient.invalidateQueries();
}

export async function clearCache() {
  queryClient.clear();
  await Promise.all([persister.removeClient(), clearPictures()]);
}
