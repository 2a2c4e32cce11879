import type { analytics, FigureRecord, RecordFilter } from '@rollbook/contract/analytics';
import { FIGURES } from '@rollbook/contract/figures';
import { toDecimal } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import type { Page, PageInput } from '@rollbook/contract/schemas';
import { FORMER_MEMBER, numberCell, sendTable, tableOf, withinReach, type Columns } from '#features/members';
import {
  decodeCursor,
  encodeCursor,
  forbidden,
  type Context,
  type Member,
  type RequestContext,
} from '#platform';
import { mayList, maySee } from './access';
import { freshHistory, historyAtHand } from './history/keep';
import { Measure } from './measure';
import { namesIn } from './overview';
import { periodOf } from './periods';
import { SOURCES } from './sources';

async function openRecords(ctx: Context<Member>, filter: RecordFilter, historyOf = historyAtHand) {
  const { figure } = filter;
  if (!maySee(ctx, figure, filter) || !mayList(ctx.actor, figure)) throw forbidden();
  const period = periodOf(ctx.today, filter);
  const history = await historyOf(ctx);
  const measure = new Measure(history, figure, ctx.actor, filter);
  return { period, measure, rows: measure.rowsIn(period) };
}

async function pageOfRecords(
  { db, actor }: Context<Member>,
  { measure: { history, ledger, id }, rows }: Awaited<ReturnType<typeof openRecords>>,
  { limit, after }: PageInput,
): Promise<Page<FigureRecord>> {
  const start = after ? Number(decodeCursor(after, 1)[0]) : 0;
  const records = [...rows.subarray(start, start + limit)].map((row) => ({
    id: String(row),
    ...history.read(ledger, row),
  }));
  // Names are read now, and only of those who are still within reach, however old the history is.
  const people = await db
    .selectFrom('memberships')
    .select(['id', 'name', 'number'])
    .where('id', 'in', ['', ...records.map(({ personId }) => personId)])
    .where((eb) => eb.or(SOURCES[id].duties.map((duty) => withinReach(actor, duty))))
    .execute();
  const byId = new Map(people.map((person) => [person.id, person]));
  const { by, unit } = FIGURES[id];
  return {
    items: records.map(({ personId, group, value, subjectId, ...record }) => ({
      ...record,
      person: byId.get(personId) ?? { id: personId, name: FORMER_MEMBER, number: null },
      group: by ? group : '',
      value: unit === 'count' || unit === 'people' ? 1 : value,
      subjectId: FIGURES[id].subject ? subjectId : null,
    })),
    next: start + limit < rows.length ? encodeCursor([start + limit]) : null,
  };
}

export const listRecords = async (ctx: Context<Member>, input: Input<typeof analytics.records>) =>
  pageOfRecords(ctx, await openRecords(ctx, input), input);

export async function totalOfRecords(ctx: Context<Member>, filter: RecordFilter) {
  const { period, measure, rows } = await openRecords(ctx, filter);
  return { period, within: await namesIn(ctx, filter), count: rows.length, value: measure.valueOf(rows) };
}

export async function exportRecords(
  ctx: RequestContext<Member>,
  input: Input<typeof analytics.exportRecords>,
) {
  const opened = await openRecords(ctx, input, freshHistory);
  const { name, by, unit } = FIGURES[input.figure];
  const columns: Columns<FigureRecord> = {
    Day: ({ day }) => ({ day }),
    Name: ({ person }) => person.name,
    Number: ({ person }) => person.number,
    ...(by && { [by]: ({ group }: FigureRecord) => group }),
    [name]: ({ value }) =>
      unit === 'money' ? { decimal: toDecimal(value, ctx.community.currency) } : numberCell(value),
  };
  const rows = tableOf(columns, (page) => pageOfRecords(ctx, opened, page));
  return sendTable(ctx, name, input.format, rows);
}
