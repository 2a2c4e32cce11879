import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import sharp from 'sharp';

const PUBLIC = 'apps/app/public';
const GENERATED = `${PUBLIC}/generated`;
/** The legacy build is the one that runs on browsers more than a few months old. */
const PDF_JS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
  'LICENSE',
];
const { resolve } = createRequire(new URL('../apps/app/', import.meta.url));

/** Puts what the web app takes from packages beside it, so that it asks no other host for anything. */
export async function generateWebAssets() {
  await mkdir(GENERATED, { recursive: true });
  const sheets = await Promise.all(
    ['@fontsource-variable/ibm-plex-sans/wght.css', '@fontsource/ibm-plex-mono/500.css'].map(copyFonts),
  );
  await writeFile(`${GENERATED}/fonts.css`, sheets.join('\n'));
  await cp(resolve('zxing-wasm/reader/zxing_reader.wasm'), `${GENERATED}/zxing_reader.wasm`);
  for (const size of [192, 512])
    await sharp(`${PUBLIC}/icon.svg`).resize(size).toFile(`${GENERATED}/icon-${size}.png`);
  for (const part of PDF_JS) {
    const source = join(dirname(resolve('pdfjs-dist/package.json')), part);
    await cp(source, `${GENERATED}/pdfjs/${basename(part)}`, { recursive: true });
  }
}

async function copyFonts(sheet: string) {
  const css = await readFile(resolve(sheet), 'utf8');
  for (const [font] of css.matchAll(/files\/[\w-]+\.woff2/g))
    await cp(join(dirname(resolve(sheet)), font), join(GENERATED, font));
  return css;
}
