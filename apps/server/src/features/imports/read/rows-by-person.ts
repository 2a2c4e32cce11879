import { fold } from '#platform';
import type { Person } from './person';

const LONG_LIST = 5000;

type Identity = Pick<Person, 'name' | 'email' | 'number' | 'phone' | 'address'>;

/** Cells are kept as one string a row, which takes a fraction of the memory. */
export interface KeptRow {
  line: number;
  text: string;
  /** The earlier row whose number it has, if that is someone else's. */
  clashesWith?: number;
}

/** No cell holds it. */
const BETWEEN_CELLS = '\0';

export const cellsOf = ({ text }: KeptRow) => text.split(BETWEEN_CELLS);

interface Group {
  number: string | undefined;
  name: string;
  email: string;
  rows: KeptRow[];
}

/** Gathers the rows of a file by person: by number, else by e-mail address and name. */
export class RowsByPerson {
  readonly #groups = new Map<string, Group>();
  readonly #firstLineOfAddress = new Map<string, number>();

  add(
    line: number,
    cells: string[],
    { number, email = '', phone, address, ...who }: Identity,
    rowKey?: string,
  ) {
    const name = fold(who.name ?? '');
    const row: KeptRow = { line, text: cells.join(BETWEEN_CELLS) };
    // With no address to tell namesakes apart, anything else that does is used.
    let key = number
      ? `#${number}`
      : JSON.stringify(rowKey ?? (email ? [name, email] : [name, phone, address]));
    const known = this.#groups.get(key);
    if (known && ((name && known.name === name) || (email && known.email === email)))
      return void known.rows.push(row);
    if (known) [key, row.clashesWith] = [`row ${line}`, number ? known.rows[0]?.line : undefined];
    this.#groups.set(key, { number, name, email, rows: [row] });
    if (email && !this.#firstLineOfAddress.has(email)) this.#firstLineOfAddress.set(email, line);
  }

  get isEmpty() {
    return this.#groups.size === 0;
  }

  hasNumber = (number: string | null) => this.#groups.has(`#${number ?? ''}`);
  firstLineOf = (email: string | undefined) => this.#firstLineOfAddress.get(email ?? '');

  /** Each person's rows. Those with a number come first, so that no number is given out that a later row brings. */
  finish() {
    const groups = [...this.#groups.values()];
    const unnumbered = new Map([...this.#groups].filter(([, { number }]) => !number));
    const numbered = groups.filter(({ number }) => number);
    for (const { name, email, rows } of unnumbered.size > 0 ? numbered : []) {
      const key = JSON.stringify([name, email]);
      rows.push(...(unnumbered.get(key)?.rows ?? []));
      unnumbered.delete(key);
    }
    // In the order of their names, each batch of a long list writes to a few pages of the indexes and not to hundreds.
    const ordered = (some: Group[]) =>
      some.length > LONG_LIST ? some.sort((a, b) => (a.name < b.name ? -1 : 1)) : some;
    return [numbered, [...unnumbered.values()]].flatMap(ordered).map(({ rows }) => rows);
  }
}
