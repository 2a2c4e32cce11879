import { promisify } from 'node:util';
import type { Command } from 'commander';
import { findInstallation } from '../app';
import { readSettings } from '../platform/settings';
import { examine, failed, type Finding } from './doctor-checks';

const MARKS = { ok: 'ok', warning: 'warning', failure: 'FAILED' };

const print = promisify((line: string, done: (error?: Error | null) => void) => {
  process.stdout.write(`${line}\n`, done);
});

async function* findings(): AsyncGenerator<[string, Finding]> {
  let settings;
  try {
    settings = readSettings(process.env);
  } catch (error) {
    for (const line of (error as Error).message.split('\n')) yield ['Settings', failed(line)];
    return;
  }
  yield* examine(await findInstallation(settings));
}

export function addDoctor(program: Command) {
  program
    .command('doctor')
    .description('Check the settings, disk, database, mail, storage and backups. It changes nothing')
    .action(async () => {
      const failures = new Set<string>();
      for await (const [subject, { verdict, words }] of findings()) {
        await print(`${MARKS[verdict].padEnd(9)}${subject.padEnd(11)}${words}`);
        if (verdict === 'failure') failures.add(subject.toLowerCase());
      }
      if (failures.size > 0) console.error(`These checks failed: ${[...failures].join(', ')}.`);
      // A service that hangs would keep the process alive.
      process.exit(failures.size > 0 ? 1 : 0);
    });
}
