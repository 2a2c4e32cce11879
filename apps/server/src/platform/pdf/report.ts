import type { Sheet, TextStyle } from './sheet';

export interface Brand {
  name: string;
  color: string;
  logo: Buffer | undefined;
}

/** A4, in points. The foot also leaves room for US Letter, which is shorter. */
export const MARGINS = { left: 56, right: 539, top: 56, foot: 750 };
export const PRINT_COLORS = { muted: '#52606d', rule: '#d9dfe5' };

const { left, right, top, foot } = MARGINS;
const GUTTER = 8;

/** A document on a community's letterhead, whose parts follow one another and run on to further pages. */
export class Report {
  y: number;

  constructor(
    readonly sheet: Sheet,
    brand: Brand,
    title: string,
    details = '',
  ) {
    const x = brand.logo ? left + 60 : left;
    const width = right - 170 - x;
    sheet.doc.rect(0, 0, sheet.doc.page.width, 10).fill(brand.color);
    if (brand.logo) sheet.doc.image(brand.logo, left, top, { fit: [48, 48] });
    sheet.text(title, right - 165, top - 6, {
      width: 165,
      size: 24,
      weight: 'bold',
      align: 'right',
      lines: 1,
    });
    const below = sheet.text(brand.name, x, top, { width, size: 13, weight: 'bold', lines: 3 });
    this.y =
      Math.max(
        top + 48,
        sheet.text(details, x, below + 2, { width, size: 9, color: PRINT_COLORS.muted, lines: 10 }),
      ) + 32;
  }

  /** Starts a new page unless this much fits on this one, and says whether it did. */
  makeRoom(height: number) {
    if (this.y + height <= foot) return false;
    this.sheet.doc.addPage();
    this.y = top;
    return true;
  }

  paragraph(text: string, style: Omit<TextStyle, 'width'> = {}) {
    const box = { width: right - left, ...style };
    this.makeRoom(this.sheet.heightOf(text, box));
    this.y = this.sheet.text(text, left, this.y, box) + 4;
  }

  heading(text: string) {
    this.y += 16;
    this.makeRoom(80);
    this.paragraph(text, { size: 12, weight: 'bold' });
  }

  /** Each column's width by its header. One of 0 takes what is left, and one below 0 holds figures, set to the right. */
  table(columns: Record<string, number>, rows: string[][]) {
    const widths = Object.values(columns);
    const spare = right - left - widths.reduce((sum, width) => sum + Math.abs(width), 0);
    const draw = (
      cells: string[],
      { rule = PRINT_COLORS.rule, ...type }: Partial<TextStyle> & { rule?: string },
    ) => {
      const styles = widths.map((width): TextStyle =>
        width < 0
          ? { ...type, width: -width, align: 'right', lines: 1 }
          : { ...type, width: (width || spare) - GUTTER },
      );
      const height = Math.max(...styles.map((style, at) => this.sheet.heightOf(cells[at] ?? '', style))) + 14;
      if (this.makeRoom(height) && rule === PRINT_COLORS.rule) drawHeader();
      let x = left;
      for (const [at, style] of styles.entries()) {
        this.sheet.text(cells[at] ?? '', x, this.y + 7, style);
        x += style.width + (style.align ? 0 : GUTTER);
      }
      this.y += height;
      this.sheet.doc.moveTo(left, this.y).lineTo(right, this.y).lineWidth(0.75).stroke(rule);
    };
    const drawHeader = () =>
      draw(Object.keys(columns), { size: 8.5, color: PRINT_COLORS.muted, rule: PRINT_COLORS.muted });
    drawHeader();
    for (const cells of rows) draw(cells, { size: 9.5 });
    this.y += 10;
  }
}
