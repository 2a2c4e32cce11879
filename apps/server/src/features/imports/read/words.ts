import type { BuiltInTarget, Meaning } from '@rollbook/contract/imports';
import { fold } from '#platform';
import vocabulary from './vocabulary.json' with { type: 'json' };

/** The same for words that differ only in case, accents, spaces or punctuation. */
export const keyOf = (words: string) => fold(words).replace(/[^\p{L}\p{M}\p{N}#]/gu, '');

function byWord<Value extends string>(...tables: Record<string, string[]>[]) {
  const entries = tables.flatMap((table) => Object.entries(table));
  return new Map(entries.flatMap(([value, words]) => words.map((word) => [keyOf(word), value as Value])));
}

type Sense = BuiltInTarget | 'organization' | 'credits';

const SENSES = byWord<Sense>(...Object.values(vocabulary.headers));
const MEANINGS = byWord<Meaning>(vocabulary.statuses);
const ANSWERS = byWord<'yes' | 'no' | 'never'>({
  yes: vocabulary.yes,
  no: vocabulary.no,
  never: vocabulary.never,
});
const LAST_RESORTS = new Set(vocabulary.lastResorts.map(keyOf));

/** A remark in brackets, as in "Joined (dd/mm/yyyy)", is tried both ways. */
export const senseOf = (header: string) =>
  SENSES.get(keyOf(header)) ?? SENSES.get(keyOf(header.replace(/[([].*/s, '')));
export const meaningOf = (status: string) => MEANINGS.get(keyOf(status)) ?? null;
export const answerOf = (text: string) => ANSWERS.get(keyOf(text));

/** What each header means among the others. A vague one, such as "ID", gives way to one that says more. */
export function sensesOf(headers: string[]) {
  const keys = headers.map(keyOf);
  const exceptions = vocabulary.exceptions
    .filter(({ knownBy }) => knownBy.some((sign) => keys.includes(keyOf(sign))))
    .flatMap((product) => Object.entries(product.headers) as [string, Sense][]);
  const senses = headers.map(
    (header, at) => exceptions.find(([name]) => keyOf(name) === keys[at])?.[1] ?? senseOf(header),
  );
  const certain = senses.filter((_, at) => !LAST_RESORTS.has(keys[at] ?? ''));
  const hasParts = certain.includes('firstName');
  return senses.map((sense, at) => {
    if (LAST_RESORTS.has(keys[at] ?? '') && (certain.includes(sense) || (sense === 'name' && hasParts)))
      return undefined;
    return sense === 'name' && keys[at] === 'name' && hasParts && !certain.includes('lastName')
      ? 'lastName'
      : sense;
  });
}
