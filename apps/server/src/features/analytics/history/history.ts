import { setImmediate } from 'node:timers/promises';
import { Column } from './columns';
import { Ledger } from './ledger';

export type Kind =
  | 'onRoll'
  | 'joined'
  | 'returned'
  | 'lapsed'
  | 'termEnded'
  | 'inGrace'
  | 'renewalDue'
  | 'applied'
  | 'undecided'
  | 'posted'
  | 'commented'
  | 'reacted'
  | 'watched'
  | 'attended'
  | 'studied'
  | 'tookPart'
  | 'messaged'
  | 'paid'
  | 'refunded'
  | 'owed'
  | 'enrolled'
  | 'completed'
  | 'rated'
  | 'credited';

interface Happening {
  day: string;
  /** For what lasts: the first day on which it no longer held. */
  until?: string;
  personId?: string;
  value?: number;
  group?: string;
  subjectId?: string;
}

interface Person {
  id: string;
  chapterId: string | null;
  categoryId: string | null;
  stage: string;
}

const WAYS_TO_TAKE_PART = new Set<Kind>([
  'posted',
  'commented',
  'reacted',
  'watched',
  'attended',
  'enrolled',
  'studied',
  'completed',
]);

/** Numbers each text once. Zero stands for none. */
class Numbered {
  readonly texts = [''];
  readonly #numbers = new Map([['', 0]]);

  add(text: string) {
    let number = this.#numbers.get(text);
    if (number === undefined) this.#numbers.set(text, (number = this.texts.push(text) - 1));
    return number;
  }

  /** Nothing more will be added. */
  seal() {
    this.#numbers.clear();
  }

  textOf(number = 0) {
    return this.texts[number] ?? '';
  }
}

export const dayAsNumber = (day: string) => Number(day.replaceAll('-', ''));

/** All that has happened in a community, as of one moment, packed tightly enough to hold millions of rows. */
export class History {
  size = 0;
  readonly people = new Numbered();
  readonly chapters = new Numbered();
  readonly categories = new Numbered();
  readonly groups = new Numbered();

  /** By person. */
  readonly chapter = new Column(Int32Array);
  readonly category = new Column(Int32Array);
  readonly #isAdmitted = new Column(Int32Array);

  readonly #ledgers: Partial<Record<Kind, Ledger>> = {};

  constructor(
    readonly asOf: string,
    readonly today: string,
  ) {}

  ledgerOf(kind: Kind) {
    return (this.#ledgers[kind] ??= new Ledger());
  }

  addPerson({ id, chapterId, categoryId, stage }: Person) {
    const person = this.people.add(id);
    this.chapter.set(person, this.chapters.add(chapterId ?? ''));
    this.category.set(person, this.categories.add(categoryId ?? ''));
    this.#isAdmitted.set(person, Number(stage === 'admitted'));
  }

  add(kind: Kind, { day, until, personId, value, group, subjectId }: Happening) {
    this.size++;
    const person = this.people.add(personId ?? '');
    if (WAYS_TO_TAKE_PART.has(kind) && this.#isAdmitted.values[person]) {
      const tookPart = this.ledgerOf('tookPart');
      tookPart.person.set(tookPart.addRow(day), person);
    }
    const ledger = this.ledgerOf(kind);
    const row = ledger.addRow(day);
    if (subjectId) ledger.subject.set(row, subjectId);
    ledger.person.set(row, person);
    if (until) ledger.until.set(row, dayAsNumber(until));
    if (value) ledger.value.set(row, value);
    if (group) ledger.group.set(row, this.groups.add(group));
  }

  async seal() {
    this.people.seal();
    for (const ledger of Object.values(this.#ledgers)) {
      ledger.seal();
      await setImmediate();
    }
  }

  read(ledger: Ledger, row: number) {
    return {
      day: ledger.dayOf(row),
      personId: this.people.textOf(ledger.person.values[row]),
      group: this.groups.textOf(ledger.group.values[row]),
      value: ledger.value.values[row] ?? 0,
      subjectId: ledger.subject.get(row),
    };
  }
}
