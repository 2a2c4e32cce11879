import { hashKey, InfiniteQueryObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { queryClient, refresh, shortenList } from './cache';

vi.mock('../device/large-storage', () => ({ largeStorage: undefined }));
vi.mock('../device/pictures', () => ({}));
vi.mock('../device/updates', () => ({}));
vi.mock('./http', () => ({}));

const queryKey = ['members.list'];
afterEach(() => queryClient.clear());

async function scrollThrough(pages) {
  const fetchPage = vi.fn(async ({ pageParam }) => ({ next: pageParam + 1 }));
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey,
    queryFn: fetchPage,
    initialPageParam: 0,
    getNextPageParam: ({ next }) => next,
  });
  for (let page = 0; page < pages; page++) await list.fetchNextPage();
  fetchPage.mockClear();
  return { fetchPage, close: list.subscribe(() => undefined) };
}

test.each([
  { pages: 10, unasked: true, fetched: 10 },
  { pages: 11, unasked: true, fetched: 0 },
  { pages: 11, unasked: false, fetched: 11 },
])('a refresh of $pages pages (unasked: $unasked) fetches $fetched', async ({ pages, unasked, fetched }) => {
  const { fetchPage } = await scrollThrough(pages);
  await refresh(undefined, { unasked });
  expect(fetchPage).toHaveBeenCalledTimes(fetched);
});

test('a long list is cut to its first pages once no screen shows it', async () => {
  const { close } = await scrollThrough(11);
  shortenList(hashKey(queryKey));
  expect(queryClient.getQueryData(queryKey).pages).toHaveLength(11);
  close();
  shortenList(hashKey(queryKey));
  expect(queryClient.getQueryData(queryKey).pageParams).toEqual([0, 1]);
});
