import { videos } from '@rollbook/contract/videos';
import { useLocalSearchParams } from 'expo-router';
import { Thread } from '@/features/comments/thread';
import { Player } from '@/features/files/video/player';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Column, dotted, formatCount, formatDayOf, QueryView, Screen, Skeleton, Text, withLinks } from '@/ui';
import { VideoMenu } from './video-menu';

export function VideoScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(videos.get, { id });
  return (
    <Screen
      title={query.data?.space.name ?? 'Video'}
      fill
      back={useCommunity().path('videos')}
      menu={query.data && <VideoMenu video={query.data} />}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[260, 56]} />}>
        {(video) => (
          <Thread key={id} target={{ kind: 'video', id }}>
            <Column gap={12}>
              <Player video={{ ...video, id: video.fileId }} />
              <Column gap={4}>
                <Text variant="heading" level={2}>
                  {video.title}
                </Text>
                <Text variant="small" color="muted">
                  {dotted(
                    formatDayOf(video.publishedAt),
                    video.viewerCount > 0 && formatCount(video.viewerCount, 'viewer'),
                  )}
                </Text>
              </Column>
              {video.description ? <Text selectable>{withLinks(video.description)}</Text> : null}
            </Column>
          </Thread>
        )}
      </QueryView>
    </Screen>
  );
}
