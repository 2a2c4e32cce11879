import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { encode } from 'uqr';
import type { Weight } from './fonts';
import { directionOf, graphemesOf, runsOf } from './runs';

export interface TextStyle {
  width: number;
  size?: number;
  weight?: Weight;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** The text is made smaller until it fits in this many lines. */
  lines?: number;
}

const LEADING = 1.4;
const SMALLEST = 5;
const INK = '#14202b';

/** A PDF being drawn, in points from the top left. Shapes go to `doc`; words go through `text`, which knows every script. */
export class Sheet {
  readonly doc: PDFKit.PDFDocument;
  /** Fitting a long title measures it at many sizes, and again on each of hundreds of badges. */
  readonly #widthsAtOnePoint = new Map<string, number>();

  constructor(options: PDFKit.PDFDocumentOptions) {
    this.doc = new PdfDocument({
      size: 'A4',
      margin: 0,
      font: '',
      lang: 'en',
      displayTitle: true,
      ...options,
    });
  }

  /** Gives the `y` at which it ends. */
  text(text: string, x: number, y: number, style: TextStyle) {
    const { width, weight = 'regular', color = INK, align = 'left' } = style;
    const { lines, size } = this.#fit(text, style);
    for (const { line, direction } of lines) {
      const spare = width - this.#widthOf(line, size, weight);
      let left = x + { left: 0, center: spare / 2, right: spare }[align];
      for (const run of runsOf(line, weight, direction)) {
        this.#use(run.font, size)
          .fillColor(color)
          .text(run.text, left, y + size * 1.07, { lineBreak: false, baseline: 'alphabetic' });
        left += this.doc.widthOfString(run.text);
      }
      y += size * LEADING;
    }
    return y;
  }

  heightOf(text: string, style: TextStyle) {
    const { lines, size } = this.#fit(text, style);
    return lines.length * size * LEADING;
  }

  qrCode(text: string, x: number, y: number, side: number) {
    const { data, size } = encode(text, { border: 0, ecc: 'M' });
    const unit = side / size;
    for (const [row, cells] of data.entries())
      for (const [column, isDark] of cells.entries())
        if (isDark) this.doc.rect(x + column * unit, y + row * unit, unit, unit);
    this.doc.fill(INK);
  }

  finish() {
    this.doc.end();
    return buffer(this.doc);
  }

  #fit(text: string, { width, size = 10, weight = 'regular', lines: most = Infinity }: TextStyle) {
    const paragraphs = text
      .normalize()
      .replace(/[^\P{Cc}\n]/gu, ' ')
      .split('\n');
    for (; ; size *= 0.92) {
      const fits = (line: string) => this.#widthOf(line.trimEnd(), size, weight) <= width;
      const lines = paragraphs.flatMap((paragraph) =>
        wrap(paragraph, fits).map((line) => ({ line, direction: directionOf(paragraph) }) as const),
      );
      if (lines.length <= most || size <= SMALLEST) return { lines: text ? lines : [], size };
    }
  }

  #widthOf(line: string, size: number, weight: Weight) {
    const key = `${weight} ${line}`;
    const width =
      this.#widthsAtOnePoint.get(key) ??
      runsOf(line, weight, 'ltr').reduce(
        (sum, run) => sum + this.#use(run.font, 1).widthOfString(run.text),
        0,
      );
    this.#widthsAtOnePoint.set(key, width);
    return width * size;
  }

  #use(font: ReturnType<typeof runsOf>[number]['font'], size: number) {
    // pdfkit takes an opened font, though its published types do not say so.
    return this.doc.font(font as never, font.postscriptName ?? '', size);
  }
}

function wrap(paragraph: string, fits: (line: string) => boolean) {
  if (fits(paragraph)) return [paragraph.trimEnd()];
  const pieces = paragraph.split(/(?<=[ -])/).flatMap((word) => (fits(word) ? word : graphemesOf(word)));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && !fits(line + piece)) {
      lines.push(line);
      line = '';
    }
    line += piece;
  }
  return [...lines, line].map((each) => each.trimEnd());
}
