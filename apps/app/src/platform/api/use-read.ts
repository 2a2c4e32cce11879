import type { Args, Operation, Output } from '@rollbook/contract/operation';
import type { Page } from '@rollbook/contract/schemas';
import { useInfiniteQuery, useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Loaded, LoadedList } from '@/ui';
import { KEPT_MS, keyOf, wasRefused } from './cache';
import { call, type CallArgs } from './call';
import { useViewpoint } from './viewpoint';

const PAGE_ROWS = 40;
const BRIEFLY_MS = 60_000;

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  /** False keeps it off the device's storage, as searches are: for secrets and previews. */
  save?: boolean;
}

/** A screen that is covered by another stops fetching, and catches up when it is shown again. */
function useSharedOptions(args: { q?: string }, { save = !args.q, ...options }: ReadOptions) {
  return { ...options, subscribed: useIsFocused(), gcTime: save ? KEPT_MS : BRIEFLY_MS };
}

export function useRead<Op extends Operation>(
  operation: Op,
  args: Args<Op>,
  options: ReadOptions = {},
): Loaded<Output<Op>> & { fetchedAt: number } {
  const viewpoint = useViewpoint();
  const query = useQuery({
    ...useSharedOptions(args, options),
    queryKey: keyOf(operation, viewpoint, args),
    queryFn: () => call(operation, args as CallArgs<Op>, viewpoint),
  });
  return { ...toLoaded(query.data, query), fetchedAt: query.dataUpdatedAt };
}

type ItemOf<Op extends Operation> = Output<Op> extends Page<infer Item> ? Item : never;

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(({ items }) => items);

/** A list that comes in pages. */
export function useList<Op extends Operation>(
  operation: Op,
  args: Args<Op>,
  options: ReadOptions = {},
): LoadedList<ItemOf<Op>> {
  const viewpoint = useViewpoint();
  const subject = JSON.stringify(keyOf(operation, viewpoint, { ...args, q: undefined }));
  const query = useInfiniteQuery({
    ...useSharedOptions(args, options),
    queryKey: [...keyOf(operation, viewpoint, args), 'paged'],
    queryFn: ({ pageParam }) =>
      call(
        operation,
        { limit: PAGE_ROWS, ...args, after: pageParam ?? undefined } as CallArgs<Op>,
        viewpoint,
      ) as Promise<Page<ItemOf<Op>>>,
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
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()),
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
