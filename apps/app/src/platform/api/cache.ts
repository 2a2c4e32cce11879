import type { Operation } from '@rollbook/contract/operation';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { largeStorage } from '../device/large-storage';
import { clearPictures } from '../device/pictures';
import { BUILD } from '../device/updates';
import { failedWith } from './http';

/** Timers overflow past 24 days. */
export const KEPT_MS = 24 * 24 * 60 * 60 * 1000;
const PAGES_SAVED = 2;
const PAGES_KEPT_LIVE = 10;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPagesOf = (data: unknown) =>
  isPaged(data) && data.pages.length > PAGES_SAVED
    ? { pages: data.pages.slice(0, PAGES_SAVED), pageParams: data.pageParams.slice(0, PAGES_SAVED) }
    : data;

/** A list is fetched again page after page, so one that is scrolled far waits for its reader's own write or pull. */
const isQuickToFetch = ({ state: { data } }: Pick<Query, 'state'>) =>
  !isPaged(data) || data.pages.length <= PAGES_KEPT_LIVE;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_MS,
      staleTime: 2000,
      retry: (failures, error) =>
        failedWith(error, 'offline') || (failures < 1 && failedWith(error, 'internal')),
      retryDelay: 500,
      refetchOnWindowFocus: isQuickToFetch,
      refetchOnReconnect: isQuickToFetch,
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
export async function refresh(operations?: readonly Operation[], { unasked = false } = {}) {
  const predicate = (query: Query) =>
    (operations?.some(({ id }) => id === query.queryKey[0]) ?? true) && (!unasked || isQuickToFetch(query));
  // A first fetch cannot be restarted, and may have been answered before the change.
  await queryClient.refetchQueries({
    predicate: (query) => predicate(query) && !query.state.data,
    fetchStatus: 'fetching',
  });
  await queryClient.invalidateQueries({ predicate });
}

/** Drops these answers where they are off screen and known to be out of date, for when showing one would mislead. */
export function forgetOutdated(answers: Record<Operation['id'], object>) {
  void queryClient.resetQueries({
    type: 'inactive',
    predicate: ({ queryKey: [id, , , args], state }) =>
      state.isInvalidated && Object.entries(answers).some((answer) => partialMatchKey([id, args], answer)),
  });
}

/** For a list that has closed. It opens at its top next time, and must not wait for every page that it once had. */
export function shortenList(queryHash: string) {
  const query = queryClient.getQueryCache().get(queryHash);
  if (query && !query.isActive() && !isQuickToFetch(query))
    queryClient.setQueryData(query.queryKey, firstPagesOf, { updatedAt: query.state.dataUpdatedAt });
}

export const wasRefused = (error: unknown) => failedWith(error, 'forbidden', 'not_found');

const persister = createAsyncStoragePersister({
  storage: largeStorage,
  key: 'rollbook.cache',
  throttleTime: 500,
  retry: removeOldestQuery,
});

/** Another build may have saved other shapes. Of its answers only the `lasting` stay, where they still fit. */
async function readSaved(lasting: Operation[]) {
  const saved = await persister.restoreClient();
  if (!saved || !BUILD || saved.buster === BUILD) return saved;
  const queries = saved.clientState.queries.filter(
    ({ queryKey, state }) =>
      lasting.find(({ id }) => id === queryKey[0])?.output?.safeParse(state.data).success,
  );
  return { ...saved, buster: BUILD, clientState: { queries, mutations: [] } };
}

/** Loads what earlier visits saved, and goes on saving. */
export async function restoreCache(lasting: Operation[]) {
  const [, restored] = persistQueryClient({
    queryClient,
    persister: { ...persister, restoreClient: () => readSaved(lasting) },
    maxAge: Infinity,
    buster: BUILD,
    dehydrateOptions: {
      serializeData: firstPagesOf,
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
