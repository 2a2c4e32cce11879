import { readFileSync } from 'node:fs';

/** Each MP4 lasts 20 seconds, and the WebM two. */
export const readClip = (name: `beam-${1 | 2 | 3}.mp4` | 'beam.webm' = 'beam-1.mp4') =>
  readFileSync(new URL(name, import.meta.url));

export const CAPTIONS = `WEBVTT

00:00.000 --> 00:08.000
A beam rests on two supports.

00:08.000 --> 00:20.000
Each mode has a shape and a frequency of its own.
`;
