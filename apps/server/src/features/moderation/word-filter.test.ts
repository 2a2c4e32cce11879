import { expect, test } from 'vitest';
import { wordFilter } from './word-filter';

const find = wordFilter('\uFEFFass\r\n\r\n Snake oil , scam*; a$$\n*\n骗子\nüble');

test.each([
  ['What an ASS!', 'ass'],
  ['a\u200bss', 'ass'],
  ['ａｓｓ', 'ass'],
  ['Assess the class, as a test', undefined],
  ['It is snake\n  oil.', 'Snake oil'],
  ['A snake in the oil', undefined],
  ['Scammers', 'scam*'],
  ['A dashcam', undefined],
  ['you a$$', 'a$$'],
  ['他是骗子吗', '骗子'],
  ['Uble Nachrede', 'üble'],
  ['', undefined],
])('in %j it finds %j', (text, entry) => expect(find(text)).toBe(entry));
