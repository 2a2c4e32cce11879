import { sumOf } from '@rollbook/contract/money';
import type { BillLine } from '@rollbook/contract/payments';
import type { Sheet } from '#platform';
import type { BillRow, Letterhead } from '../tables';
import { spellMoney } from '../words';

export interface Contents {
  heading: string;
  facts: [label: string, value: string][];
  lines: BillLine[];
  totalName: string;
  standing?: string;
  note?: string;
  payUrl?: string | undefined;
}

interface Document extends Contents {
  bill: BillRow;
  issuer: Letterhead;
  brand: { color: string; logo: Buffer | undefined };
}

// A4, in points. The foot also leaves room for US Letter, which is shorter.
const [LEFT, RIGHT, TOP, FOOT] = [56, 539, 56, 750];
const FACTS_AT = 339;
const MUTED = '#52606d';
const LABEL = { size: 8.5, color: MUTED };

export function drawDocument(sheet: Sheet, document: Document) {
  const below = drawParties(sheet, document, drawHead(sheet, document) + 36);
  drawClosing(sheet, document, drawTotals(sheet, document, drawLines(sheet, document, below + 32)) + 36);
}

function drawHead(sheet: Sheet, { brand, issuer, heading }: Document) {
  sheet.doc.rect(0, 0, sheet.doc.page.width, 10).fill(brand.color);
  if (brand.logo) sheet.doc.image(brand.logo, LEFT, TOP, { fit: [48, 48] });
  const x = brand.logo ? LEFT + 60 : LEFT;
  const width = FACTS_AT + 30 - x;
  sheet.text(heading, FACTS_AT, TOP - 6, {
    width: RIGHT - FACTS_AT,
    size: 24,
    weight: 'bold',
    align: 'right',
  });
  const y = sheet.text(issuer.name, x, TOP, { width, size: 13, weight: 'bold', lines: 3 });
  const details = [issuer.address, issuer.taxNumber && `${issuer.taxName} number ${issuer.taxNumber}`];
  const style = { width, size: 9, color: MUTED, lines: 10 };
  return Math.max(TOP + 48, sheet.text(details.filter(Boolean).join('\n'), x, y + 2, style));
}

function drawParties(sheet: Sheet, { bill, facts }: Document, top: number) {
  const width = FACTS_AT - LEFT - 32;
  let left = sheet.text('To', LEFT, top, { ...LABEL, width });
  left = sheet.text(bill.payerName, LEFT, left + 2, { width, size: 12, weight: 'bold', lines: 3 });
  left = sheet.text(bill.payerAddress ?? '', LEFT, left, { width, lines: 8 });

  let right = top;
  for (const [label, value] of facts) {
    sheet.text(label, FACTS_AT, right, { width: 64, color: MUTED });
    right =
      sheet.text(value || ' ', FACTS_AT + 64, right, { width: RIGHT - FACTS_AT - 64, align: 'right' }) + 2;
  }
  return Math.max(left, right);
}

function rule(sheet: Sheet, y: number, { from = LEFT, color = '#d9dfe5' } = {}) {
  sheet.doc.moveTo(from, y).lineTo(RIGHT, y).lineWidth(0.75).stroke(color);
}

/** Gives a `y` that has this much room below it, on a new page if need be. */
function roomFor(sheet: Sheet, height: number, y: number) {
  if (y + height <= FOOT) return y;
  sheet.doc.addPage();
  return TOP;
}

function drawLines(sheet: Sheet, { bill, issuer, lines }: Document, top: number) {
  const money = (amount: number) => spellMoney(amount, bill);
  const taxed = { Net: 'net', [`${issuer.taxName} ${lines[0]?.taxPercent ?? 0}%`]: 'tax' } as const;
  const columns = Object.entries<'net' | 'tax' | 'total'>({ ...(bill.tax > 0 && taxed), Amount: 'total' });
  const figure = { width: 76, align: 'right', lines: 1 } as const;
  const xOf = (column: number) => RIGHT - figure.width * (columns.length - column);
  const words = { width: xOf(0) - LEFT - 8 };

  for (const [column, [title]] of columns.entries())
    sheet.text(title, xOf(column), top, { ...figure, ...LABEL });
  let y = sheet.text('Description', LEFT, top, { ...words, ...LABEL }) + 6;
  rule(sheet, y, { color: MUTED });
  for (const line of lines) {
    y = roomFor(sheet, sheet.heightOf(line.description, words) + 16, y) + 8;
    for (const [column, [, key]] of columns.entries()) sheet.text(money(line[key]), xOf(column), y, figure);
    y = sheet.text(line.description, LEFT, y, words) + 8;
    rule(sheet, y);
  }
  return y;
}

function drawTotals(sheet: Sheet, { bill, issuer, lines, totalName }: Document, top: number) {
  let y = roomFor(sheet, 90, top) + 10;
  function row(label: string, key: 'net' | 'tax' | 'total', style = {}) {
    const box = { width: RIGHT - FACTS_AT, ...style };
    sheet.text(label, FACTS_AT, y, box);
    y = sheet.text(spellMoney(sumOf(lines, key), bill), FACTS_AT, y, { ...box, align: 'right' }) + 4;
  }
  if (bill.tax > 0) {
    row('Net', 'net');
    row(issuer.taxName, 'tax');
  }
  row(totalName, 'total', { size: 13, weight: 'bold' });
  return y;
}

function drawClosing(sheet: Sheet, { standing, note = '', payUrl, brand }: Document, top: number) {
  if (!standing) return;
  const [padding, qrSide] = [16, 84];
  const words = { width: RIGHT - LEFT - 2 * padding - (payUrl ? qrSide + padding : 0), lines: 20 };
  const height = 2 * padding + Math.max(payUrl ? qrSide + 14 : 0, 18 + sheet.heightOf(note, words));
  const y = roomFor(sheet, height, top);
  sheet.doc.rect(LEFT, y, RIGHT - LEFT, height).fill('#f3f5f7');
  sheet.doc.rect(LEFT, y, 3, height).fill(brand.color);
  const below = sheet.text(standing, LEFT + padding, y + padding, { ...words, size: 12, weight: 'bold' });
  sheet.text(note, LEFT + padding, below + 2, words);
  if (!payUrl) return;
  const x = RIGHT - padding - qrSide;
  sheet.qrCode(payUrl, x, y + padding, qrSide);
  sheet.text('Scan to pay by card', x, y + padding + qrSide + 4, {
    ...LABEL,
    width: qrSide,
    align: 'center',
  });
  sheet.doc.link(x, y + padding, qrSide, qrSide + 16, payUrl);
}
