import type { Args, Operation, Output } from '@rollbook/contract/operation';
import type { Page } from '@rollbook/contract/schemas';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Loaded, LoadedList } from '@/ui';
import { useIsShown } from '../shown';
import { KEPT_MS, keyOf, queryClient, shortenList, wasRefused } from './cache';
import { call, type CallArgs } from './call';
import { withFirstPage, type Pages } from './patch';
import { useViewpoint } from './viewpoint';

const PAGE_ROWS = 40;
const PAUSE_AFTER_FAILURE_MS = 3000;
const BRIEFLY_MS = 60_000;

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  /** False keeps it off the device's storage, as searches are: for secrets and previews. */
  save?: boolean;
}

/** A screen that is covered by another stops fetching, and catches up when it is shown again. */
function useSharedOptions(args: { q?: string }, { save = !args.q, ...options }: ReadOptions) {
  return { ...options, subscribed: useIsShown(), gcTime: save ? KEPT_MS : BRIEFLY_MS };
}

/** With `waitForNews`, a saved answer shows only where no newer one is on its way. */
export function useRead<Op extends Operation>(
  operation: Op,
  args: Args<Op>,
  { waitForNews, ...options }: ReadOptions & { waitForNews?: boolean } = {},
): Loaded<Output<Op>> & { fetchedAt: number } {
  const viewpoint = useViewpoint();
  const query = useQuery({
    ...useSharedOptions(args, options),
    queryKey: keyOf(operation, viewpoint, args),
    queryFn: () => call(operation, args as CallArgs<Op>, viewpoint),
  });
  const isWaiting = waitForNews && query.isFetching && !query.isFetchedAfterMount;
  return { ...toLoaded(isWaiting ? undefined : query.data, query), fetchedAt: query.dataUpdatedAt };
}

type ItemOf<Op extends Operation> = Output<Op> extends Page<infer Item> ? Item & { id: string } : never;

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(({ items }) => items);

export interface LiveList<Item> extends LoadedList<Item> {
  /** It has been fetched since the screen opened, and is not just the saved copy. */
  isFresh: boolean;
  /** For a list whose news is at its start: fetches the first page alone, however many are loaded. */
  catchUp: () => Promise<void>;
  /** Shows an item at the start until the next fetch. */
  prepend: (item: Item) => void;
}

/** A list that comes in pages. */
export function useList<Op extends Operation>(
  operation: Op,
  args: Args<Op>,
  options: ReadOptions = {},
): LiveList<ItemOf<Op>> {
  const viewpoint = useViewpoint();
  const subject = JSON.stringify(keyOf(operation, viewpoint, { ...args, q: undefined }));
  const queryKey = [...keyOf(operation, viewpoint, args), 'paged'];
  const fetchPage = (after?: string | null) =>
    call(operation, { limit: PAGE_ROWS, ...args, after } as CallArgs<Op>, viewpoint) as Promise<
      Page<ItemOf<Op>>
    >;
  const catchingUp = useRef(Promise.resolve());
  const queryHash = hashKey(queryKey);
  useEffect(() => () => shortenList(queryHash), [queryHash]);

  async function mergeFirstPage() {
    // A fetch that is under way would land on top of the news, and hide it again.
    await queryClient.refetchQueries(
      { queryKey, exact: true, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    const fresh = await fetchPage();
    queryClient.setQueryData<Pages<ItemOf<Op>>>(queryKey, (loaded) => loaded && withFirstPage(loaded, fresh));
  }

  const query = useInfiniteQuery({
    ...useSharedOptions(args, options),
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    select: allItems,
    // While someone types a search, the last results stay until the next arrive.
    meta: { subject },
    placeholderData: (previous, previousQuery) =>
      previousQuery?.meta?.subject === subject ? previous : undefined,
  });
  return {
    ...toLoaded(query.isPlaceholderData && query.isPaused ? undefined : query.data, query),
    isFresh: query.isFetchedAfterMount && !query.isPlaceholderData,
    catchUp: () => (catchingUp.current = catchingUp.current.then(mergeFirstPage).catch(() => undefined)),
    prepend: (item) =>
      queryClient.setQueryData<Pages<ItemOf<Op>>>(
        queryKey,
        (loaded) =>
          loaded && {
            ...loaded,
            pages: loaded.pages.map((page, index) =>
              index ? page : { ...page, items: [item, ...page.items] },
            ),
          },
      ),
    hasMore: query.hasNextPage,
    isLoadingMore: () => query.isFetchingNextPage,
    loadMore() {
      const { fetchStatus, fetchMeta, errorUpdatedAt = 0 } = queryClient.getQueryState(queryKey) ?? {};
      const isWaiting = fetchStatus === 'paused' || (fetchStatus === 'fetching' && fetchMeta?.fetchMore);
      if (query.hasNextPage && !isWaiting && Date.now() - errorUpdatedAt >= PAUSE_AFTER_FAILURE_MS)
        void query.fetchNextPage();
    },
  };
}

function toLoaded<Data>(
  data: Data | undefined,
  { error, isPaused, refetch }: Pick<UseQueryResult, 'error' | 'isPaused'> & Pick<Loaded<Data>, 'refetch'>,
): Loaded<Data> {
  const message = error?.message ?? '';
  if (wasRefused(error)) return { data: undefined, problem: { kind: 'no access', message }, refetch };
  const kind = isPaused ? 'offline' : error && 'failed';
  return {
    data,
    problem: kind ? { kind, message } : undefined,
    refetch: isPaused ? () => Promise.resolve() : refetch,
  };
}
