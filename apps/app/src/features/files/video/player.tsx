import { videoFiles, type VideoFile } from '@rollbook/contract/video-files';
import { useIsFocused } from 'expo-router';
import { VideoView } from 'expo-video';
import CaptionsIcon from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Maximize from 'lucide-react-native/icons/maximize';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '@/platform/api';
import { isPictureInPictureSupported } from '@/platform/device/video';
import { Button, Card, Column, FilterChip, FullScreen, IconButton, Row, Text, toast } from '@/ui';
import { ARE_IN_THE_PLAYER, Captions } from './captions';
import { Poster } from './poster';
import { usePlayback, type Playback } from './use-playback';
import { formatDuration, NOT_READY } from './words';

const CONVERTING_POLL_MS = 3000;
const SPEEDS = [0.75, 1.25, 1.5, 2].map((speed) => ({
  value: String(speed),
  label: `${speed.toLocaleString()}×`,
}));

interface PlayerProps<Video> {
  video: Video;
  onEnded?: () => void;
}

export function Player({ video, onEnded }: PlayerProps<VideoFile>) {
  const [state, setState] = useState(video.state);
  const [attempt, setAttempt] = useState(0);
  const refetchInterval = state === 'converting' ? CONVERTING_POLL_MS : undefined;
  const { data, problem, refetch } = useRead(
    videoFiles.playback,
    { id: video.id },
    { save: false, refetchInterval },
  );
  if (data && data.state !== state) setState(data.state);
  const retry = () => void refetch().then(() => setAttempt(attempt + 1));

  const obstacle =
    problem?.kind === 'offline' ? 'Playing needs a connection.' : (problem?.message ?? NOT_READY[state]);
  return (
    <Card padding={0} gap={0}>
      {data?.state === 'ready' ? (
        <Stage key={`${data.id} ${attempt}`} video={data} onEnded={onEnded} onRetry={retry} />
      ) : (
        <Notice video={video} text={obstacle} />
      )}
    </Card>
  );
}

function Notice({ video, text, children }: { video: VideoFile; text?: string; children?: ReactNode }) {
  return (
    <Poster video={video}>
      {text ? (
        <Card role="status" padding={12} gap={8}>
          <Text variant="small" align="center">
            {text}
          </Text>
          {children}
        </Card>
      ) : null}
    </Poster>
  );
}

function Stage({ video, onEnded, onRetry }: PlayerProps<Playback> & { onRetry: () => void }) {
  const { player, hasBegun, hasFailed, speed, setSpeed, playFrom } = usePlayback(video, onEnded);
  const view = useRef<VideoView>(null);
  const [showsCaptions, setShowsCaptions] = useState(true);
  const [isFloating, setFloating] = useState(false);
  const [fillsScreen, setFillsScreen] = useState(false);
  const needsOwnFullscreen = video.hasCaptions && showsCaptions && !ARE_IN_THE_PLAYER;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused && !isFloating) player.pause();
  }, [isFocused, isFloating, player]);

  function enter(mode: 'enterFullscreen' | 'startPictureInPicture') {
    if (!hasBegun) playFrom(video.resumeAt);
    if (mode === 'enterFullscreen' && needsOwnFullscreen) return setFillsScreen(true);
    view.current?.[mode]().catch(() =>
      toast('That did not work. Try again once the video is playing.', 'bad'),
    );
  }

  // In one place at a time, since Android shows a player in only one view.
  const picture = (
    <>
      <VideoView
        ref={view}
        player={player}
        nativeControls={hasBegun}
        contentFit="contain"
        playsInline
        fullscreenOptions={{ enable: !needsOwnFullscreen }}
        allowsPictureInPicture
        onPictureInPictureStart={() => setFloating(true)}
        onPictureInPictureStop={() => setFloating(false)}
        style={styles.picture}
      />
      {video.hasCaptions && <Captions cues={video.captions} shown={showsCaptions} {...{ player, view }} />}
    </>
  );
  return (
    <>
      <Column style={styles.screen}>
        {fillsScreen ? (
          <FullScreen label="Video" onClose={() => setFillsScreen(false)}>
            <Column grow>{picture}</Column>
          </FullScreen>
        ) : (
          picture
        )}
        {(hasFailed || !hasBegun) && (
          <Column style={StyleSheet.absoluteFill}>
            {hasFailed ? (
              <Notice video={video} text="The video could not be fetched.">
                <Button label="Try again" onPress={onRetry} />
              </Notice>
            ) : (
              <Invitation video={video} playFrom={playFrom} />
            )}
          </Column>
        )}
      </Column>
      <Row padding={8}>
        <FilterChip
          label="Speed"
          anyLabel="Normal"
          options={SPEEDS}
          value={speed === 1 ? undefined : String(speed)}
          onChange={(chosen) => setSpeed(Number(chosen ?? 1))}
        />
        <Column grow />
        {video.hasCaptions && (
          <IconButton
            label={showsCaptions ? 'Hide captions' : 'Show captions'}
            icon={showsCaptions ? CaptionsIcon : CaptionsOff}
            onPress={() => setShowsCaptions(!showsCaptions)}
          />
        )}
        {isPictureInPictureSupported() && (
          <IconButton
            label="Picture in picture"
            icon={PictureInPicture}
            onPress={() => enter('startPictureInPicture')}
          />
        )}
        <IconButton label="Fullscreen" icon={Maximize} onPress={() => enter('enterFullscreen')} />
      </Row>
    </>
  );
}

function Invitation({ video, playFrom }: { video: Playback; playFrom: (seconds: number) => void }) {
  const { resumeAt } = video;
  return (
    <Poster video={video}>
      <Row wrap gap={8} justify="center">
        <Button
          kind="primary"
          icon={Play}
          label={resumeAt > 0 ? `Resume from ${formatDuration(resumeAt)}` : 'Play'}
          onPress={() => playFrom(resumeAt)}
        />
        {resumeAt > 0 && <Button label="Start again" onPress={() => playFrom(0)} />}
      </Row>
    </Poster>
  );
}

const styles = StyleSheet.create({
  screen: { aspectRatio: 16 / 9, backgroundColor: 'black' },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
