import type { VideoFile } from '@rollbook/contract/video-files';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Guilloche, Picture, Theme } from '@/ui';

/** A video's still or, where the server could make none, an engraved face. Its children stand on top. */
export function Poster({ video, children }: { video: Pick<VideoFile, 'poster'>; children?: ReactNode }) {
  return (
    <Theme ink>
      <Column background="surface" style={{ aspectRatio: 16 / 9, overflow: 'hidden' }}>
        {video.poster ? (
          <Picture picture={video.poster} alt="" thumb style={{ width: '100%', height: '100%' }} />
        ) : (
          <Guilloche pattern="band" left={0} right={0} top="30%" height="40%" opacity={0.4} />
        )}
        <Column align="center" justify="center" gap={12} padding={16} style={StyleSheet.absoluteFill}>
          {children}
        </Column>
      </Column>
    </Theme>
  );
}
