import { pipeline, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { stringify } from 'csv-stringify/sync';
import { invalid } from '../refusal';
import type { Batches, Cell, Reading, SheetRow } from './cells';

const BYTE_ORDER_MARK = '\ufeff';
const CHUNK_BYTES = 64 * 1024;
const SEPARATORS = [',', ';', '\t', '|'];

/** Text that a spreadsheet would run gains an apostrophe on the way out, and loses it on the way in. */
const LIKE_A_FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

function toText(cell: Cell) {
  if (typeof cell === 'string') return LIKE_A_FORMULA.test(cell) ? `'${cell}` : cell;
  return cell && ('day' in cell ? cell.day : cell.decimal);
}

const fromText = (text: string) => (text.startsWith("'") && LIKE_A_FORMULA.test(text) ? text.slice(1) : text);

/** UTF-8 that Excel opens rightly. */
export function toCsv(batches: Batches) {
  async function* text() {
    yield BYTE_ORDER_MARK;
    for await (const rows of batches)
      yield stringify(
        rows.map((row) => row.map(toText)),
        { record_delimiter: 'windows', quoted_match: /[\r\n]/ },
      );
  }
  return Readable.from(text(), { objectMode: false });
}

async function* decode(bytes: Buffer, encoding: string) {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const text = decoder.decode(bytes.subarray(start, start + CHUNK_BYTES), { stream: true });
      if (text.includes('\0')) throw new TypeError('Not text');
      yield text;
      await setImmediate();
    }
    decoder.decode();
  } catch (error) {
    if (error instanceof RangeError) throw invalid({ encoding: `There is no encoding called ${encoding}.` });
    if (!(error instanceof TypeError)) throw error;
    throw invalid({
      encoding: `This file is not ${encoding.toUpperCase()} text. Choose the encoding that it was saved in, such as windows-1252.`,
    });
  }
}

async function* rowsOf(bytes: Buffer, encoding: string, delimiter: string): AsyncGenerator<SheetRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    max_record_size: 1024 ** 2,
  });
  let line = 0;
  try {
    for await (const cells of pipeline(decode(bytes, encoding), parser, () => undefined))
      yield { line: ++line, cells: (cells as string[]).map(fromText) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid({
      file: `Row ${parser.info.records + 1} opens a quotation mark that is never closed, or is longer than 1 MB.`,
    });
  }
}

export const readingsOfCsv = (bytes: Buffer, encoding: string): Reading[] =>
  SEPARATORS.map((separator) => ({ sheet: null, rows: () => rowsOf(bytes, encoding, separator) }));
