import { VideoFilter, videos, videoTopics } from '@rollbook/contract/videos';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useList, useLive, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { Button, EmptyState, namedOptions, Screen, SheetButton, Tabs } from '@/ui';
import { SpaceForm, SpaceMenu } from './space-menu';
import { VideoGrid } from './video-grid';

export function VideosScreen() {
  const { can, path } = useCommunity();
  const [{ spaceId }, change] = useAddressState(VideoFilter);
  const spaces = useRead(videos.spaces, {}).data?.items ?? [];
  const space = spaces.find(({ id }) => id === spaceId);
  useLive(
    [videoTopics.spaces, ...spaces.map(({ id }) => videoTopics.space(id))],
    [videos.spaces, videos.list],
  );
  const isKeeper = can(videos.publish);

  const advice =
    spaces.length > 0 ? 'Upload one, and members can watch it at once.' : 'Begin with a space to hold them.';
  return (
    <Screen
      title="Videos"
      width="page"
      fill
      back={useBackTo('home')}
      menu={isKeeper && space && <SpaceMenu space={space} onDeleted={() => change({ spaceId: '' })} />}
      actions={
        isKeeper && (
          <>
            <SheetButton label="New space" icon={Plus}>
              {(close) => <SpaceForm close={close} />}
            </SheetButton>
            {spaces.length > 0 && (
              <Button
                kind="primary"
                label="Upload a video"
                icon={Upload}
                href={path('videos', 'new') + (space ? `?spaceId=${space.id}` : '')}
              />
            )}
          </>
        )
      }
    >
      {spaces.length > (isKeeper ? 0 : 1) && (
        <Tabs
          tabs={[{ value: '', label: 'All' }, ...namedOptions(spaces)]}
          value={spaceId ?? ''}
          onChange={(id) => change({ spaceId: id })}
        />
      )}
      <VideoGrid
        list={useList(videos.list, { spaceId, limit: 24 })}
        empty={
          <EmptyState
            icon={Clapperboard}
            title="No videos yet"
            text={isKeeper ? advice : 'What the office publishes for you will appear here.'}
          />
        }
      />
    </Screen>
  );
}
