import { feed, feedTopics, type Post } from '@rollbook/contract/feed';
import type { Args } from '@rollbook/contract/operation';
import { call, patchCached, useList, useLive, wasRefused } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useKeptState } from '@/ui';

/** A feed whose posts change in place, and whose new posts wait until the reader asks for them. */
export function useLiveFeed(filter: Args<typeof feed.list>, spaceIds: string[]) {
  const { slug } = useCommunity().community;
  const list = useList(feed.list, { ...filter, limit: 20 });
  const loaded = list.data ?? [];
  const newestId = loaded[0]?.id ?? '';

  const [seen, setSeen] = useKeptState<{ filter: string; upTo: string }>('seen');
  const spelled = JSON.stringify(filter);
  const showNew = () => setSeen({ filter: spelled, upTo: newestId });
  if (list.isFresh && seen?.filter !== spelled) showNew();
  const isWaiting = ({ id, can }: Post) =>
    seen?.filter === spelled && seen.upTo !== '' && id > seen.upTo && !can.change;
  // With nothing on screen there is nothing that could jump, so the first posts come straight in.
  if (seen?.upTo === '' && newestId !== '') showNew();

  function update(id: string) {
    call(feed.get, { id }, { slug }).then(
      (post) => patchCached(id, () => post),
      (error: unknown) => wasRefused(error) && patchCached(id, () => null),
    );
  }

  useLive(spaceIds.map(feedTopics.space), (ids) => {
    for (const { id } of loaded) if (ids.includes(id)) update(id);
    if (ids.length === 0 || ids.some((id) => id > newestId)) void list.catchUp();
  });

  return {
    list: {
      ...list,
      data: list.data?.filter((post) => !isWaiting(post)),
      refetch: () => list.catchUp().then(() => setSeen(undefined)),
    },
    waiting: loaded.filter(isWaiting).length,
    /** Changes whenever the list should start again from its top. */
    edition: seen?.upTo,
    showNew,
  };
}
