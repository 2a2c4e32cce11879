import { setImmediate } from 'node:timers/promises';
import type { Figure, Overview, Part, Period, Scope } from '@rollbook/contract/analytics';
import { isBlank, plot, spellSteps, withLengths } from '@rollbook/contract/charts';
import {
  AREAS,
  FIGURES,
  spellChange,
  spellValue,
  type FigureId,
  type Wording,
} from '@rollbook/contract/figures';
import { brandForPrint } from '#features/communities';
import { describeDownload } from '#features/files';
import { spellDay } from '#features/members';
import {
  groupBy,
  MARGINS,
  PRINT_COLORS,
  renderPdf,
  Report,
  type Member,
  type RequestContext,
} from '#platform';
import { reachFor } from './access';
import { freshHistory } from './history/keep';
import { namesIn, overviewFrom } from './overview';

const { left, right } = MARGINS;
const { muted, rule } = PRINT_COLORS;
const LOCALE = 'en';
const YEAR_BEFORE = '#aeb8c2';
const CHART = { width: right - left, height: 118, fontSize: 7.5 };
const SMALL = { size: 8.5, color: muted };
const PART_HEIGHT = 15;
const MOST_PARTS = 10;

/** Their charts would repeat another's, so they stand in the summary alone. */
const UNCHARTED: FigureId[] = ['openingRoll', 'inGrace'];
/** These are also split by chapter and category. */
const HEADLINES: FigureId[] = ['roll', 'retention', 'active', 'revenue'];

const spellPeriod = ({ from, to }: Period) => `${spellDay(from)} to ${spellDay(to)}`;

export async function downloadReport(ctx: RequestContext<Member>, scope: Scope) {
  const overview = await overviewFrom(freshHistory, ctx, scope);
  const brand = await brandForPrint(ctx);
  const wordingOf = ({ id }: Figure) => ({
    ...FIGURES[id],
    currency: ctx.community.currency,
    locale: LOCALE,
  });
  const areas = groupBy(overview.figures, ({ id }) => AREAS[FIGURES[id].area]);

  const pdf = await renderPdf({ title: `Board report, ${spellPeriod(overview.period)}` }, async (sheet) => {
    const report = new Report(sheet, brand, 'Board report');
    let page = 1;
    sheet.doc.on('pageAdded', () => {
      const header = `${brand.name} · ${spellPeriod(overview.period)} · Page ${++page}`;
      sheet.text(header, left, 28, { ...SMALL, width: CHART.width, align: 'right', lines: 1 });
    });
    report.y -= 24;
    report.paragraph(spellPeriod(overview.period), { size: 16, weight: 'bold' });
    report.paragraph(describeScope(ctx, overview, await namesIn(ctx, scope)), SMALL);
    for (const [area, figures] of areas) {
      report.makeRoom(28 * (figures.length + 1));
      report.table(
        { [area]: 0, 'This period': -100, 'A year before': -100, Change: -90 },
        figures.map((figure) => {
          const wording = wordingOf(figure);
          const name = wording.takenOn === 'today' ? `${wording.name}, today` : wording.name;
          const values = [figure.value, figure.before].map((value) => spellValue(value, wording));
          return [name, ...values, spellChange(figure, wording)];
        }),
      );
      await setImmediate();
    }

    for (const [area, figures] of areas) {
      const charted = figures.filter((one) => !UNCHARTED.includes(one.id) && !isBlank([one], wordingOf(one)));
      if (charted.length === 0) continue;
      report.y += 20;
      report.makeRoom(280);
      report.paragraph(area, { size: 18, weight: 'bold' });
      for (const figure of charted) {
        drawFigure({ report, color: brand.color, wording: wordingOf(figure) }, figure, overview);
        await setImmediate();
      }
    }
  });
  describeDownload(ctx, { name: 'Board report.pdf', mime: 'application/pdf' });
  return pdf;
}

function describeScope({ actor, today }: RequestContext<Member>, overview: Overview, within: string[]) {
  const limits = overview.figures.flatMap(({ id }) => {
    const reach = reachFor(actor, id);
    if (reach === 'everywhere') return [];
    const names = overview.chapters.filter((chapter) => reach.includes(chapter.id)).map(({ name }) => name);
    return `${AREAS[FIGURES[id].area]}: ${names.join(', ')} only.`;
  });
  return [
    ...within.map((name) => `${name} only.`),
    ...new Set(limits),
    `Compared with ${spellPeriod(overview.yearBefore)}.`,
    `Made on ${spellDay(today)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface Pen {
  report: Report;
  color: string;
  wording: Wording & { name: string };
}

function drawFigure(pen: Pen, figure: Figure, overview: Overview) {
  const { report } = pen;
  const { name, definition, by, isOrdered } = FIGURES[figure.id];
  report.makeRoom(CHART.height + 90);
  report.heading(`${name}: ${spellValue(figure.value, pen.wording)}`);
  report.paragraph(definition, SMALL);
  if (figure.series.length > 0) drawChart(pen, figure, spellSteps(overview, LOCALE));
  if (by) drawParts(pen, by, figure.byGroup, isOrdered);
  if (!HEADLINES.includes(figure.id)) return;
  if (figure.byChapter.length > 1) drawParts(pen, 'Chapter', figure.byChapter);
  if (figure.byCategory.length > 1) drawParts(pen, 'Category', figure.byCategory);
}

function drawChart({ report, color, wording }: Pen, figure: Figure, names: string[]) {
  const { sheet, y: top } = report;
  const { doc } = sheet;
  const chart = plot(figure, names, wording, CHART);
  const type = { size: CHART.fontSize, color: muted, lines: 1 };
  doc.save().translate(left, top);
  for (const { y, text } of chart.ticks) {
    doc.moveTo(chart.left, y).lineTo(CHART.width, y).lineWidth(0.5).stroke(rule);
    sheet.text(text, 0, y - 5.5, { ...type, width: chart.left - 5, align: 'right' });
  }
  for (const { x, text } of chart.names)
    sheet.text(text, x - 30, CHART.height - 12, { ...type, width: 60, align: 'center' });
  const lines = [
    [chart.before, YEAR_BEFORE, 'A year before'],
    [chart.value, color, 'This period'],
  ] as const;
  for (const [at, [path, ink, legend]] of lines.entries()) {
    if (path && chart.isLine) doc.path(path).lineWidth(1.5).lineJoin('round').stroke(ink);
    else if (path) doc.path(path).fill(ink);
    doc.rect(chart.left + at * 75, CHART.height + 4, 6, 6).fill(ink);
    sheet.text(legend, chart.left + at * 75 + 10, CHART.height + 1.5, { ...type, width: 60 });
  }
  doc.restore();
  report.y += CHART.height + 18;
}

function drawParts({ report, color, wording }: Pen, title: string, all: Part[], isOrdered = false) {
  const { sheet } = report;
  const parts = withLengths(isOrdered ? all.slice(-MOST_PARTS) : all.slice(0, MOST_PARTS), wording);
  const isCompared = parts.some(({ before }) => before !== null);
  function line(name: string, value: string, before: string, ink?: string) {
    const type = { size: SMALL.size, lines: 1, color: ink };
    sheet.text(name, left, report.y, { ...type, width: ink ? 330 : 190 });
    sheet.text(value, right - 150, report.y, { ...type, width: 75, align: 'right' });
    if (isCompared)
      sheet.text(before, right - 75, report.y, { ...type, ...SMALL, width: 75, align: 'right' });
    report.y += PART_HEIGHT;
  }
  report.y += 6;
  report.makeRoom(PART_HEIGHT * (parts.length + 1));
  const cut =
    all.length > parts.length ? `, ${isOrdered ? 'last' : 'top'} ${parts.length} of ${all.length}` : '';
  line(
    `${wording.name} by ${title.toLowerCase()}${cut}`,
    isCompared ? 'This period' : '',
    'A year before',
    muted,
  );
  for (const { name, value, before, length } of parts) {
    if (length > 0) sheet.doc.rect(left + 196, report.y + 3, 135 * length, 7).fill(color);
    line(name, spellValue(value, wording), spellValue(before, wording));
  }
}
