import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { asOperator, wholeRoll } from '#features/imports';
import { toCsv } from '#platform';
import { withCommunity } from './with-app';

async function* toJsonList(batches: AsyncIterable<object[]>) {
  let count = 0;
  yield '[';
  for await (const batch of batches)
    yield batch.map((item) => `${count++ > 0 ? ',' : ''}\n${JSON.stringify(item)}`).join('');
  yield '\n]\n';
}

export function addExport(program: Command) {
  program
    .command('export')
    .description('Write records to standard output')
    .command('members')
    .description('Write everyone on record, guests too, as CSV')
    .requiredOption('--community <slug>', "the community's short name")
    .option('--json', 'write a JSON list instead')
    .action(({ community, json }: { community: string; json?: boolean }) =>
      withCommunity(community, async (ctx) => {
        const { objects, table } = await wholeRoll(await asOperator(ctx));
        await pipeline(json ? toJsonList(objects()) : toCsv(table()), process.stdout, { end: false });
      }),
    );
}
