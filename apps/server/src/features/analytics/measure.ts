import type { Period, Scope } from '@rollbook/contract/analytics';
import { addToDay } from '@rollbook/contract/calendar';
import { FIGURES, type FigureId } from '@rollbook/contract/figures';
import { NO_CHAPTER } from '@rollbook/contract/members';
import { FOR_LIFE, NO_DAY } from '#features/members';
import { covers, remembered, type Member } from '#platform';
import { reachFor } from './access';
import { dayAsNumber, type History } from './history/history';
import type { Ledger } from './history/ledger';
import { firstOfEach, rowsHolding, rowsWithin, sumOver, tally } from './rows';
import { SOURCES } from './sources';

const dayBefore = remembered((day: string) => addToDay(day, { days: -1 }));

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
        (each) => covers(reach, each) && (!chapterId || chapterId === (each || NO_CHAPTER)),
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
    const last = takenOn === 'eve' ? dayBefore(from) : takenOn === 'today' ? FOR_LIFE : to;
    const mustHoldOn = takenOn && takenOn !== 'today' ? dayAsNumber(last) : 0;
    const { start, end } = ledger.rangeOf(takenOn ? NO_DAY : from, last);
    const people = ledger.person.values;
    let rows = rowsHolding(start, end, ledger.until.values, mustHoldOn);
    if (this.#inGroups) rows = rowsWithin(rows, this.#inGroups, ledger.group.values);
    if (this.#inChapters) rows = rowsWithin(rows, this.#inChapters, history.chapter.values, people);
    if (this.#inCategories) rows = rowsWithin(rows, this.#inCategories, history.category.values, people);
    return unit === 'people' ? firstOfEach(rows, people, history.people.texts.length) : rows;
  }

  valueOf(rows: Int32Array) {
    const { values } = this.ledger.value;
    return this.#result(rows.length, values.length && sumOver(rows, values));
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
    const { counts, sums } = tally(rows, ledger.value.values, texts.length, keys, people);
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
