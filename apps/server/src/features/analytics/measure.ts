import type { Period, Scope } from '@rollbook/contract/analytics';
import { addToDay } from '@rollbook/contract/calendar';
import { FIGURES, type FigureId } from '@rollbook/contract/figures';
import { NO_CHAPTER } from '@rollbook/contract/members';
import { FOR_LIFE, NO_DAY } from '#features/members';
import type { Member } from '#platform';
import { reachFor } from './access';
import { dayAsNumber, type History } from './history/history';
import type { Ledger } from './history/ledger';
import { SOURCES } from './sources';

/** Shared, since a buffer for each point of each chart would keep the garbage collector busy. */
let scratch = new Int32Array(0);

/** One figure as one viewer asked for it. Its number, charts, list and export all come from `#select`, so they agree. */
export class Measure {
  readonly ledger: Ledger;
  /** By the number of a chapter, a category or a group. Left out where all count. */
  readonly #inChapters: boolean[] | undefined;
  readonly #inCategories: boolean[] | undefined;
  readonly #inGroups: boolean[] | undefined;

  constructor(
    readonly history: History,
    readonly id: FigureId,
    actor: Member,
    { chapterId, categoryId, group }: Scope & { group?: string | undefined },
  ) {
    const { kind, inGroup } = SOURCES[id];
    this.ledger = history.ledgerOf(kind);
    if (inGroup ?? group)
      this.#inGroups = history.groups.texts.map(
        (each) => (!inGroup || inGroup(each)) && (!group || each === group),
      );
    const reach = reachFor(actor, id);
    if (chapterId ?? reach !== 'everywhere')
      this.#inChapters = history.chapters.texts.map(
        (each) =>
          (reach === 'everywhere' || reach.includes(each)) &&
          (!chapterId || chapterId === (each || NO_CHAPTER)),
      );
    if (categoryId) this.#inCategories = history.categories.texts.map((each) => each === categoryId);
  }

  /** The latest first. */
  rowsIn(period: Period) {
    return this.#select(period).slice();
  }

  valueIn(period: Period) {
    return this.valueOf(this.#select(period));
  }

  /** What it gives is overwritten by the next call. */
  #select({ from, to }: Period) {
    const { history, ledger } = this;
    const { takenOn, unit } = FIGURES[this.id];
    const last = takenOn === 'eve' ? addToDay(from, { days: -1 }) : takenOn === 'today' ? FOR_LIFE : to;
    const mustHoldOn = takenOn && takenOn !== 'today' ? dayAsNumber(last) : 0;
    const seen = unit === 'people' ? new Uint8Array(history.people.texts.length) : undefined;
    const [inChapters, inCategories, inGroups] = [this.#inChapters, this.#inCategories, this.#inGroups];
    const [people, untils, groups] = [ledger.person.values, ledger.until.values, ledger.group.values];
    const [chapters, categories] = [history.chapter.values, history.category.values];

    const { start, end } = ledger.rangeOf(takenOn ? NO_DAY : from, last);
    if (scratch.length < end - start) scratch = new Int32Array(end - start);
    const rows = scratch;
    let count = 0;
    for (let row = start; row < end; row++) {
      if (mustHoldOn && (untils[row] ?? 0) <= mustHoldOn) continue;
      const person = people[row] ?? 0;
      if (inGroups && !inGroups[groups[row] ?? 0]) continue;
      if (inChapters && !inChapters[chapters[person] ?? 0]) continue;
      if (inCategories && !inCategories[categories[person] ?? 0]) continue;
      if (seen?.[person]) continue;
      if (seen) seen[person] = 1;
      rows[count++] = row;
    }
    return rows.subarray(0, count);
  }

  valueOf(rows: Int32Array) {
    const { values } = this.ledger.value;
    return this.#result(rows.length, values.length && rows.reduce((sum, row) => sum + (values[row] ?? 0), 0));
  }

  get ofNothing() {
    return this.#result(0, 0);
  }

  /** The value for each group, chapter or category that has rows, by its name or id. */
  valuesBy(rows: Int32Array, by: 'group' | 'chapter' | 'category') {
    const { history, ledger } = this;
    const { texts } = { group: history.groups, chapter: history.chapters, category: history.categories }[by];
    const keys = by === 'group' ? ledger.group.values : history[by].values;
    const people = by === 'group' ? undefined : ledger.person.values;
    const { values } = ledger.value;
    const [counts, sums] = [new Int32Array(texts.length), new Float64Array(texts.length)];
    for (const row of rows) {
      const key = keys[people ? (people[row] ?? 0) : row] ?? 0;
      counts[key] = (counts[key] ?? 0) + 1;
      if (values.length > 0) sums[key] = (sums[key] ?? 0) + (values[row] ?? 0);
    }
    return new Map(
      texts.flatMap((text, key) => (counts[key] ? [[text, this.#result(counts[key], sums[key] ?? 0)]] : [])),
    );
  }

  #result(count: number, sum: number) {
    const { unit } = FIGURES[this.id];
    if (unit === 'count' || unit === 'people') return count;
    if (unit === 'money' || unit === 'hours') return sum;
    return count > 0 ? sum / count : null;
  }
}
