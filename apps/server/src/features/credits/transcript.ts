import { SOURCE_NAMES } from '@rollbook/contract/credits';
import { sumOf } from '@rollbook/contract/money';
import { brandForPrint } from '#features/communities';
import { describeDownload } from '#features/files';
import { spellDay } from '#features/members';
import { groupBy, renderPdf, Report, type Member, type RequestContext } from '#platform';
import { findHolder } from './access';
import { statementOf } from './kinds';
import { getProgress, selectCredits } from './queries';

export async function downloadTranscript(ctx: RequestContext<Member>, whose: { membershipId?: string }) {
  const { id, name, number } = await findHolder(ctx, whose.membershipId);
  const credits = await selectCredits(ctx, id).orderBy('earnedOn', 'desc').orderBy('sourceId').execute();
  const [{ progress }, statement, brand] = [
    await getProgress(ctx, whose),
    await statementOf(ctx),
    await brandForPrint(ctx),
  ];
  const hours = (quarters: number) => (quarters / 4).toFixed(2);

  const pdf = await renderPdf({ title: `Transcript of ${name}` }, (sheet) => {
    const report = new Report(sheet, brand, 'Transcript');
    report.paragraph(name, { size: 16, weight: 'bold', lines: 2 });
    report.paragraph(`${number ? `Member ${number}. ` : ''}As of ${spellDay(ctx.today)}.`);
    if (progress) {
      report.heading(`This cycle: ${spellDay(progress.startsOn)} to ${spellDay(progress.endsOn)}`);
      report.table(
        { Requirement: 0, Earned: -70, Needed: -70 },
        progress.needs.map((need) => [need.kind, need.earned.toFixed(2), need.hours.toFixed(2)]),
      );
    }
    report.heading('All credits');
    if (credits.length === 0) report.paragraph('None yet.');
    else
      report.table({ Day: 98, Learning: 0, From: 90, Kind: 76, Hours: -44 }, [
        ...credits.map((one) => [
          spellDay(one.earnedOn),
          one.title,
          SOURCE_NAMES[one.source],
          one.kind,
          hours(one.quarters),
        ]),
        ...[...groupBy(credits, ({ kind }) => kind)].map(([kind, all]) => [
          '',
          '',
          'In all',
          kind,
          hours(sumOf(all, 'quarters')),
        ]),
      ]);
    report.paragraph(statement, { size: 8.5 });
  });
  describeDownload(ctx, { name: 'Transcript.pdf', mime: 'application/pdf' });
  return pdf;
}
