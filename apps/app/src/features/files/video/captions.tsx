import type { Cue } from '@rollbook/contract/video-files';
import { useEvent } from 'expo';
import type { VideoPlayer, VideoView } from 'expo-video';
import type { RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text, Theme } from '@/ui';

export interface CaptionsProps {
  cues: Cue[];
  shown: boolean;
  player: VideoPlayer;
  view: RefObject<VideoView | null>;
}

/** Whether they still show in the player's own fullscreen. */
export const ARE_IN_THE_PLAYER: boolean = false;

/** The phones' players take no captions from beside a video, so they are drawn over it. */
export function Captions({ cues, shown, player }: CaptionsProps) {
  const time = useEvent(player, 'timeUpdate')?.currentTime ?? player.currentTime;
  const cue = cues.find(({ from, to }) => from <= time && time < to);
  if (!shown || !cue) return null;
  return (
    <Theme ink>
      <Column
        align="center"
        justify="flex-end"
        padding={12}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      >
        <Column background="surface" paddingX={8} paddingY={4}>
          <Text variant="small" align="center">
            {cue.text}
          </Text>
        </Column>
      </Column>
    </Theme>
  );
}
