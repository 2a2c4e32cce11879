import createBidi from 'bidi-js';
import type { Font } from 'fontkit';
import { fontFor, type Weight } from './fonts';

const bidi = createBidi();
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });
const SHAPED_RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export const graphemesOf = (text: string) => Array.from(graphemes.segment(text), ({ segment }) => segment);

export const directionOf = (paragraph: string) =>
  bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';

/** A line as pieces of one font and one direction each, from left to right. */
export function runsOf(line: string, weight: Weight, direction: 'ltr' | 'rtl') {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const order = bidi.getReorderedIndices(line, embedding);
  const runs: { font: Font; level: number; place: number; parts: string[] }[] = [];
  for (const { segment, index } of graphemes.segment(line)) {
    const [font, level = 0] = [fontFor(segment, weight), embedding.levels[index]];
    const part = (level % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment;
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.parts.push(part);
    else runs.push({ font, level, place: order.indexOf(index), parts: [part] });
  }
  return runs
    .sort((a, b) => a.place - b.place)
    .map(({ font, level, parts }) => {
      // The shaper turns a run around by its script alone, which is wrong for digits and punctuation.
      const isTurnedRightly = SHAPED_RIGHT_TO_LEFT.test(parts.join('')) === (level % 2 === 1);
      return { font, text: (isTurnedRightly ? parts : parts.reverse()).join('') };
    });
}
