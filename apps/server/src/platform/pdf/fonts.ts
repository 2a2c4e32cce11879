import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

/** By script, so that a large font is read only once a document needs it. The first that fits is used. */
const FAMILIES: [RegExp, string][] = [
  ...['Arabic', 'Hebrew', 'Devanagari', 'Bengali', 'Tamil', 'Thai'].map((script): [RegExp, string] => [
    new RegExp(`^\\p{Script=${script}}`, 'u'),
    script,
  ]),
  [/^[\u060c\u061b\u061f\u0640]/u, 'Arabic'],
  [/^\p{Script=Hangul}/u, 'KR'],
  [/^[\p{Script=Han}\u3000-\u312f\uff00-\uffef]/u, 'SC'],
];
const STYLES = { regular: '400Regular', bold: '600SemiBold' };

const opened = new Map<string, Font>();
const packages = createRequire(import.meta.url);

export function fontFor(grapheme: string, weight: Weight): Font {
  const family = FAMILIES.find(([script]) => script.test(grapheme))?.[1] ?? '';
  const name = `@expo-google-fonts/noto-sans${family && `-${family.toLowerCase()}`}`;
  const path = `${name}/${STYLES[weight]}/NotoSans${family}_${STYLES[weight]}.ttf`;
  let font = opened.get(path);
  if (!font) opened.set(path, (font = create(readFileSync(packages.resolve(path))) as Font));
  return font;
}
