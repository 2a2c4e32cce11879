import { setImmediate } from 'node:timers/promises';
import type { ExportFormat } from '@rollbook/contract/exports';
import type { Page, PageInput } from '@rollbook/contract/schemas';
import { describeDownload } from '#features/files';
import {
  toCsv,
  todayIn,
  toXlsx,
  XLSX_MIME,
  type Batches,
  type Cell,
  type Member,
  type Reader,
  type RequestContext,
} from '#platform';
import { logActivity } from './activity-log';

const ROWS_AT_ONCE = 250;
const FORMATS = {
  csv: { write: toCsv, mime: 'text/csv; charset=utf-8' },
  xlsx: { write: toXlsx, mime: XLSX_MIME },
};

/** Each header with the way to its cell. */
export type Columns<Item> = Record<string, (item: Item) => Cell>;

export const numberCell = (value: number | null): Cell =>
  value === null ? null : { decimal: String(value) };

/** The community's day at an instant. */
export const dayCell = ({ community }: Reader, instant: string | null): Cell =>
  instant && { day: todayIn(community.timeZone, instant) };

export async function* tableOf<Item>(
  columns: Columns<Item>,
  list: (page: PageInput) => Promise<Page<Item>>,
): Batches {
  const cells = Object.values(columns);
  yield [Object.keys(columns)];
  let coming: Promise<Page<Item>> | undefined = list({ limit: ROWS_AT_ONCE });
  while (coming) {
    const { items, next }: Page<Item> = await coming;
    // The next page is read while this one is written out. If the download is broken off, nobody waits for it.
    coming = next ? list({ limit: ROWS_AT_ONCE, after: next }) : undefined;
    coming?.catch(() => undefined);
    await setImmediate();
    yield items.map((item) => cells.map((cell) => cell(item)));
  }
}

/** The one way in which a table leaves as a file. It is logged on the record of whoever asked. */
export async function sendTable(
  ctx: RequestContext<Member>,
  name: string,
  format: ExportFormat,
  rows: Batches,
) {
  const fileName = `${name} ${ctx.today}.${format}`;
  await ctx.transaction((tx) => logActivity(tx, tx.actor.membership.id, 'Exported', { detail: fileName }));
  describeDownload(ctx, { name: fileName, mime: FORMATS[format].mime });
  return FORMATS[format].write(rows);
}

/** Makes the export of a staff table from the very query that fills its screen, so the two cannot differ. */
export const exportTable =
  <Filter extends PageInput, Item>(
    name: string,
    list: (ctx: RequestContext<Member>, input: Filter) => Promise<Page<Item>>,
    columnsFor: (ctx: RequestContext<Member>) => Columns<Item> | Promise<Columns<Item>>,
  ) =>
  async (ctx: RequestContext<Member>, input: Omit<Filter, keyof PageInput> & { format: ExportFormat }) => {
    const pageAt = (page: PageInput) => list(ctx, { ...input, ...page } as unknown as Filter);
    // A refusal must come before the first byte.
    await pageAt({ limit: 1 });
    return sendTable(ctx, name, input.format, tableOf(await columnsFor(ctx), pageAt));
  };
