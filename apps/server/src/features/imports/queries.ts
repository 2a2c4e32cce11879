import type { imports } from '@rollbook/contract/imports';
import type { Input } from '@rollbook/contract/operation';
import type { PageInput } from '@rollbook/contract/schemas';
import { sendTable } from '#features/members';
import { everyPage, found, readPage, type Member, type Reader, type RequestContext } from '#platform';
import { changesOf } from './plan/describe';
import { NOBODY, planFor } from './plan/plan';
import { surroundingsOf } from './surroundings';
import type { ImportRow } from './tables';

export const findImport = async ({ db }: Reader, id: string) =>
  found(await db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst());

export const listImports = ({ db }: Reader, page: PageInput) =>
  readPage(db.selectFrom('imports').select(['id', 'fileName', 'state', 'at', 'summary']), page, {
    order: ['id'],
    descending: true,
  });

export const getImport = async (ctx: Reader<Member>, { id }: { id: string }) => ({
  ...(await findImport(ctx, id)),
  choices: (await surroundingsOf(ctx, ctx.actor)).choices,
});

export function readRows(
  { db }: Reader,
  { round }: ImportRow,
  { list, ...page }: Omit<Input<typeof imports.rows>, 'id'>,
) {
  const rows = db
    .selectFrom('importRows')
    .selectAll()
    .where('round', '=', round)
    .where((eb) =>
      list === 'kept'
        ? eb('keptBecause', 'is not', null)
        : list === 'remarked'
          ? eb('isRemarked', '=', true)
          : eb('outcome', '=', list),
    );
  return readPage(rows, page, { order: ['line'] });
}

export async function listRows(ctx: Reader<Member>, input: Input<typeof imports.rows>) {
  const [row, present] = [await findImport(ctx, input.id), await surroundingsOf(ctx, ctx.actor)];
  const fields = [
    ...new Map([...present.fields, ...row.newFields].map((field) => [field.id, field])).values(),
  ];
  const around = { ...present, fields };
  const { items, next } = await readRows(ctx, row, input);
  return {
    next,
    items: items.map(({ line, name, changes, person, notes, keptBecause }) => ({
      id: String(line),
      row: line,
      name,
      notes: keptBecause ? [keptBecause] : notes,
      changes:
        changes ??
        (person ? changesOf(planFor(person, NOBODY, row.settings, around), NOBODY, around).slice(1) : []),
    })),
  };
}

export const everyRefusedRow = (ctx: Reader, row: ImportRow) =>
  everyPage((after) => readRows(ctx, row, { list: 'refused', limit: 500, after }));

export async function downloadRefused(ctx: RequestContext<Member>, { id }: { id: string }) {
  const row = await findImport(ctx, id);
  async function* table() {
    yield [['Row', 'Cause', ...(row.survey?.columns.map(({ header }) => header) ?? [])]];
    for await (const refused of everyRefusedRow(ctx, row))
      yield refused.map(({ line, notes, cells }) => [String(line), notes.join(' '), ...(cells ?? [])]);
  }
  return sendTable(ctx, 'Refused rows', 'csv', table());
}
