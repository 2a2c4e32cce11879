import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { fontFileFor, type Weight } from './font-files';

export type { Weight };

const opened = new Map<string, Font>();
const packages = createRequire(import.meta.url);

export function fontFor(grapheme: string, weight: Weight): Font {
  // `#fonts` leads the source to the font packages, and the built server to its own copies.
  const path = `#fonts/${fontFileFor(grapheme, weight)}`;
  let font = opened.get(path);
  if (!font) opened.set(path, (font = create(readFileSync(packages.resolve(path))) as Font));
  return font;
}
