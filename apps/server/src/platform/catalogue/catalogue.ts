import type { Page, PageInput } from '@rollbook/contract/schemas';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { decodeCursor, encodeCursor } from '../database/paging';
import { difference, intersection, NONE, sizeOf, type Bits } from './bits';
import { Copy } from './copy';
import type { Source } from './edition';
import type { Match } from './match';
import { isBefore, type Hit, type Order } from './segment';

interface Listing extends Partial<Order> {
  /** Several give a ranking: each takes in those before it, and what it adds comes after them. */
  matching: Match | Match[];
}

/**
 * For a list whose searches, filters and sorts combine freely, so that no index of the database leads to its page. Each
 * server indexes the entries in its memory when they are first asked for, and before every use applies what the change
 * log has gained. It takes no `Tx`, since it must hold only what has been committed.
 */
export function catalogue(source: Source) {
  const copies = new LRUCache<string, Copy>({ max: 500, memoMethod: () => new Copy(source) });
  const segmentsOf = (ctx: Context) => copies.memo(ctx.community.id).current(ctx);

  /** A page of entries, for a list that shows nothing but their fields. */
  async function hits(ctx: Context, { limit, after }: PageInput, listing: Listing): Promise<Page<Hit>> {
    const { matching, by = source.usualOrder, descending } = listing;
    const segments = await segmentsOf(ctx);
    const [firstRank = 0, key, id] = after ? decodeCursor(after, 3) : [];
    const items: Hit[] = [];
    let position: unknown[] = [];
    let better: Bits[] = [];
    for (const [rank, match] of (Array.isArray(matching) ? matching : [matching]).entries()) {
      const found = segments.map((segment) => match(segment));
      const from = after && rank === firstRank ? { key: String(key), id: String(id) } : undefined;
      const lists = segments.map((segment, at) =>
        segment.inOrder(difference(found[at] ?? NONE, better[at] ?? NONE), { by, descending }, from),
      );
      better = found;
      if (rank < Number(firstRank)) continue;
      for (const hit of merged(lists, descending)) {
        if (items.length === limit) return { items, next: encodeCursor(position) };
        items.push(hit);
        position = [rank, hit.key, hit.id];
      }
    }
    return { items, next: null };
  }

  /** For counting several things. */
  async function counter(ctx: Context) {
    const segments = await segmentsOf(ctx);
    return (matching: Match) =>
      segments.reduce((sum, segment) => sum + sizeOf(intersection(segment.live, matching(segment))), 0);
  }

  return {
    hits,
    counter,

    /** `read` gets a page's items from the database, in any order. One that it leaves out is not shown. */
    async page<Item extends { id: string }>(
      ctx: Context,
      page: PageInput,
      listing: Listing & { read: (ids: string[]) => Promise<Item[]> },
    ): Promise<Page<Item>> {
      const { items, next } = await hits(ctx, page, listing);
      const ids = items.map(({ id }) => id);
      const byId = new Map(ids.length > 0 ? (await listing.read(ids)).map((item) => [item.id, item]) : []);
      return { items: ids.map((id) => byId.get(id)).filter((item) => item !== undefined), next };
    },

    count: async (ctx: Context, matching: Match) => (await counter(ctx))(matching),
  };
}

/** Sorted lists as one. */
function* merged(lists: Iterator<Hit, undefined>[], descending = false) {
  const heads = lists.map((list) => ({ list, hit: list.next().value }));
  for (;;) {
    let [first] = heads;
    for (const head of heads)
      if (head !== first && head.hit && (!first?.hit || isBefore(head.hit, first.hit) !== descending))
        first = head;
    if (!first?.hit) return;
    yield first.hit;
    first.hit = first.list.next().value;
  }
}
