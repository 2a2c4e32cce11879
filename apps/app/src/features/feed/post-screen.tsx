import { feed, feedTopics } from '@rollbook/contract/feed';
import { useLocalSearchParams } from 'expo-router';
import { Thread } from '@/features/comments/thread';
import { refresh, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { QueryView, Screen, Skeleton } from '@/ui';
import { PostCard } from './post-card';

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(feed.get, { id });
  useLive(query.data && feedTopics.space(query.data.space.id), (ids) => {
    if (ids.length === 0 || ids.includes(id)) void refresh([feed.get]);
  });
  return (
    <Screen title="Post" fill back={useCommunity().path('feed')}>
      <QueryView query={query} skeleton={<Skeleton blocks={[200, 44]} />}>
        {(post) => (
          <Thread key={id} target={{ kind: 'post', id }}>
            <PostCard post={post} alone />
          </Thread>
        )}
      </QueryView>
    </Screen>
  );
}
