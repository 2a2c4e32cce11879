import type { FailedJobs } from '@rollbook/contract/jobs';
import type { Command } from 'commander';
import { listFailedJobs, notFound, retryFailedJobs } from '#platform';
import { performForServer } from '../platform/jobs/queue';
import { withApp } from './with-app';

const inWords = ({ name, count, failedAt, cause, retriesByItself }: FailedJobs) =>
  `${name}: ${count} failed, the last at ${failedAt}${retriesByItself ? '; tried again by itself' : ''}\n  ${cause}`;

export function addJobs(program: Command) {
  const jobs = program.command('jobs').description('See and retry background work that has failed');
  jobs
    .command('failed')
    .description('List the jobs that have run out of tries, by kind')
    .option('--json', 'print JSON')
    .action(({ json }: { json?: boolean }) =>
      withApp(async (runtime) => {
        const kinds = await listFailedJobs(runtime.context());
        console.log(json ? JSON.stringify(kinds) : kinds.map(inWords).join('\n') || 'No job has failed.');
      }),
    );
  jobs
    .command('retry')
    .description('Have the server try failed jobs again')
    .argument('[kind]', 'a kind from the list, in quotes (default: all)')
    .action((name: string | undefined) =>
      withApp(async (runtime) => {
        const { count } = await runtime.context().transaction((tx) => retryFailedJobs(tx, { name }));
        if (name !== undefined && count === 0) throw notFound(`No job called "${name}" has failed.`);
        console.log(`${count === 1 ? '1 job' : `${count} jobs`} will be tried again.`);
      }),
    );
  jobs
    .command('perform', { hidden: true })
    .argument('<id>')
    .action((id: string) => withApp((runtime) => performForServer(runtime, id)));
}
