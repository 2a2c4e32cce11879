import { MENTION } from '@rollbook/contract/mentions';
import { fold } from '#platform';

/** A word, or any other single sign. Scripts that put no space between words go by the character. */
const TOKEN = /(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])[\p{L}\p{M}\p{N}])+|\S/gu;
const INVISIBLE = /\p{Cf}/gu;

const spaced = (text: string) => ` ${fold(text).replace(INVISIBLE, '').match(TOKEN)?.join(' ') ?? ''} `;

/** Makes the function that gives the first entry of a list that a text holds as whole words. */
export function wordFilter(list: string) {
  const entries = list
    .split(/[\r\n,;]/)
    .map((typed) => {
      const entry = typed.trim();
      return { entry, sought: entry.endsWith('*') ? spaced(entry.slice(0, -1)).trimEnd() : spaced(entry) };
    })
    .filter(({ sought }) => sought.trim());
  return (text: string) => {
    if (entries.length === 0) return undefined;
    const said = spaced(text.replace(MENTION, ' '));
    return entries.find(({ sought }) => said.includes(sought))?.entry;
  };
}
