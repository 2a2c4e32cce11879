import { setImmediate } from 'node:timers/promises';
import type { analytics, Figure, Overview, Period, Scope } from '@rollbook/contract/analytics';
import { FigureId, FIGURES } from '@rollbook/contract/figures';
import { NO_CHAPTER } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import type { Context, Member } from '#platform';
import { mayList, maySee, reachFor } from './access';
import type { History } from './history/history';
import { historyAtHand, isStale } from './history/keep';
import { Measure } from './measure';
import { periodOf, stepsOf, yearBefore } from './periods';
import { SOURCES } from './sources';

type Asked = Input<typeof analytics.get>;
type Twin = [now: Period, before: Period];

const twinOf = (period: Period): Twin => [period, yearBefore(period)];

async function choicesOf({ db }: Context) {
  const named = (table: 'chapters' | 'categories') =>
    db.selectFrom(table).select(['id', 'name']).orderBy('sortName').execute();
  const [chapters, categories] = [await named('chapters'), await named('categories')];
  const names = new Map([...chapters, ...categories].map(({ id, name }) => [id, name]));
  return { chapters, categories, names: names.set(NO_CHAPTER, 'No chapter').set('', 'None') };
}

/** The chapter and the category that a scope is narrowed to. */
export async function namesIn(ctx: Context, { chapterId, categoryId }: Scope) {
  const { names } = await choicesOf(ctx);
  return [chapterId, categoryId].flatMap((id) => (id ? (names.get(id) ?? 'Unknown') : []));
}

export const getOverview = (ctx: Context<Member>, asked: Asked) => overviewFrom(historyAtHand, ctx, asked);

export async function overviewFrom(
  historyOf: (ctx: Context) => Promise<History>,
  ctx: Context<Member>,
  { area, ...scope }: Asked,
): Promise<Overview> {
  const { actor } = ctx;
  const period = periodOf(ctx.today, scope);
  const { step, steps } = stepsOf(period);
  const history = await historyOf(ctx);
  const { chapters, categories, names } = await choicesOf(ctx);

  const visible = FigureId.options.filter((id) => maySee(ctx, id, scope));
  const twins = steps.map(twinOf);
  const figures: Figure[] = [];
  for (const id of visible.filter((each) => !area || FIGURES[each].area === area)) {
    const measure = new Measure(history, id, actor, scope);
    const series = await seriesOf(measure, twins);
    figures.push({
      id,
      opens: mayList(actor, id),
      series,
      ...(await totalsOf(measure, twinOf(period), names)),
    });
  }

  const reaches = visible.map((id) => reachFor(actor, id));
  return {
    period,
    yearBefore: yearBefore(period),
    step,
    steps,
    asOf: history.asOf,
    isUpdating: isStale(ctx, history),
    areas: [...new Set(visible.map((id) => FIGURES[id].area))],
    chapters: chapters.filter(({ id }) =>
      reaches.some((reach) => reach === 'everywhere' || reach.includes(id)),
    ),
    categories,
    figures,
  };
}

async function seriesOf(measure: Measure, steps: Twin[]) {
  const series = [];
  for (const [now, before] of FIGURES[measure.id].takenOn === 'today' ? [] : steps) {
    series.push({
      value: measure.valueOf(measure.rowsIn(now)),
      before: measure.valueOf(measure.rowsIn(before)),
    });
    if (series.length % 12 === 0) await setImmediate();
  }
  return series;
}

async function totalsOf(measure: Measure, [now, before]: Twin, names: Map<string, string>) {
  const { history, id, ofNothing } = measure;
  const { takenOn, by, isOrdered } = FIGURES[id];
  const rows = measure.rowsIn(now);
  const earlier = takenOn === 'today' ? undefined : measure.rowsIn(before);

  async function split(texts: string[], keyOf: (row: number) => number, none = '') {
    await setImmediate();
    const [values, befores] = [measure.valuesBy(rows, keyOf), measure.valuesBy(earlier ?? [], keyOf)];
    return [...new Set([...values.keys(), ...befores.keys()])]
      .map((number) => {
        const key = number ? (texts[number] ?? none) : none;
        return {
          key,
          name: names.get(key) ?? key,
          value: values.get(number) ?? ofNothing,
          before: earlier ? (befores.get(number) ?? ofNothing) : null,
        };
      })
      .sort((a, b) => (b.value ?? 0) - (a.value ?? 0) || a.name.localeCompare(b.name));
  }

  const totals = { value: measure.valueOf(rows), before: earlier ? measure.valueOf(earlier) : null };
  if (SOURCES[id].listedFor === 'nobody') return { ...totals, byGroup: [], byChapter: [], byCategory: [] };
  const { person, group, chapter, category } = history;
  const byGroup = by ? await split(history.groups.texts, (row) => group.at(row)) : [];
  return {
    ...totals,
    byGroup: isOrdered ? byGroup.sort((a, b) => a.name.localeCompare(b.name)) : byGroup,
    byChapter: await split(history.chapters.texts, (row) => chapter.at(person.at(row)), NO_CHAPTER),
    byCategory: await split(history.categories.texts, (row) => category.at(person.at(row))),
  };
}
