import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

/** Text, or a number written out so that no digit is lost. */
export type Cell = string | { decimal: string } | null;

const BYTE_ORDER_MARK = '\ufeff';

/** Batches of rows as UTF-8 that Excel opens rightly, in which no text becomes a formula. */
export function toCsv(batches: AsyncIterable<Cell[][]>) {
  async function* text() {
    yield BYTE_ORDER_MARK;
    for await (const rows of batches)
      yield stringify(rows, {
        record_delimiter: 'windows',
        quoted_match: /[\r\n]/,
        escape_formulas: true,
        cast: { object: ({ decimal }) => ({ value: decimal as string, escape_formulas: false }) },
      });
  }
  return Readable.from(text(), { objectMode: false });
}
