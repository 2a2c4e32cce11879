import type { Attempt, LogEntry } from '@rollbook/contract/activities';
import { dayIn } from '@rollbook/contract/calendar';
import { brandForPrint } from '#features/communities';
import { describeDownload } from '#features/files';
import { spellDay } from '#features/members';
import { notFound, renderPdf, Report, type Member, type RequestContext } from '#platform';
import { openOwnWork, openSubmission } from './open';
import { learnerOf } from './queue';
import { hoursIn, presentWork } from './work';

const REVIEWS = { signed: 'Signed off', queried: 'Queried' };
const RESULTS = { submitted: 'Handed in', passed: 'Passed', revise: 'Sent back' };

const rowOf = ({ day, text, files, note, review, hours }: LogEntry) => [
  spellDay(day),
  [text.replace(/\s+/g, ' '), ...files.map(({ name }) => `Attached: ${name}`), note && `Query: ${note}`]
    .filter(Boolean)
    .join('\n'),
  review ? REVIEWS[review] : '',
  hours.toFixed(2),
];

function describe(
  { attempt, status, evaluator, evaluatedAt, submittedAt, score, outOf }: Attempt,
  zone: string,
) {
  const day = spellDay(dayIn(zone, evaluatedAt ?? submittedAt));
  const scored = score === null ? '' : `, with ${score} of ${outOf}`;
  return `Attempt ${attempt}: ${RESULTS[status]}${evaluator ? ` by ${evaluator}` : ''} on ${day}${scored}.`;
}

async function print(ctx: RequestContext, opened: Parameters<typeof presentWork>[1]) {
  const { activity, attempts, entries } = await presentWork(ctx, opened);
  if (activity.kind !== 'logbook') throw notFound();
  const [{ name }, brand] = [await learnerOf(ctx, opened.key.membershipId), await brandForPrint(ctx)];
  const pdf = await renderPdf({ title: `Log book of ${name}` }, (sheet) => {
    const report = new Report(sheet, brand, 'Log book');
    report.paragraph(name, { size: 16, weight: 'bold', lines: 2 });
    report.paragraph(activity.course);
    report.heading(activity.title);
    report.table({ Day: 104, Work: 0, Review: 64, Hours: -48 }, [
      ...entries.map(rowOf).reverse(),
      ['', '', 'In all', hoursIn(entries).toFixed(2)],
    ]);
    report.heading('Evaluation');
    if (attempts.length === 0) report.paragraph('This is a draft. It has not been handed in.');
    for (const attempt of attempts) report.paragraph(describe(attempt, ctx.community.timeZone));
  });
  describeDownload(ctx, { name: 'Log book.pdf', mime: 'application/pdf' });
  return pdf;
}

export const downloadLogBook = async (ctx: RequestContext<Member>, { activityId }: { activityId: string }) =>
  print(ctx, await openOwnWork(ctx, activityId));

export const downloadAttempt = async (ctx: RequestContext<Member>, { id }: { id: string }) =>
  print(ctx, await openSubmission(ctx, id, { orOwn: true }));
