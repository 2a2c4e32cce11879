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

const fileOf = (family: string, style: string) =>
  `noto-sans${family && `-${family.toLowerCase()}`}/${style}/NotoSans${family}_${style}.ttf`;

export const fontFileFor = (grapheme: string, weight: Weight) =>
  fileOf(FAMILIES.find(([script]) => script.test(grapheme))?.[1] ?? '', STYLES[weight]);

/** All that the server needs of the font packages, which hold nine weights each. */
export const fontFiles = () =>
  ['', ...new Set(FAMILIES.map(([, family]) => family))].flatMap((family) =>
    Object.values(STYLES).map((style) => fileOf(family, style)),
  );
