import { feed, FeedFilter, feedTopics } from '@rollbook/contract/feed';
import type { Output } from '@rollbook/contract/operation';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Pin from 'lucide-react-native/icons/pin';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useState } from 'react';
import type { z } from 'zod';
import { useList, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useOutbox, type OutboxItem } from '@/platform/outbox';
import { UnsentStatus } from '@/platform/outbox/unsent-status';
import { useAddressState } from '@/platform/use-address-state';
import {
  Button,
  Card,
  CardList,
  dotted,
  EmptyState,
  formatCount,
  IconButton,
  Screen,
  SearchField,
  Tabs,
  Text,
} from '@/ui';
import type { PostDraft } from './draft';
import { PostCard } from './post-card';
import { PostRows } from './post-rows';
import { useLiveFeed } from './use-live-feed';

type Filter = z.infer<typeof FeedFilter>;
type Spaces = Output<typeof feed.spaces>['items'];

const NO_SPACES: Spaces = [];
const shownOf = (spaces: Spaces, { spaceId }: Filter) => spaces.filter(({ id }) => id === (spaceId ?? id));

export function FeedScreen() {
  const { path } = useCommunity();
  const [filter, setFilter] = useAddressState(FeedFilter);
  const [isSearching, setSearching] = useState(false);
  const spaces = useRead(feed.spaces, {}).data?.items ?? NO_SPACES;
  useLive(feedTopics.spaces, [feed.spaces]);

  const { spaceId, q } = filter;
  // Not by `memo`, inside which React 19.2 never updates an effect event, and `useLive` has one.
  const posts = useMemo(() => <Posts {...{ spaces, spaceId, q }} />, [spaces, spaceId, q]);
  const write = `${path('feed', 'write')}${filter.spaceId ? `?spaceId=${filter.spaceId}` : ''}`;

  return (
    <Screen
      title="Feed"
      fill
      actions={
        <>
          <IconButton label="Search the feed" icon={Search} onPress={() => setSearching(!isSearching)} />
          {shownOf(spaces, filter).some((space) => space.can.post) && (
            <Button kind="primary" label="New post" icon={SquarePen} href={write} />
          )}
        </>
      }
    >
      {isSearching || filter.q ? (
        <SearchField label="Search posts" autoFocus value={filter.q} onChange={(q) => setFilter({ q })} />
      ) : null}
      {spaces.length > 1 && (
        <Tabs
          tabs={[{ value: '', label: 'All' }, ...spaces.map(({ id, name }) => ({ value: id, label: name }))]}
          value={filter.spaceId ?? ''}
          onChange={(spaceId) => setFilter({ spaceId })}
        />
      )}
      {posts}
    </Screen>
  );
}

/** Apart from the screen, so that neither draws again when only the other changes. */
function Posts({ spaces, ...filter }: Filter & { spaces: Spaces }) {
  const { path, can } = useCommunity();
  const shownSpaces = shownOf(spaces, filter);
  const { list, waiting, edition, showNew } = useLiveFeed(
    filter,
    shownSpaces.map(({ id }) => id),
  );
  const pinned = useList(feed.list, { spaceId: filter.spaceId, pinned: 'true', limit: 10 });
  const unsent = useOutbox<PostDraft>(feed.post, list).items.filter(
    ({ lane }) => lane === (filter.spaceId ?? lane),
  );
  useLive(feedTopics.spaces, () => void pinned.catchUp());

  const description = filter.spaceId && shownSpaces[0]?.description;
  const empty = filter.q ? (
    <EmptyState icon={Search} title="No post matches" text="Try fewer or other words." />
  ) : (
    <EmptyState
      icon={Newspaper}
      title="No posts yet"
      text={
        spaces.length > 0
          ? 'What members and staff post will appear here.'
          : 'The office has not opened a space for you yet.'
      }
    >
      {spaces.length === 0 && can(feed.createSpace) && (
        <Button label="Create a space" href={path('admin', 'spaces')} />
      )}
    </EmptyState>
  );

  return (
    <CardList
      list={list}
      topKey={`${edition} ${unsent.length > 0}`}
      floating={waiting > 0 && <Button kind="primary" label="New posts" icon={ArrowUp} onPress={showNew} />}
      header={
        <>
          {description ? <Text color="muted">{description}</Text> : null}
          {!filter.q && pinned.data?.length ? <PostRows posts={pinned.data} icon={Pin} /> : null}
          {unsent.map((item) => <UnsentPost key={item.id} item={item} />).reverse()}
        </>
      }
      renderItem={(post) => <PostCard post={post} />}
      empty={unsent.length === 0 && empty}
    />
  );
}

function UnsentPost({ item }: { item: OutboxItem<PostDraft> }) {
  const { path } = useCommunity();
  const { text, images, poll } = item.note;
  return (
    <Card role="article" gap={8}>
      <Text align="auto" numberOfLines={8}>
        {text}
      </Text>
      {images.length > 0 || poll ? (
        <Text variant="small" color="muted">
          {dotted(images.length > 0 && formatCount(images.length, 'image'), poll && 'A poll')}
        </Text>
      ) : null}
      <UnsentStatus item={item} onEdit={() => router.push(`${path('feed', 'write')}?unsent=${item.id}`)} />
    </Card>
  );
}
