import type { Period, Scope } from '@rollbook/contract/analytics';
import { addToDay } from '@rollbook/contract/calendar';
import { FIGURES, type FigureId } from '@rollbook/contract/figures';
import { NO_CHAPTER } from '@rollbook/contract/members';
import { FOR_LIFE, NO_DAY } from '#features/members';
import type { Member } from '#platform';
import { reachFor } from './access';
import { dayAsNumber, type History } from './history/history';
import { SOURCES } from './sources';

/** One figure as one viewer asked for it. Its number, charts, list and export all come from `rowsIn`, so they agree. */
export class Measure {
  /** By the number of a chapter or a category. Left out where all count. */
  readonly #inChapters: boolean[] | undefined;
  readonly #inCategories: boolean[] | undefined;

  constructor(
    readonly history: History,
    readonly id: FigureId,
    actor: Member,
    { chapterId, categoryId }: Scope,
  ) {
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
  rowsIn({ from, to }: Period) {
    const { history } = this;
    const { takenOn, unit } = FIGURES[this.id];
    const last = takenOn === 'eve' ? addToDay(from, { days: -1 }) : takenOn === 'today' ? FOR_LIFE : to;
    const mustHoldOn = takenOn && takenOn !== 'today' ? dayAsNumber(last) : 0;
    const seen = unit === 'people' ? new Uint8Array(history.people.texts.length) : undefined;
    const [inChapters, inCategories] = [this.#inChapters, this.#inCategories];

    const rows: number[] = [];
    for (const ofOneDay of history.rowsBetween(SOURCES[this.id].kinds, takenOn ? NO_DAY : from, last))
      for (const row of ofOneDay) {
        if (mustHoldOn && history.until.at(row) <= mustHoldOn) continue;
        const person = history.person.at(row);
        if (inChapters && !inChapters[history.chapter.at(person)]) continue;
        if (inCategories && !inCategories[history.category.at(person)]) continue;
        if (seen) {
          if (seen[person] || !history.isAdmitted.at(person)) continue;
          seen[person] = 1;
        }
        rows.push(row);
      }
    return rows;
  }

  valueOf(rows: number[]) {
    return this.valuesBy(rows, () => 0).get(0) ?? this.ofNothing;
  }

  get ofNothing() {
    return this.#result(0, 0);
  }

  /** The value for each key that has rows. Keys are small whole numbers. */
  valuesBy(rows: number[], keyOf: (row: number) => number) {
    const tallies: ({ key: number; count: number; sum: number } | undefined)[] = [];
    for (const row of rows) {
      const key = keyOf(row);
      const tally = (tallies[key] ??= { key, count: 0, sum: 0 });
      tally.count++;
      tally.sum += this.history.value.at(row);
    }
    return new Map(
      tallies.flatMap((tally) => (tally ? [[tally.key, this.#result(tally.count, tally.sum)]] : [])),
    );
  }

  #result(count: number, sum: number) {
    const { unit } = FIGURES[this.id];
    if (unit === 'count' || unit === 'people') return count;
    if (unit === 'money' || unit === 'hours') return sum;
    return count > 0 ? sum / count : null;
  }
}
