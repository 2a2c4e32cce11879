import { FieldSettings, hasOptions } from '@rollbook/contract/fields';
import type { ImportSettings, Survey } from '@rollbook/contract/imports';
import { MAX_FIELDS } from '@rollbook/contract/member-fields';
import type { Named } from '@rollbook/contract/schemas';
import { fold, invalid } from '#platform';
import type { Surroundings } from '../surroundings';
import { Column, guessTargets, MAX_WORDS, settleDateOrder } from './columns';
import { RowsByPerson } from './rows-by-person';
import { openTable } from './open-table';
import { rowReader, type Glossary } from './person';
import { meaningOf } from './words';

const STATUSES_SHOWN = 200;
const NAMING = ['name', 'firstName', 'lastName', 'email'];

/** Goes through a file once, learning its columns and whose rows are whose. */
export async function readList(bytes: Buffer, settings: ImportSettings, around: Surroundings) {
  const { headers, rows, sheet } = await openTable(bytes, settings.encoding);
  const targets =
    settings.targets?.length === headers.length ? settings.targets : guessTargets(headers, around.choices);
  const columns = headers.map(
    (header, at) =>
      new Column(header || `Column ${at + 1}`, targets[at] ?? 'skip', around.fields, around.today),
  );
  const reader = rowReader(columns);
  const people = new RowsByPerson();
  for await (const { line, cells } of rows()) {
    for (const [at, text] of cells.entries()) if (text) columns[at]?.see(text, line);
    people.add(line, cells, reader.identify(cells), reader.rowKeyOf(cells));
  }

  const wordsOf = (target: string) => [
    ...new Set(columns.flatMap((column) => (column.target === target ? [...column.words] : []))),
  ];
  const glossary: Glossary = {
    ...around,
    status: remembering(
      (word) => settings.statuses.find((one) => one.word === word)?.meaning ?? meaningOf(word),
    ),
    category: namer(settings.categories, around.categories),
    chapter: namer(settings.chapters, around.chapters),
  };
  const named = (target: 'category' | 'chapter') =>
    wordsOf(target)
      .slice(0, MAX_WORDS)
      .map((word) => ({ word, name: glossary[target](word) }))
      .filter(({ name }) => name.length <= 80);
  const survey: Survey = {
    sheet,
    columns: columns.map(({ header, samples, target, field, isNew }) => ({
      header,
      samples,
      target: field && !isNew ? `field:${field.id}` : target,
    })),
    statuses: wordsOf('status')
      .filter(({ length }) => length <= 200)
      .slice(0, STATUSES_SHOWN)
      .map((word) => ({ word, meaning: glossary.status(word) })),
    categories: named('category'),
    chapters: named('chapter'),
  };

  /** Throws what the user must settle before any row can be judged. Gives the fields to be made. */
  function settle() {
    if (people.isEmpty) throw invalid({ file: 'This list has a header, but no rows.' });
    if (!targets.some((target) => NAMING.includes(target)))
      throw invalid({
        targets: `No column is known to hold a name or an e-mail address. The headers are: ${headers.slice(0, 20).join(', ').slice(0, 400).toWellFormed()}.`,
      });
    const barred = columns.find(({ target }) => !around.choices.some(({ id }) => id === target));
    if (barred)
      throw invalid({
        targets: `${barred.header} is matched to something that is gone, or outside your duties.`,
      });
    for (const target of ['category', 'chapter'])
      if (wordsOf(target).length > MAX_WORDS)
        throw invalid({ targets: `The column for the ${target} has over ${MAX_WORDS} different values.` });
    settleDateOrder(columns, settings.dates);
    return defineNewFields(columns, around.fields.length);
  }

  return {
    survey,
    settle,
    people,
    read: (cells: string[]) => reader.read(cells, glossary),
  };
}

function remembering<Value>(lookUp: (word: string) => Value) {
  const known = new Map<string, Value>();
  return (word: string) =>
    (known.has(word) ? known.get(word) : known.set(word, lookUp(word)).get(word)) as Value;
}

/** Spellings that differ only in case or accents get one name: the community's own, or else the first in the file. */
function namer(renames: ImportSettings['categories'], existing: Named[]) {
  const spellings = new Map(existing.map(({ name }) => [fold(name), name]));
  return remembering((word) => {
    const name = renames.find((one) => one.word === word)?.name ?? word.replace(/\s+/g, ' ');
    if (!spellings.has(fold(name))) spellings.set(fold(name), name);
    return spellings.get(fold(name)) ?? name;
  });
}

function defineNewFields(columns: Column[], existing: number) {
  const fields = columns.flatMap(({ field, isNew, words, samples }) => {
    if (!field || !isNew || samples.length === 0) return [];
    if (hasOptions(field.kind)) field.options = [...words];
    // Too few or too many values to choose from.
    if (!FieldSettings.safeParse(field).success)
      Object.assign(field, { kind: field.kind === 'choices' ? 'longText' : 'text', options: [] });
    return field;
  });
  if (existing + fields.length > MAX_FIELDS)
    throw invalid({ targets: `There can be at most ${MAX_FIELDS} record fields.` });
  if (new Set(fields.map(({ label }) => fold(label))).size < fields.length)
    throw invalid({
      targets: 'Two new fields would have the same name. Leave one out, or rename its column.',
    });
  return fields;
}
