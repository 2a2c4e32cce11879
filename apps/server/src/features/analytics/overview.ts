import { setImmediate, setTimeout } from 'node:timers/promises';
import type { analytics, Figure, Overview, Period, Scope } from '@rollbook/contract/analytics';
import { FigureId, FIGURES } from '@rollbook/contract/figures';
import { NO_CHAPTER } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import type { Context, Member } from '#platform';
import { covers } from '#platform';
import { mayList, maySee, reachFor } from './access';
import type { History } from './history/history';
import { historyAtHand, isStale } from './history/keep';
import { Measure } from './measure';
import { periodOf, stepsOf, yearBefore } from './periods';
import { SOURCES } from './sources';

const PATIENCE_MS = 8000;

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

/** Gives no figures, but word that they are coming, where a first reading takes long. */
export const getOverview = (ctx: Context<Member>, asked: Asked) =>
  overviewFrom(
    () => Promise.race([historyAtHand(ctx), setTimeout(PATIENCE_MS, undefined, { ref: false })]),
    ctx,
    asked,
  );

export async function overviewFrom(
  historyOf: (ctx: Context) => Promise<History | undefined>,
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
    if (!history) break;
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
    asOf: history?.asOf ?? ctx.now,
    isUpdating: !history || isStale(ctx, history),
    areas: [...new Set(visible.map((id) => FIGURES[id].area))],
    chapters: chapters.filter(({ id }) => reaches.some((reach) => covers(reach, id))),
    categories,
    figures,
  };
}

async function seriesOf(measure: Measure, steps: Twin[]) {
  const series = [];
  for (const [now, before] of FIGURES[measure.id].takenOn === 'today' ? [] : steps) {
    series.push({ value: measure.valueIn(now), before: measure.valueIn(before) });
    if (series.length % 12 === 0) await setImmediate();
  }
  return series;
}

async function totalsOf(measure: Measure, [now, before]: Twin, names: Map<string, string>) {
  const { id, ofNothing } = measure;
  const { takenOn, by, isOrdered } = FIGURES[id];
  const rows = measure.rowsIn(now);
  const earlier = takenOn === 'today' ? undefined : measure.rowsIn(before);

  async function split(into: Parameters<Measure['valuesBy']>[1]) {
    if (SOURCES[id].listedFor === 'nobody' || (into === 'group' && !by)) return [];
    await setImmediate();
    const values = measure.valuesBy(rows, into);
    const befores = earlier && measure.valuesBy(earlier, into);
    const isByName = isOrdered && into === 'group';
    return [...new Set([...values.keys(), ...(befores?.keys() ?? [])])]
      .map((text) => {
        const key = into === 'chapter' ? text || NO_CHAPTER : text;
        return {
          key,
          name: names.get(key) ?? key,
          value: values.get(text) ?? ofNothing,
          before: befores ? (befores.get(text) ?? ofNothing) : null,
        };
      })
      .sort((a, b) => (isByName ? 0 : (b.value ?? 0) - (a.value ?? 0)) || a.name.localeCompare(b.name));
  }

  return {
    value: measure.valueOf(rows),
    before: earlier ? measure.valueOf(earlier) : null,
    byGroup: await split('group'),
    byChapter: await split('chapter'),
    byCategory: await split('category'),
  };
}
