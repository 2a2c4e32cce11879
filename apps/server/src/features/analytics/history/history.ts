import { parse, stringify, validate } from 'uuid';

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
  | 'messaged'
  | 'duesPaid'
  | 'otherPaid'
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

const BLOCK_BITS = 12;
const BLOCK = 2 ** BLOCK_BITS;
const ID_BYTES = 16;

/** A number for each row. Rows of one kind lie together, so a column takes no room for kinds that leave it at zero. */
class Column {
  readonly #blocks: (Uint8Array | Int32Array | Float64Array | undefined)[] = [];

  constructor(private readonly Block: new (length: number) => Uint8Array | Int32Array | Float64Array) {}

  at(row: number) {
    return this.#blocks[row >> BLOCK_BITS]?.[row & (BLOCK - 1)] ?? 0;
  }

  set(row: number, value: number) {
    if (value !== 0) (this.#blocks[row >> BLOCK_BITS] ??= new this.Block(BLOCK))[row & (BLOCK - 1)] = value;
  }
}

/** Numbers each text once. Zero stands for none. */
class Numbered {
  readonly texts = [''];
  readonly #numbers = new Map([['', 0]]);

  add(text: string) {
    let number = this.#numbers.get(text);
    if (number === undefined) this.#numbers.set(text, (number = this.texts.push(text) - 1));
    return number;
  }

  textOf(number: number) {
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
  readonly isAdmitted = new Column(Int32Array);

  /** By row. */
  readonly person = new Column(Int32Array);
  readonly until = new Column(Int32Array);
  readonly group = new Column(Int32Array);
  readonly value = new Column(Float64Array);
  readonly #day = new Column(Int32Array);
  readonly #subject = new Column(Uint8Array);

  readonly #days = new Numbered();
  readonly #rows: Partial<Record<Kind, Map<string, number[]>>> = {};

  constructor(
    readonly asOf: string,
    readonly today: string,
  ) {}

  addPerson({ id, chapterId, categoryId, stage }: Person) {
    const person = this.people.add(id);
    this.chapter.set(person, this.chapters.add(chapterId ?? ''));
    this.category.set(person, this.categories.add(categoryId ?? ''));
    this.isAdmitted.set(person, Number(stage === 'admitted'));
  }

  add(kind: Kind, { day, until, personId, value, group, subjectId }: Happening) {
    const row = this.size++;
    const days = (this.#rows[kind] ??= new Map<string, number[]>());
    if (!days.get(day)?.push(row)) days.set(day, [row]);
    this.#day.set(row, this.#days.add(day));
    if (personId) this.person.set(row, this.people.add(personId));
    if (until) this.until.set(row, dayAsNumber(until));
    if (value) this.value.set(row, value);
    if (group) this.group.set(row, this.groups.add(group));
    if (subjectId && validate(subjectId))
      parse(subjectId).forEach((byte, at) => this.#subject.set(row * ID_BYTES + at, byte));
  }

  /** The rows of each kind and day, the latest day first. */
  rowsBetween(kinds: Kind[], from: string, to: string) {
    const found: [string, number[]][] = [];
    for (const kind of kinds)
      this.#rows[kind]?.forEach((rows, day) => from <= day && day <= to && found.push([day, rows]));
    return found.sort(([a], [b]) => Number(a < b) - Number(a > b)).map(([, rows]) => rows);
  }

  read(row: number) {
    const subject = Uint8Array.from({ length: ID_BYTES }, (_, at) => this.#subject.at(row * ID_BYTES + at));
    return {
      day: this.#days.textOf(this.#day.at(row)),
      personId: this.people.textOf(this.person.at(row)),
      group: this.groups.textOf(this.group.at(row)),
      value: this.value.at(row),
      subjectId: subject.some(Boolean) ? stringify(subject) : null,
    };
  }
}
