import type { Page } from '@rollbook/contract/schemas';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './cache';

type Patch<Thing> = (thing: Thing) => Thing | null;

/** Changes the thing with this id wherever it is cached, with no request. Null takes it out of its lists. */
export function patchCached<Thing extends { id: string }>(id: string, patch: Patch<Thing>) {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = patched(state.data, id, patch);
    if (data && data !== state.data)
      queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
}

function patched<Thing>(value: unknown, id: string, patch: Patch<Thing>): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if ('id' in value && value.id === id) return patch(value as Thing);

  const before: [string, unknown][] = Object.entries(value);
  const after = before.map(([key, inner]) => [key, patched(inner, id, patch)] as const);
  if (after.every(([, inner], index) => inner === before[index]?.[1])) return value;
  return Array.isArray(value)
    ? after.map(([, inner]) => inner).filter((inner) => inner !== null)
    : Object.fromEntries(after);
}

export type Pages<Item> = InfiniteData<Page<Item>, string | null>;

/** Joins a fresh first page to the pages already loaded. Where the two do not meet, only the fresh one is kept. */
export function withFirstPage<Item extends { id: string }>(
  loaded: Pages<Item>,
  fresh: Page<Item>,
): Pages<Item> {
  const isSeam = ({ id }: Item) => id === fresh.items.at(-1)?.id;
  const at = loaded.pages.findIndex(({ items }) => items.some(isSeam));
  const met = loaded.pages[at];
  if (!met || !fresh.next) return { pages: [fresh], pageParams: [null] };

  const first = {
    items: [...fresh.items, ...met.items.slice(met.items.findIndex(isSeam) + 1)],
    next: met.next,
  };
  return {
    pages: [first, ...loaded.pages.slice(at + 1)],
    pageParams: [null, ...loaded.pageParams.slice(at + 1)],
  };
}
