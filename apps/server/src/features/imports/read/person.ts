import { checkValues, type FieldValue, type FieldValues } from '@rollbook/contract/fields';
import type { Meaning, Target } from '@rollbook/contract/imports';
import { Amount, parseAmount } from '@rollbook/contract/money';
import { Email } from '@rollbook/contract/schemas';
import { FOR_LIFE } from '#features/members';
import type { Column } from './columns';
import { answerOf } from './words';

/** What a file says of someone. Whatever it leaves empty is missing here. */
export interface Person {
  name?: string;
  email?: string;
  phone?: string;
  address?: string;
  number?: string;
  category?: string;
  chapter?: string;
  status?: Meaning | 'unknown';
  joinedOn?: string;
  /** The one that ends first comes first. */
  terms: { category?: string; startsOn?: string; endsOn: string }[];
  /** The first day of a term that has no last. */
  openFrom?: string;
  optedOut?: boolean;
  notes?: string[];
  values?: FieldValues;
  balance?: number;
  credits?: { kindId: string; hours: number; on?: string }[];
}

/** Why a row cannot be used. It is no `Error`, which would cost a stack trace for each of 100,000 bad rows. */
export class Fault {
  constructor(readonly message: string) {}
}

export interface Glossary {
  currency: string;
  today: string;
  status: (word: string) => Meaning | null;
  category: (word: string) => string;
  chapter: (word: string) => string;
}

const LONGEST = Object.entries({ name: 200, phone: 40, address: 500, number: 40, category: 80, chapter: 80 });
const SUMS_UP = /^(grand |sub-?)?totals?( members)?[:\d ]*$/i;
const NO_ADDRESS = /^[-–—?.\s(]*(0|n\/?a|none|nil|null|unknown|no( e-?mail)?( address)?)?[.)]*$/i;
const LONGEST_NOTE = 20_000;

const oneLine = (text: string | undefined) => text?.replace(/\s\s+|[^\S ]/g, ' ');
const addressIn = (text = '') =>
  NO_ADDRESS.test(text) ? undefined : text.replace(/^mailto:|^[^<]*<|>$|[;,.]$/gi, '').toLowerCase();
const quoted = (text: string) => `"${text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text}"`;

export function rowReader(columns: Column[]) {
  const places = new Map<Target, number[]>();
  for (const [at, { target }] of columns.entries()) places.set(target, [...(places.get(target) ?? []), at]);
  const all = (cells: string[], target: Target) =>
    places
      .get(target)
      ?.map((at) => cells[at] ?? '')
      .filter(Boolean) ?? [];
  const first = (cells: string[], target: Target) =>
    oneLine(cells[places.get(target)?.find((at) => cells[at]) ?? cells.length]);

  /** Enough to tell whose row it is. */
  function identify(cells: string[]) {
    const parts = (['firstName', 'middleName', 'lastName'] as const).map((part) => first(cells, part));
    return {
      name: first(cells, 'name') ?? (parts.filter(Boolean).join(' ') || undefined),
      email: addressIn(first(cells, 'email')),
      number: first(cells, 'number')?.replace(/^'|^="(.*)"$/, '$1'),
      phone: first(cells, 'phone'),
      address: all(cells, 'address').join('\n') || undefined,
    };
  }

  function read(cells: string[], glossary: Glossary): Person | Fault {
    if (cells.length > columns.length)
      return new Fault(
        'This row has more cells than the header. Put quotation marks around text that holds the separator.',
      );
    const person: Person = Object.assign(identify(cells), { terms: [] });
    if (!person.name && !person.email) return new Fault('This row has neither a name nor an e-mail address.');
    // Brought in without it, they would get no bills, and their mended row would make a second record.
    if (person.email && !Email.safeParse(person.email).success)
      return new Fault(`${quoted(person.email)} is not an e-mail address. Mend it, or empty the cell.`);

    if (!person.email && SUMS_UP.test(person.name ?? ''))
      return new Fault('This looks like a total, not a person.');

    const days: Days = {};
    for (const [at, text] of cells.entries()) {
      const column = columns[at];
      const problem = text && column && readCell(column, text, { person, days, glossary });
      if (problem) return new Fault(`${column.header}: ${quoted(text)} ${problem}`);
    }
    const { joinedOn, startsOn, expiresOn: endsOn } = days;
    if (endsOn) person.terms.push({ category: person.category, startsOn, endsOn });
    for (const credit of person.credits ?? []) credit.on = days.creditsOn;
    Object.assign(person, { joinedOn, openFrom: endsOn ? undefined : startsOn });

    for (const [key, most] of LONGEST)
      if ((person[key as 'name']?.length ?? 0) > most)
        return new Fault(`The ${key} is longer than ${most} characters.`);
    if ((days.creditsOn ?? '') > glossary.today) return new Fault('The credits are dated in the future.');
    if (joinedOn && joinedOn > glossary.today) return new Fault('The joining date is in the future.');
    if (endsOn && (startsOn ?? joinedOn ?? '') > endsOn)
      return new Fault('The membership expires before it starts.');
    if (person.status === 'unknown' && !endsOn)
      return new Fault(
        `The status ${quoted(first(cells, 'status') ?? '')} is not known, and there is no expiry to go by.`,
      );
    return person;
  }

  return { identify, read, rowKeyOf: (cells: string[]) => first(cells, 'rowKey') };
}

type Days = Partial<Record<Target, string>>;

/** Puts a cell where it belongs, or says what is wrong with it. */
function readCell(
  column: Column,
  text: string,
  { person, days, glossary }: { person: Person; days: Days; glossary: Glossary },
) {
  const { target, dates, field } = column;
  if (field) {
    const { values, problems } = checkValues([field], { [field.id]: valueOf(column, text) });
    person.values = Object.assign(values, person.values);
    return problems[0] && `cannot be used. ${problems[0][1]}`;
  }
  if (dates) {
    const day = target === 'expiresOn' && answerOf(text) === 'never' ? FOR_LIFE : dates.dayOf(text);
    if (!day || day < '1900' || (day >= '3000' && day !== FOR_LIFE))
      return 'is not a date. Write it as 2027-12-31.';
    days[target] ??= day;
  } else if (target.startsWith('credits:')) {
    const hours = /^\d{1,4}([.,]\d\d?)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
    if (!Number.isInteger(hours * 4)) return 'is not a number of hours in quarters, such as 7.25.';
    if (hours > 0) (person.credits ??= []).push({ kindId: target.slice('credits:'.length), hours });
  } else if (target === 'balance') {
    const reading = parseAmount(text.replace(/^(\D*)[-−(]|\)$/g, '$1'), glossary.currency);
    if (!('amount' in reading) || !Amount.safeParse(reading.amount).success)
      return 'is not an amount, or can be read in two ways.';
    person.balance = /[-−(]/.test(text) ? -reading.amount : reading.amount;
  } else if (target === 'optedIn') {
    if (!answerOf(text)) return 'is neither yes nor no.';
    person.optedOut ||= answerOf(text) !== 'yes';
  }
  // Other products say these two with a date or a reason as often as with a yes.
  else if (target === 'optedOut') person.optedOut ||= answerOf(text) !== 'no';
  else if (target === 'deceased' && answerOf(text) !== 'no') person.status = 'died';
  else if (target === 'status') person.status ??= glossary.status(text) ?? 'unknown';
  else if (target === 'category' || target === 'chapter') person[target] ??= glossary[target](text);
  else if (target === 'notes') {
    if (text.length > LONGEST_NOTE) return `is longer than ${LONGEST_NOTE.toLocaleString('en')} characters.`;
    (person.notes ??= []).push(text);
  }
  return undefined;
}

function valueOf({ field, dates }: Column, text: string): FieldValue {
  const option = (typed: string) =>
    field?.options.find((each) => each === typed) ??
    field?.options.find((each) => each.toLowerCase() === typed.trim().toLowerCase());
  switch (field?.kind) {
    case 'date':
      return dates?.dayOf(text) ?? text;
    case 'yesNo':
      return answerOf(text) ? answerOf(text) === 'yes' : text;
    case 'choice':
      return option(text) ?? text;
    case 'choices':
      return text
        .split('\n')
        .flatMap((line) => option(line) ?? line.split(/[,;|]/).map((part) => option(part) ?? part));
    default:
      return field?.kind === 'text' ? text.replaceAll('\n', ' ') : text;
  }
}

/** Several rows of one person as one. The row that ends last has the last word. */
export function merge(rows: Person[]): Person {
  if (rows[0] && rows.length === 1) return rows[0];
  const endOf = ({ terms, status }: Person) => terms[0]?.endsOn ?? (status === 'active' ? FOR_LIFE : '');
  const ordered = rows.toSorted((a, b) => endOf(a).localeCompare(endOf(b)));
  return {
    ...Object.fromEntries(
      ordered.flatMap((row) => Object.entries(row).filter(([, value]) => value !== undefined)),
    ),
    ...(rows.some(({ status }) => status === 'died') && { status: 'died' }),
    joinedOn: rows.map(({ joinedOn }) => joinedOn).sort()[0],
    terms: ordered.flatMap(({ terms }) => terms),
    optedOut: rows.some(({ optedOut }) => optedOut),
    notes: [...new Set(ordered.flatMap(({ notes = [] }) => notes))],
    values: Object.assign({}, ...ordered.map(({ values }) => values)) as FieldValues,
  };
}
