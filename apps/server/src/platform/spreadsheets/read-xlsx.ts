import { posix } from 'node:path';
import { promisify } from 'node:util';
import { format, isDateFormat } from 'numfmt';
import yauzl from 'yauzl';
import { invalid, Refusal } from '../refusal';
import { remembered } from '../remembered';
import { toPlainNumber, type Reading, type SheetRow } from './cells';
import { readXml, type Listener } from './read-xml';

// The readers that stream either drop a number's format, and with it the zeros of 00042, or take half a minute for
// 100,000 rows. So the parts are read here, and unzipping, XML and formats are each left to a library.

const BUILT_IN_DATES = /^(1[4-7]|22|2[7-9]|3[0-6]|5[0-8])$/;
/** From here a part is worth a thread. It must also be a third of its workbook, so that there are never many. */
const LONG_PART_BYTES = 2_000_000;
const DAYS_FROM_1900_TO_1904 = 1462;

const ESCAPED = /_x([\da-f]{4})_/gi;
const toCharacter = (_: string, code: string) => String.fromCharCode(Number.parseInt(code, 16));
const unescape = (text: string) => (text.includes('_') ? text.replace(ESCAPED, toCharacter) : text);
const toDay = remembered((serial: number) => format('yyyy-mm-dd', serial));

function refuseAsDamaged(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw invalid({ file: 'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or CSV.' });
}

async function openParts(bytes: Buffer, maxUnpackedBytes: number) {
  const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(bytes);
  const entries = new Map<string, yauzl.Entry>();
  let unpacked = 0;
  await new Promise((resolve, reject) =>
    zip
      .on('end', resolve)
      .on('error', reject)
      .on('entry', (entry: yauzl.Entry) => {
        entries.set(`/${entry.fileName}`, entry);
        unpacked += entry.uncompressedSize;
      }),
  );
  if (unpacked > maxUnpackedBytes)
    throw invalid({ file: `Workbook too large (max ${maxUnpackedBytes / 1024 ** 3} GB unpacked)` });

  /** Pauses after each piece of a part. One that is missing is empty. */
  return async function* walk(path: string | undefined, listener: Listener) {
    const entry = entries.get(path ?? '');
    if (!entry) return;
    const stream = await promisify<yauzl.Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip))(entry);
    const isLong = entry.uncompressedSize > Math.max(LONG_PART_BYTES, unpacked / 3);
    yield* readXml(stream.setEncoding('utf8') as AsyncIterable<string>, listener, { isLong });
  };
}

type Walk = Awaited<ReturnType<typeof openParts>>;

async function readWorkbook(walk: Walk) {
  async function read(path: string | undefined, listener: Listener) {
    for (const pieces = walk(path, listener); !(await pieces.next()).done;);
  }
  const paths = new Map<string | undefined, string>();
  await read('/xl/_rels/workbook.xml.rels', {
    open(_, { Id, Type = '', Target = '' }) {
      for (const key of [Id, posix.basename(Type)]) paths.set(key, posix.resolve('/xl', Target));
    },
  });

  const book = {
    sheets: new Map<string, string | undefined>(),
    strings: [] as string[],
    formats: [] as string[],
    dayShift: 0,
  };
  await read('/xl/workbook.xml', {
    open(name, { date1904, state = 'visible', ...sheet }) {
      if (date1904 === '1' || date1904 === 'true') book.dayShift = DAYS_FROM_1900_TO_1904;
      const id = Object.entries(sheet).find(([key]) => key.endsWith(':id'))?.[1];
      if (name === 'sheet' && state === 'visible') book.sheets.set(sheet.name ?? '', paths.get(id));
    },
  });

  const codes = new Map<string, string | undefined>();
  await read(paths.get('styles'), {
    open(name, { numFmtId = '0', formatCode }) {
      if (name === 'numFmt') codes.set(numFmtId, formatCode);
      if (name === 'cellXfs') book.formats = [];
      const code = codes.get(numFmtId) ?? '';
      if (name === 'xf')
        book.formats.push(BUILT_IN_DATES.test(numFmtId) || isDateFormat(code) ? 'date' : code);
    },
  });
  await read(paths.get('sharedStrings'), {
    close: (name, text) => name === 'si' && book.strings.push(unescape(text)),
  });
  return book;
}

type Workbook = Awaited<ReturnType<typeof readWorkbook>>;

function textOfCell(
  { strings, formats, dayShift }: Workbook,
  { t: type = 'n', s: style = '0' },
  value: string,
) {
  if (type === 's') return strings[Number.parseInt(value)] ?? '';
  if (type === 'b') return value === '1' ? 'true' : 'false';
  if (type !== 'n' || value === '') return unescape(value);
  const [number, code = ''] = [Number(value), formats[Number(style)]];
  if (code === 'date') return toDay(number + dayShift);
  // Only a format that pads a code with zeros is part of what a cell says.
  const isPadded = code.includes('00') && !/[.,%]/.test(code) && Number.isInteger(number);
  return isPadded ? format(code, number, { throws: false }) : toPlainNumber(Number(number.toPrecision(15)));
}

function columnOf(reference: string) {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
}

async function* rowsOf(walk: Walk, book: Workbook, path: string | undefined, maxColumns: number) {
  const ready: SheetRow[] = [];
  let [row, cell, column] = [{ line: 0, cells: [] } as SheetRow, {}, -1];
  const pieces = walk(path, {
    open(name, attributes) {
      if (name === 'row') [row, column] = [{ line: Number(attributes.r) || row.line + 1, cells: [] }, -1];
      if (name === 'c') [cell, column] = [attributes, attributes.r ? columnOf(attributes.r) : column + 1];
    },
    close(name, value) {
      if (name === 'row') ready.push(row);
      const text = name === 'c' && textOfCell(book, cell, value);
      if (!text) return;
      // One past the limit is enough for the caller to refuse.
      while (row.cells.length < Math.min(column, maxColumns)) row.cells.push('');
      row.cells[Math.min(column, maxColumns)] = text;
    },
  });
  try {
    while (!(await pieces.next().catch(refuseAsDamaged)).done) yield* ready.splice(0);
  } finally {
    await pieces.return();
  }
}

export async function readingsOfXlsx(
  bytes: Buffer,
  limits: { unpackedBytes: number; columns: number },
): Promise<Reading[]> {
  const walk = await openParts(bytes, limits.unpackedBytes).catch(refuseAsDamaged);
  const book = await readWorkbook(walk).catch(refuseAsDamaged);
  if (book.sheets.size === 0) refuseAsDamaged(undefined);
  return [...book.sheets].map(([sheet, path]) => ({
    sheet,
    rows: () => rowsOf(walk, book, path, limits.columns),
  }));
}
