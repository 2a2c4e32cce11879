import type { Random } from './random';

export const SYLLABLES =
  'al ber co dan el fer gu ha in jo ka len mor ni os par qui ros sa tor ul van wes yo zhu ström ová'.split(
    ' ',
  );

const COMMON = 'the and of to a in is bridge for that with design'.split(' ');
const VOCABULARY = SYLLABLES.flatMap((first) =>
  SYLLABLES.flatMap((second) => SYLLABLES.map((third) => third + second + first)),
);

/** Nonsense with the spread of real language: a few words are everywhere, and most are rare. */
export const inventSentence = (random: Random, words: number) =>
  Array.from({ length: words }, () => random.popular(random.chance(0.4) ? COMMON : VOCABULARY)).join(' ');
