// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
// Accents, and the vowel points of Hebrew and Arabic. The marks of Indic scripts are letters, and stay.
const OPTIONAL_MARKS = /(?=\p{M})[\u0300-\u06ff]/gu;
const WORD = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{M}\p{N}]){1,40}/gu;
// Most text is plain, and gives the same words several times as fast this way.
const IS_ASCII = /^[ -~]*$/;
const ASCII_WORD = /[a-z0-9]{1,40}/g;

/** Text without case or accents. Both engines compare it as bytes, and so agree on order and on matches. */
export const fold = (text: string) =>
  IS_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_FORMS[letter] ?? letter);

/** The distinct words that text is found by. Chinese has no spaces, so each character is a word. */
export const searchWords = (text: string) => [
  ...new Set(IS_ASCII.test(text) ? text.toLowerCase().match(ASCII_WORD) : fold(text).match(WORD)),
];

/** A search looks for no more words than this. */
export const MAX_SEARCH_WORDS = 8;

/** The words of a search, the longest first. */
export const prefixesIn = (q = '') =>
  searchWords(q)
    .slice(0, MAX_SEARCH_WORDS)
    .sort((a, b) => b.length - a.length);

/** Sorts after every word that starts with `prefix`, so that a prefix search is a range of an index. */
export const afterPrefix = (prefix: string) => `${prefix}\u{10FFFF}`;
