import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Command, Option } from 'commander';
import { buildServer } from '../../../scripts/build-server';
import { restartDatabase } from './kinds/database-restart';
import { fillDisk } from './kinds/full-disk';
import { hangServices } from './kinds/hangs';
import { killAtRandom } from './kinds/kills';
import { crossLimits } from './kinds/limits';
import { loadForLong } from './kinds/long-load';
import { loseOneServer } from './kinds/server-death';
import { traceSyncs } from './kinds/syncs';
import { sendWrongInput } from './kinds/wrong-input';
import { Trial, type Options } from './trial';

/** These mostly wait, so they run beside the others. */
const WAITING = {
  hangs: hangServices,
  'database-restart': restartDatabase,
  'server-death': loseOneServer,
  'long-load': loadForLong,
};
const BUSY = {
  kills: killAtRandom,
  syncs: traceSyncs,
  'full-disk': fillDisk,
  limits: crossLimits,
  'wrong-input': sendWrongInput,
};
const names = Object.keys({ ...BUSY, ...WAITING });

const { only, ...options } = new Command('npm run faults --')
  .description('Does harm to temporary servers on this computer, and checks how they take it.')
  .addOption(new Option('--only <kinds...>').choices(names).default(names, 'all'))
  .option('--quick', 'a little of each', false)
  .option('--seed <number>', 'other moments and other input', Number, 1)
  .option('--operations <prefixes...>', 'send wrong input only to the operations whose ids begin so', [''])
  .option('--postgres <url>', 'run on this server, in schemas that are dropped afterwards')
  .parse()
  .opts<Omit<Options, 'serverEntry'> & { only: string[] }>();

// Inside the checkout, from where the bundle finds its dependencies.
await mkdir('.faults', { recursive: true });
const bundle = await mkdtemp('.faults/server-');
await buildServer('apps/server/faults/rig/server.ts', bundle);

const trials: Trial[] = [];
const wanted = (kinds: Record<string, (trial: Trial) => Promise<void>>) =>
  Object.entries(kinds)
    .filter(([name]) => only.includes(name))
    .map(([name, kind]) => () => {
      const trial = new Trial(name, { ...options, serverEntry: join(bundle, 'server.js') });
      trials.push(trial);
      return trial.run(kind);
    });

async function leave(code: number) {
  await Promise.all(trials.map((trial) => trial.cleanUp()));
  await rm(bundle, { recursive: true });
  process.exit(code);
}
// A second signal must not cut the clearing away short.
void new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop)).then(() => leave(1));

process.on('unhandledRejection', (error) => {
  console.error(error);
  void leave(1);
});

const waiting = wanted(WAITING).map((start) => start());
for (const start of wanted(BUSY)) await start();
await Promise.all(waiting);

const count = (wantedVerdict: string) =>
  trials.flatMap(({ lines }) => lines).filter(({ verdict }) => verdict === wantedVerdict).length;
console.log(
  `${count('ok')} held, ${count('FAULT')} faults, ${count('skipped')} skipped (seed ${options.seed})`,
);
await leave(count('FAULT') > 0 ? 1 : 0);
