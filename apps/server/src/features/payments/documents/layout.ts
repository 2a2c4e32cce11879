import { sumOf } from '@rollbook/contract/money';
import type { BillLine } from '@rollbook/contract/payments';
import { MARGINS, PRINT_COLORS, Report, type Brand, type Sheet } from '#platform';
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
  brand: Brand;
}

const { left: LEFT, right: RIGHT } = MARGINS;
const FACTS_AT = 339;
const LABEL = { size: 8.5, color: PRINT_COLORS.muted };

export function drawDocument(sheet: Sheet, document: Document) {
  const { name, address, taxName, taxNumber } = document.issuer;
  const details = [address, taxNumber && `${taxName} number ${taxNumber}`].filter(Boolean).join('\n');
  const report = new Report(sheet, { ...document.brand, name }, document.heading, details);
  for (const draw of [drawParties, drawLines, drawClosing]) draw(report, document);
}

function drawParties(report: Report, { bill, facts }: Document) {
  const { sheet } = report;
  const width = FACTS_AT - LEFT - 32;
  let left = sheet.text('To', LEFT, report.y, { ...LABEL, width });
  left = sheet.text(bill.payerName, LEFT, left + 2, { width, size: 12, weight: 'bold', lines: 3 });
  left = sheet.text(bill.payerAddress ?? '', LEFT, left, { width, lines: 8 });

  let right = report.y;
  for (const [label, value] of facts) {
    sheet.text(label, FACTS_AT, right, { width: 64, color: LABEL.color });
    right =
      sheet.text(value || ' ', FACTS_AT + 64, right, { width: RIGHT - FACTS_AT - 64, align: 'right' }) + 2;
  }
  report.y = Math.max(left, right) + 24;
}

function drawLines(report: Report, { bill, issuer, lines, totalName }: Document) {
  const taxed = { Net: 'net', [`${issuer.taxName} ${lines[0]?.taxPercent ?? 0}%`]: 'tax' } as const;
  const figures = Object.entries<'net' | 'tax' | 'total'>({ ...(bill.tax > 0 && taxed), Amount: 'total' });
  report.table(
    { Description: 0, ...Object.fromEntries(figures.map(([title]) => [title, -76])) },
    lines.map((line) => [line.description, ...figures.map(([, key]) => spellMoney(line[key], bill))]),
  );

  report.makeRoom(80);
  for (const [title, key] of figures) {
    const box = { width: RIGHT - FACTS_AT, ...(key === 'total' && ({ size: 13, weight: 'bold' } as const)) };
    report.sheet.text(key === 'total' ? totalName : title, FACTS_AT, report.y, box);
    report.y =
      report.sheet.text(spellMoney(sumOf(lines, key), bill), FACTS_AT, report.y, { ...box, align: 'right' }) +
      4;
  }
}

function drawClosing(report: Report, { standing, note = '', payUrl, brand }: Document) {
  if (!standing) return;
  const { sheet } = report;
  const [padding, qrSide] = [16, 84];
  const words = { width: RIGHT - LEFT - 2 * padding - (payUrl ? qrSide + padding : 0), lines: 20 };
  const height = 2 * padding + Math.max(payUrl ? qrSide + 14 : 0, 18 + sheet.heightOf(note, words));
  report.y += 32;
  report.makeRoom(height);
  const { y } = report;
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
