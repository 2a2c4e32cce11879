import type { Video } from '@rollbook/contract/videos';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Poster } from '@/features/files/video/poster';
import { formatDuration } from '@/features/files/video/words';
import { useCommunity } from '@/platform/community';
import {
  Card,
  CardList,
  Column,
  dotted,
  formatCount,
  formatWhen,
  Progress,
  RADIUS,
  Row,
  Text,
  Touchable,
  useWidth,
  type LoadedList,
} from '@/ui';

const ACROSS = { narrow: 2, medium: 3, wide: 3 };
const STAMPS: Partial<Record<Video['state'], string>> = { converting: 'Converting', failed: 'Failed' };

export function VideoGrid({ list, empty }: { list: LoadedList<Video>; empty: ReactNode }) {
  const across = ACROSS[useWidth()];
  const rows = list.data?.flatMap(({ id }, at, all) =>
    at % across === 0 ? [{ id, cells: Array.from({ length: across }, (_, column) => all[at + column]) }] : [],
  );
  return (
    <CardList
      list={{ ...list, data: rows }}
      empty={empty}
      renderItem={({ cells }) => (
        <Row gap={12} align="stretch">
          {cells.map((video, column) => (
            <Column key={column} grow>
              {video && <Tile video={video} />}
            </Column>
          ))}
        </Row>
      )}
    />
  );
}

function Tile({ video }: { video: Video }) {
  const { id, title, state, durationSec, watchedSec, publishedAt, commentCount } = video;
  return (
    <Touchable solid href={useCommunity().path('videos', id)} style={styles.tile}>
      <Card padding={0} gap={0} style={styles.tile}>
        <Poster video={video}>
          <Column background="surface" paddingX={4} style={styles.stamp}>
            <Text variant="tiny" weight="mono">
              {STAMPS[state] ?? formatDuration(durationSec)}
            </Text>
          </Column>
          {watchedSec > 0 && (
            <Column style={styles.watched}>
              <Progress label="Watched" share={watchedSec / durationSec} />
            </Column>
          )}
        </Poster>
        <Column padding={12} gap={4}>
          <Text variant={useWidth() === 'narrow' ? 'small' : 'body'} weight="medium" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="tiny" color="muted">
            {dotted(formatWhen(publishedAt), commentCount > 0 && formatCount(commentCount, 'comment'))}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  stamp: { position: 'absolute', right: 8, bottom: 8, borderRadius: RADIUS.small },
  watched: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
