import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { IMPORT_LIMITS, ImportSettings, REMARKS } from '@rollbook/contract/imports';
import { fileTooLarge } from '@rollbook/contract/limits';
import { Option, type Command } from 'commander';
import { importFile } from '#features/imports';
import { parseInput, Refusal } from '#platform';
import { withCommunity } from './with-app';

const ADVICE: Record<string, string> = {
  dates: ' Pass --dates dmy or --dates mdy.',
  encoding: ' Pass it as --encoding.',
  targets: ' Rename the columns, or match them under Import in the Admin Hub.',
};

function withAdvice(error: unknown): never {
  if (error instanceof Refusal) error.message += ADVICE[Object.keys(error.fields ?? {})[0] ?? ''] ?? '';
  throw error;
}

function report({ summary, survey, refused }: Awaited<ReturnType<typeof importFile>>, dryRun = false) {
  const leftOut = survey.columns.filter(({ target, samples }) => target === 'skip' && samples.length > 0);
  const lists = {
    'New categories': summary.newCategories,
    'New chapters': summary.newChapters,
    'New fields': summary.newFields,
    'Columns left out': leftOut.map(({ header }) => header),
  };
  return [
    ...(dryRun ? ['This is a rehearsal: nothing was changed.'] : []),
    Object.entries(summary.counts)
      .map(([outcome, count]) => `${count} ${outcome}`)
      .join(', '),
    ...Object.entries(lists).flatMap(([title, names]) =>
      names.length > 0 ? `${title}: ${names.join(', ')}` : [],
    ),
    ...summary.remarks.map(({ remark, people }) => `${REMARKS[remark]}: ${people}`),
    ...refused.map(({ row, message }) => `Row ${row}: ${message}`),
  ]
    .map((line) => line.replace(/\p{Cc}/gu, ' '))
    .join('\n');
}

export function addImport(program: Command) {
  program
    .command('import')
    .description('Bring records in from a file')
    .command('members')
    .description(
      'Import a member list from CSV, TSV or .xlsx. It sends nothing, and can be undone in the Admin Hub',
    )
    .argument('<file>')
    .requiredOption('--community <slug>', "the community's short name")
    .option('--dry-run', 'only say what would happen')
    .option('--json', 'print {created, updated, unchanged, refused: [{row, message}]}')
    .addOption(
      new Option('--dates <order>', 'whether 01/02/2027 is day-first or month-first').choices(['dmy', 'mdy']),
    )
    .option('--encoding <name>', 'of a text file that is not UTF-8, such as windows-1252')
    .option('--category <name>', 'for rows that have none')
    .option('--expires <date>', 'for rows that have none, as YYYY-MM-DD')
    .action(async (path: string, options: { community: string; dryRun?: boolean; json?: boolean }) => {
      const settings = parseInput(ImportSettings, options);
      if ((await stat(path)).size > IMPORT_LIMITS.bytes)
        throw new Refusal('too_large', fileTooLarge(IMPORT_LIMITS.bytes));
      const file = { name: basename(path), bytes: await readFile(path) };
      await withCommunity(options.community, async (ctx) => {
        const result = await importFile(ctx, file, settings, options).catch(withAdvice);
        console.log(
          options.json
            ? JSON.stringify({ ...result.summary.counts, refused: result.refused })
            : report(result, options.dryRun),
        );
      });
    });
}
