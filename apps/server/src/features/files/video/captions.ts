import type { Input } from '@rollbook/contract/operation';
import type { Cue, videoFiles } from '@rollbook/contract/video-files';
import { forbidden, invalid, type Member, type Tx } from '#platform';
import { openVideo } from './access';

const TIME = String.raw`((?:\d{1,3}:)?\d{1,2}:\d\d[.,]\d{1,3})`;
const TIMING = new RegExp(`^${TIME} *--> *${TIME}`);
const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  nbsp: '\u00a0',
  lrm: '\u200e',
  rlm: '\u200f',
};

const secondsIn = (time: string) =>
  time
    .replace(',', '.')
    .split(':')
    .reduce((sum, part) => sum * 60 + Number(part), 0);

const withoutMarkup = (line: string) =>
  line
    .replace(/<[^<>]*>/g, '')
    .replace(/&(amp|lt|gt|nbsp|lrm|rlm);/g, (_, name: string) => ENTITIES[name] ?? '');

/** WebVTT and SRT share the shape of a cue: a line with its times, then its words up to an empty line. */
function readCues(file: string) {
  const cues: Cue[] = [];
  let open: Cue | undefined;
  for (const line of file.split(/\r\n?|\n/).map((typed) => typed.trim())) {
    const [, from, to] = TIMING.exec(line) ?? [];
    if (from && to) cues.push((open = { from: secondsIn(from), to: secondsIn(to), text: '' }));
    else if (line === '') open = undefined;
    else if (open) open.text += (open.text && '\n') + withoutMarkup(line);
  }
  return cues.filter(({ from, to, text }) => text && from < to).sort((a, b) => a.from - b.from);
}

export async function setCaptions(tx: Tx<Member>, { id, text }: Input<typeof videoFiles.setCaptions>) {
  if (!(await openVideo(tx, id)).mayEdit) throw forbidden();
  if (text?.includes('\uFFFD'))
    throw invalid({ text: 'Some letters in this file cannot be read. Save it as UTF-8.' });
  const cues = text === null ? null : readCues(text);
  if (cues?.length === 0)
    throw invalid({ text: 'This file has no captions. Choose a WebVTT (.vtt) or SRT file.' });

  await tx.db
    .updateTable('videoFiles')
    .set({ hasCaptions: cues !== null })
    .where('id', '=', id)
    .execute();
  await tx.db.deleteFrom('videoCaptions').where('id', '=', id).execute();
  if (cues) await tx.db.insertInto('videoCaptions').values({ id, cues }).execute();
}
