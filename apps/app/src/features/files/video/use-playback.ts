import type { Output } from '@rollbook/contract/operation';
import { videoFiles } from '@rollbook/contract/video-files';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { call, patchCached } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { serverUrl } from '@/platform/server-url';

export type Playback = Output<typeof videoFiles.playback>;

const TICK_SECONDS = 0.25;
const SAVE_EVERY_SECONDS = 15;

const adjust = (player: VideoPlayer, settings: Partial<VideoPlayer>) => void Object.assign(player, settings);

/** A player that starts where its viewer left off, and tells the server how far they get. */
export function usePlayback({ id, streamUrl }: Playback, onEnded?: () => void) {
  const { slug } = useCommunity().community;
  // A fresh address must not restart what is playing.
  const [source] = useState(streamUrl);
  const player = useVideoPlayer(serverUrl(source));
  const [hasBegun, setBegun] = useState(false);
  const position = useRef({ reached: 0, saved: 0 });

  function save() {
    const seconds = (position.current.saved = position.current.reached);
    patchCached<Playback>(id, (cached) => ({
      ...cached,
      resumeAt: seconds < cached.durationSec ? seconds : 0,
    }));
    // Losing one position is no reason to interrupt.
    call(videoFiles.watch, { id, seconds }, { slug }).catch(() => undefined);
  }
  const saveIfMoved = useEffectEvent(() => position.current.reached !== position.current.saved && save());
  // A layout effect ends before the player is released. In a browser its ticks would otherwise go on for ever.
  useLayoutEffect(
    () => () => {
      saveIfMoved();
      adjust(player, { timeUpdateEventInterval: 0 });
    },
    [player],
  );

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    position.current.reached = Math.round(player.currentTime);
    save();
    adjust(player, { timeUpdateEventInterval: isPlaying ? TICK_SECONDS : 0 });
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    position.current.reached = Math.round(currentTime);
    if (Math.abs(currentTime - position.current.saved) >= SAVE_EVERY_SECONDS) save();
  });
  useEventListener(player, 'playToEnd', () => onEnded?.());

  return {
    player,
    hasBegun,
    hasFailed: useEvent(player, 'statusChange')?.status === 'error',
    speed: useEvent(player, 'playbackRateChange')?.playbackRate ?? 1,
    setSpeed: (playbackRate: number) => adjust(player, { playbackRate }),
    playFrom: (currentTime: number) => {
      setBegun(true);
      adjust(player, { currentTime });
      player.play();
    },
  };
}
