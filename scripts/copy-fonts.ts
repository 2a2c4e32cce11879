import { statSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fontFiles } from '../apps/server/src/platform/pdf/font-files';

const differ = (source: string, copy: string) =>
  statSync(source).size !== statSync(copy, { throwIfNoEntry: false })?.size;

/** Puts the fonts of PDFs, with their licences, beside the built server. */
export async function copyFonts() {
  const packages = createRequire(import.meta.url);
  const licences = fontFiles().map((file) => file.replace(/\/.*/, '/LICENSE_FONT'));
  for (const file of new Set([...fontFiles(), ...licences]))
    await cp(packages.resolve(`@expo-google-fonts/${file}`), `dist/fonts/${file}`, { filter: differ });
}
