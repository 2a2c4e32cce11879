import { useEffect, useEffectEvent, useState } from 'react';
import { NEEDS_CONNECTION } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useIsOnline } from '@/platform/connection';
import { useLeaveWarning } from '@/platform/device/leave-warning';
import { UNREADABLE } from '@/platform/device/pick-file';
import { pickVideo, type PickedVideo } from '@/platform/device/video';
import { Button, Card, dotted, FilePicker, formatSize, Labelled, Progress, Row, Text } from '@/ui';
import { uploadVideo } from './upload';

export interface UploadedVideo {
  id: string;
  name: string;
  sizeBytes: number;
}

interface VideoPickerProps {
  label: string;
  error?: string;
  onUploaded: (video: UploadedVideo) => void;
}

/** Uploads a video as soon as it is chosen, and shows how far that has got. */
export function VideoPicker({ label, error, onUploaded }: VideoPickerProps) {
  const { slug } = useCommunity().community;
  const isOnline = useIsOnline();
  const [video, setVideo] = useState<PickedVideo>();
  const [share, setShare] = useState(0);
  const [failure, setFailure] = useState<string>();
  useLeaveWarning(video !== undefined);

  const handOver = useEffectEvent(onUploaded);
  useEffect(() => {
    if (!video) return;
    const stopping = new AbortController();
    uploadVideo(video, { slug, signal: stopping.signal, onProgress: setShare })
      .then((id) => handOver({ id, name: video.name, sizeBytes: video.content.size }))
      .catch((problem: unknown) => setFailure((problem as Error).message))
      .finally(() => setVideo(undefined));
    return () => stopping.abort();
  }, [video, slug]);

  function choose() {
    setShare(0);
    setFailure(undefined);
    pickVideo().then(setVideo, () => setFailure(UNREADABLE));
  }

  if (!video) {
    return (
      <FilePicker
        label={label}
        hint="Up to 2 GB. An MP4 with H.264 video plays at once."
        error={failure ?? error}
        disabledBecause={isOnline ? undefined : NEEDS_CONNECTION}
        onPick={choose}
      />
    );
  }
  return (
    <Labelled label={label} hint="If it stops, choose the same file to carry on from there.">
      <Card gap={8}>
        <Row gap={8}>
          <Text grow weight="medium" numberOfLines={1}>
            {video.name}
          </Text>
          <Button kind="quiet" label="Stop" onPress={() => setVideo(undefined)} />
        </Row>
        <Progress label={`Upload of ${video.name}`} share={share} />
        <Text variant="small" color="muted">
          {dotted(
            `${Math.floor(share * 100)}% of ${formatSize(video.content.size)}`,
            !isOnline && 'Waiting for a connection',
          )}
        </Text>
      </Card>
    </Labelled>
  );
}
