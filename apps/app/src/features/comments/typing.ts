import { mentionOf, withNames } from '@rollbook/contract/mentions';
import type { Named } from '@rollbook/contract/schemas';

/** Text as its writer sees it, with "@Ada Quill" where the server keeps an id. */
export interface Typed {
  text: string;
  mentions: Named[];
}

export const NOTHING_TYPED: Typed = { text: '', mentions: [] };

export const asTyped = ({ text, mentions }: Typed): Typed => ({ text: withNames(text, mentions), mentions });

export function asStored({ text, mentions }: Typed): string {
  // Longer names go first, so that "@Ann Lee" never takes a bite out of "@Ann Leeson". Namesakes take one place each.
  const byLength = [...mentions].sort((a, b) => b.name.length - a.name.length);
  return byLength.reduce((stored, { id, name }, index) => {
    const hasLaterNamesake = byLength.slice(index + 1).some((other) => other.name === name);
    return stored[hasLaterNamesake ? 'replace' : 'replaceAll'](`@${name}`, mentionOf(id));
  }, text);
}

/** The "@name" being typed where the text has just changed, and where it stands. */
export function mentionBeingTyped(before: string, after: string) {
  let caret = after.length;
  for (let old = before.length; old > 0 && caret > 0 && before[old - 1] === after[caret - 1]; old--) caret--;
  const q = /(?:^|\s)@([^\s@]{1,30}(?: [^\s@]{1,30})?)$/.exec(after.slice(0, caret))?.[1];
  return q ? { q, start: caret - q.length - 1, end: caret } : undefined;
}
