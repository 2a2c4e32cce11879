import { useEffect } from 'react';
import type { CaptionsProps } from './captions';

export const ARE_IN_THE_PLAYER = true;

/** A cue's text is read as markup. */
const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** The browser draws them, in fullscreen too and as its user has styled them. */
export function Captions({ cues, shown, view }: CaptionsProps) {
  useEffect(() => {
    const video = view.current?.nativeRef.current as HTMLVideoElement;
    const track = video.textTracks[0] ?? video.addTextTrack('captions', 'Captions');
    const added = cues.map(({ from, to, text }) => new VTTCue(from, to, escaped(text)));
    for (const cue of added) track.addCue(cue);
    Object.assign(track, { mode: shown ? 'showing' : 'hidden' });
    return () => added.forEach((cue) => track.removeCue(cue));
  }, [cues, shown, view]);
  return null;
}
