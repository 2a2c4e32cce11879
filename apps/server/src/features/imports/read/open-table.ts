import { IMPORT_LIMITS } from '@rollbook/contract/imports';
import { fileTypeFromBuffer } from 'file-type';
import { invalid, readingsOfCsv, readingsOfXlsx, type Reading, type SheetRow } from '#platform';
import { senseOf } from './words';

const ROWS_ABOVE_A_HEADER = 50;
/** Whoever reads the rows keeps them, so a list with too many would use up the memory before it was refused. */
const COUNT_AHEAD_AT = 110_000;
const SECRET = /(^|[^a-z])(pass(word|wd|wort)?|pwd)($|[^a-z])/i;
const MEANS_NOTHING = /^(-+|—|–|#?[Nn]\/[Aa]|NULL|\\N|0000-00-00( 00:00:00)?)$/;
const IS_TIDY = /^[!-~]([\n -~]*[!-~])?$/;
const SAVE_AGAIN = 'Save the list as .xlsx or CSV.';
const UNREADABLE: Record<string, string> = {
  pdf: 'This is a PDF.',
  cfb: 'This is an old .xls file, or one with a password.',
  ods: 'This is an OpenDocument spreadsheet.',
  docx: 'This is a Word document.',
  jpg: 'This is a picture.',
  png: 'This is a picture.',
  gz: 'This is a compressed file.',
  xml: 'This is an XML file.',
};

const tooMany = (what: 'rows' | 'columns') =>
  invalid({ file: `Too many ${what} (max ${IMPORT_LIMITS[what].toLocaleString('en')})` });

function tidy(cell: string) {
  if (IS_TIDY.test(cell)) return MEANS_NOTHING.test(cell) ? '' : cell;
  const text = cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\u200b]/g, '')
    .trim();
  return MEANS_NOTHING.test(text) ? '' : text.toWellFormed().normalize();
}

async function readingsOf(bytes: Buffer, encoding: string) {
  const { ext = '' } = (await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip' }))) ?? {};
  if (UNREADABLE[ext]) throw invalid({ file: `${UNREADABLE[ext]} ${SAVE_AGAIN}` });
  return /^(zip|xl)/.test(ext) ? readingsOfXlsx(bytes, IMPORT_LIMITS) : readingsOfCsv(bytes, encoding);
}

/** The row near the top with the most known headers or, where none is known, the most cells. */
async function findHeader(reading: Reading) {
  let [best, seen] = [{ reading, line: 0, cells: [] as string[], score: 0 }, 0];
  for await (const { line, cells } of reading.rows()) {
    const filled = cells
      .slice(0, IMPORT_LIMITS.columns + 1)
      .map(tidy)
      .filter(Boolean);
    const holdsData = filled.some((cell) => /^\S+@\S+$/.test(cell));
    const score = holdsData
      ? 0
      : new Set(filled.flatMap((cell) => senseOf(cell) ?? [])).size * 1000 + filled.length;
    if (score > best.score && best.score < 2000) best = { reading, line, cells, score };
    if (filled.length > 0 && ++seen > ROWS_ABOVE_A_HEADER) break;
  }
  return { ...best, isEmpty: seen === 0 };
}

/** Finds the table in a file, whatever its separator or sheet, and whatever stands above it. */
export async function openTable(bytes: Buffer, encoding: string) {
  const readings = await readingsOf(bytes, encoding);
  const tries = await Promise.allSettled(readings.map(findHeader));
  const [header] = tries
    .flatMap((one) => (one.status === 'fulfilled' ? one.value : []))
    .sort((a, b) => b.score - a.score);
  const failure = tries.find((one) => one.status === 'rejected');
  if (!header || (failure && header.score < 1000)) throw failure?.reason;
  if (header.isEmpty) throw invalid({ file: 'This file is empty.' });
  if (header.score === 0 || (header.score < 1000 && header.cells.join().includes('@')))
    throw invalid({
      file: 'This list has no header row. Add one that names each column, such as Name and E-mail.',
    });

  const { reading, line: headerLine } = header;
  const headers = header.cells.map(tidy);
  if (headers.findLastIndex(Boolean) >= IMPORT_LIMITS.columns) throw tooMany('columns');
  headers.splice(IMPORT_LIMITS.columns);
  const isSecret = headers.map((name) => SECRET.test(name) && !name.endsWith('field)'));

  async function* rows({ isCounting = false } = {}): AsyncGenerator<SheetRow> {
    let count = 0;
    for await (const row of reading.rows()) {
      const cells = row.cells.map((cell, column) => (isSecret[column] ? '' : tidy(cell)));
      cells.length = cells.findLastIndex(Boolean) + 1;
      if (row.line <= headerLine || cells.every((cell, column) => cell === headers[column])) continue;
      if (cells.length > IMPORT_LIMITS.columns) throw tooMany('columns');
      if (++count > IMPORT_LIMITS.rows) throw tooMany('rows');
      if (isCounting) continue;
      if (count === COUNT_AHEAD_AT) await rows({ isCounting: true }).next();
      // In a workbook, a jotting beside the table shifts nothing.
      yield { line: row.line, cells: reading.sheet === null ? cells : cells.slice(0, headers.length) };
    }
  }
  return { headers, rows, sheet: readings.length > 1 ? reading.sheet : null };
}
