import escapeHtml from 'escape-html';
import { toZip } from '../zip';
import type { Batches, Cell } from './cells';

// One sheet of plain cells needs little of the format, and written directly it takes a fraction of a library's time.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIP = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_MIME = `${TYPE}.sheet`;

const relationships = (...targets: [type: string, path: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(([type, path]) => `<Relationship Id="${type}" Type="${RELATIONSHIP}/${type}" Target="${path}"/>`)
    .join('')}</Relationships>`;

const [AS_DATE, AS_TEXT, AS_HEADER] = [1, 2, 3];

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE}.worksheet+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/></Types>`,
  '_rels/.rels': relationships(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relationships(
    ['worksheet', 'worksheets/sheet1.xml'],
    ['styles', 'styles.xml'],
  ),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIP}"><sheets><sheet name="Export" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="4"><xf/><xf numFmtId="14" applyNumberFormat="1"/><xf numFmtId="49" applyNumberFormat="1"/><xf fontId="1" applyFont="1"/></cellXfs></styleSheet>`,
};

const SHEET_START = `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<sheetFormatPr defaultColWidth="20" defaultRowHeight="15"/><sheetData>`;

const DAY_OF_1970 = 25_569;
/** Excel counts days rightly only from here. */
const FIRST_DAY = '1900-03-01';

/** XML cannot hold control characters, so Excel spells them `_x0001_`. */
const escape = (text: string) =>
  escapeHtml(text).replace(
    /[^\P{Cc}\n\t]|[\ufffe\uffff]|_(?=[xX][\da-fA-F]{4}_)/gu,
    (character) => `_x${character.charCodeAt(0).toString(16).padStart(4, '0').toUpperCase()}_`,
  );

const NEEDS_CARE = /[^ -\ufffd]|[\x7f-\x9f&<>_]|^\s|\s$/;

const textCell = (style: number) => {
  const start = `<c s="${style}" t="inlineStr"><is><t`;
  const [plain, careful] = [`${start}>`, `${start} xml:space="preserve">`];
  return (text: string) => (NEEDS_CARE.test(text) ? careful + escape(text) : plain + text) + '</t></is></c>';
};
const [headerXml, textXml] = [textCell(AS_HEADER), textCell(AS_TEXT)];

const dayXml = (day: string) =>
  day < FIRST_DAY
    ? textXml(day)
    : `<c s="${AS_DATE}"><v>${DAY_OF_1970 + Date.parse(day) / 86_400_000}</v></c>`;

/** A cell with no address follows the one before it. */
function cellXml(cell: Cell, line: number) {
  if (!cell) return '<c/>';
  if (typeof cell === 'string') return line === 1 ? headerXml(cell) : textXml(cell);
  return 'day' in cell ? dayXml(cell.day) : `<c><v>${cell.decimal}</v></c>`;
}

async function* sheetXml(batches: Batches) {
  let line = 0;
  const rowXml = (row: Cell[]) =>
    `<row r="${++line}">${row.map((cell) => cellXml(cell, line)).join('')}</row>`;
  yield SHEET_START;
  for await (const rows of batches) yield rows.map(rowXml).join('');
  yield '</sheetData></worksheet>';
}

export const toXlsx = (batches: Batches) =>
  toZip([
    ...Object.entries(FIXED_PARTS).map(([path, text]) => ({ path, text })),
    { path: 'xl/worksheets/sheet1.xml', text: sheetXml(batches) },
  ]);
