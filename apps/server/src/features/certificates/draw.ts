import { spellAwards } from '@rollbook/contract/credits';
import { spellDay } from '#features/members';
import { PRINT_COLORS, type Brand, type Sheet } from '#platform';
import type { CertificateRow } from './tables';

export const DEEDS = {
  course: { heading: 'Certificate of Completion', done: 'completed' },
  event: { heading: 'Certificate of Attendance', done: 'attended' },
};

// A4 on its side, in points.
const [WIDTH, HEIGHT, EDGE, BAND] = [842, 595, 26, 16];
const COLUMN = { x: 110, width: WIDTH - 220 };
const FOOT = 452;
const QR_SIDE = 68;

/** Interlaced waves between two rules, as on a banknote. */
function drawFrame({ doc }: Sheet, color: string) {
  const inset = EDGE + BAND / 2;
  const [across, down] = [WIDTH - 2 * inset, HEIGHT - 2 * inset];
  const sides = [
    [inset, inset, 0, across],
    [WIDTH - inset, inset, 90, down],
    [WIDTH - inset, HEIGHT - inset, 180, across],
    [inset, HEIGHT - inset, 270, down],
  ] as const;
  for (const [x, y, angle, length] of sides) {
    const waves = Math.round((length - BAND) / 20);
    const step = (length - BAND) / waves;
    doc.save().translate(x, y).rotate(angle);
    for (const swing of [13, 7, -7, -13]) {
      doc.moveTo(BAND / 2, 0);
      for (let wave = 0; wave < waves; wave++)
        doc.quadraticCurveTo(
          BAND / 2 + (wave + 0.5) * step,
          swing * (-1) ** wave,
          BAND / 2 + (wave + 1) * step,
          0,
        );
    }
    doc.lineWidth(0.4).stroke(color);
    doc
      .rect(-BAND / 2, -BAND / 2, BAND, BAND)
      .fill(color)
      .restore();
  }
  for (const [edge, weight] of [
    [EDGE, 1.5],
    [EDGE + BAND, 0.5],
  ] as const)
    doc
      .rect(edge, edge, WIDTH - 2 * edge, HEIGHT - 2 * edge)
      .lineWidth(weight)
      .stroke(color);
}

export function drawCertificate(sheet: Sheet, certificate: CertificateRow, brand: Brand, checkUrl: string) {
  const { issuer, name, source, title, issuedOn, credits, statement, code } = certificate;
  const muted = { color: PRINT_COLORS.muted };
  drawFrame(sheet, brand.color);

  const earning = credits.length > 0 ? `, earning ${spellAwards(credits)}` : '';
  const blocks = (
    [
      [issuer, 20, { size: 14, weight: 'bold', lines: 1 }],
      [DEEDS[source].heading, 20, { size: 30 }],
      ['This certifies that', 2, { size: 12, ...muted }],
      [name, 6, { size: name.length > 45 ? 22 : 32, weight: 'bold', lines: name.length > 45 ? 2 : 1 }],
      [DEEDS[source].done, 4, { size: 12, ...muted }],
      [title, 6, { size: 19, weight: 'bold', lines: 2 }],
      [`on ${spellDay(issuedOn)}${earning}`, 0, { size: 12, lines: 2 }],
    ] as const
  ).map(([text, gap, style]) => ({
    text,
    gap,
    style: { ...style, width: COLUMN.width, align: 'center' as const },
  }));
  const logoHeight = brand.logo ? 60 : 0;
  const height = blocks.reduce(
    (sum, { text, gap, style }) => sum + gap + sheet.heightOf(text, style),
    logoHeight,
  );

  let y = Math.max(EDGE + BAND + 14, (EDGE + BAND + FOOT + 10 - height) / 2);
  if (brand.logo) sheet.doc.image(brand.logo, WIDTH / 2 - 80, y, { fit: [160, 52], align: 'center' });
  y += logoHeight;
  for (const { text, gap, style } of blocks) y = sheet.text(text, COLUMN.x, y, style) + gap;

  const qrAt = WIDTH - 74 - QR_SIDE;
  const beside = { width: 190, align: 'right' } as const;
  sheet.text(statement, 74, FOOT + 6, { width: 400, size: 8.5, lines: 6, ...muted });
  sheet.qrCode(checkUrl, qrAt, FOOT + 4, QR_SIDE);
  sheet.doc.link(qrAt, FOOT + 4, QR_SIDE, QR_SIDE, checkUrl);
  y = sheet.text(code, qrAt - 202, FOOT + 4, { ...beside, size: 11, weight: 'bold' });
  y = sheet.text('Check that it is genuine at', qrAt - 202, y + 2, { ...beside, size: 8, ...muted });
  sheet.text(checkUrl.replace(/^https?:\/\//, '').replace(code, `\n${code}`), qrAt - 202, y, {
    ...beside,
    size: 8,
    lines: 2,
    ...muted,
  });
}
