export type Weight = 'regular' | 'bold';

/** By script, so that a large font is read only once a document needs it. The first that fits is used. */
const FAMILIES: [RegExp, string][] = [
  ...['Arabic', 'Hebrew', 'Devanagari', 'Bengali', 'Tamil', 'Thai'].map((script): [RegExp, string] => [
    new RegExp(`^\\p{Script=${script}}`, 'u'),
    `Sans ${script}`,
  ]),
  [/^[\u060c\u061b\u061f\u0640]/u, 'Sans Arabic'],
  [/^\p{Script=Hangul}/u, 'Sans KR'],
  [/^[\p{Script=Han}\u3000-\u312f\uff00-\uffef]/u, 'Sans SC'],
  // ©, ® and ™ count as pictures too, but belong with the text around them.
  [/^(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}]|\u20e3/u, 'Emoji'],
];
const USUAL_FAMILY = 'Sans';
const STYLES = { regular: '400Regular', bold: '600SemiBold' };

const fileOf = (family: string, style: string) =>
  `noto-${family.toLowerCase().replace(' ', '-')}/${style}/Noto${family.replace(' ', '')}_${style}.ttf`;

export const fontFileFor = (grapheme: string, weight: Weight) =>
  fileOf(FAMILIES.find(([script]) => script.test(grapheme))?.[1] ?? USUAL_FAMILY, STYLES[weight]);

/** All that the server needs of the font packages, which hold nine weights each. */
export const fontFiles = () =>
  [USUAL_FAMILY, ...new Set(FAMILIES.map(([, family]) => family))].flatMap((family) =>
    Object.values(STYLES).map((style) => fileOf(family, style)),
  );
