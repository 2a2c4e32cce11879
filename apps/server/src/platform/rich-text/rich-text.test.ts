import { RichText } from '@rollbook/contract/rich-text';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRichText } from './parse';
import { richTextToHtml, richTextToPlain } from './render';

const NOTICE = `## Annual meeting
Doors open at **six, *sharp***.
Read [the agenda](https://example.org/agenda?a=1&b=2).

3. Accounts
   - Audit
4. Elections

> Q&A follows`;

test('headings, emphasis, links, lists and quotes become a plain tree', () => {
  expect(toRichText(NOTICE)).toEqual([
    { kind: 'heading', spans: [{ text: 'Annual meeting' }] },
    {
      kind: 'paragraph',
      spans: [
        { text: 'Doors open at ' },
        { text: 'six, ', bold: true },
        { text: 'sharp', bold: true, italic: true },
        { text: '.\nRead ' },
        { text: 'the agenda', href: 'https://example.org/agenda?a=1&b=2' },
        { text: '.' },
      ],
    },
    {
      kind: 'list',
      items: [
        { number: 3, depth: 0, spans: [{ text: 'Accounts' }] },
        { number: null, depth: 1, spans: [{ text: 'Audit' }] },
        { number: 4, depth: 0, spans: [{ text: 'Elections' }] },
      ],
    },
    { kind: 'quote', spans: [{ text: 'Q&A follows' }] },
  ]);
});

test('the two parts of a mail say the same', () => {
  const text = toRichText(NOTICE);
  expect(richTextToPlain(text)).toBe(
    'Annual meeting\n\nDoors open at six, sharp.\nRead the agenda (https://example.org/agenda?a=1&b=2).\n\n3. Accounts\n  • Audit\n4. Elections\n\nQ&A follows',
  );
  expect(richTextToHtml(text)).toContain('<a href="https://example.org/agenda?a=1&amp;b=2">the agenda</a>');
  expect(richTextToHtml(text)).toContain('Q&amp;A follows</blockquote>');
});

test.each([
  '<script>alert(1)</script>',
  'a <b onclick="x">b</b> &amp; c',
  '[press](javascript:alert(1))',
  '[press](/c/other/admin)',
  '![picture](https://example.org/pixel.png)',
  '`code`',
])('%s stays text', (typed) => {
  const text = toRichText(typed);
  expect(richTextToPlain(text)).toBe(typed);
  expect(richTextToHtml(text)).toMatch(/^<p [^>]*>[^<>]*<\/p>$/);
});

test.each(['>', '- ', '**'])('thousands of nested %s lose no word', (mark) => {
  const typed = `${mark.repeat(4000)}word${mark === '**' ? mark.repeat(4000) : ''}`;
  expect(richTextToPlain(toRichText(typed))).toContain('word');
});

test('whatever is typed fits the contract and makes only known elements', () => {
  const piece = fc.constantFrom(
    ...'*_#>-[]()<>"\n\\ a'.split(''),
    '1. ',
    'https://x.org',
    'javascript:',
    '<img ',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      const html = richTextToHtml(RichText.parse(toRichText(pieces.join(''))));
      expect(html).not.toMatch(
        /<(?!\/?(p|h2|h3|blockquote|ul|ol|li|strong|em|br|a)\b)|href="(?!http|mailto)/,
      );
    }),
  );
});
