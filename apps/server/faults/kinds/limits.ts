import { overTheLine, withinTheLine, type Attempt } from '../limits/attempts';
import { canMeasure, CANNOT_MEASURE, peakMegabytes } from '../rig/memory';
import { setUp, type Rig } from '../rig/rig';
import { prepareWrites } from '../rig/writes';
import type { Trial } from '../trial';

const CAP_MB = 512;
/** What Node allows its heap in a container of that size. */
const HEAP_MB = CAP_MB / 2;
/** Of the server's processor time, which a busy machine does not stretch. The slow ones send hundreds of megabytes. */
const MOST_SECONDS = { usual: 5, slow: 30 };

export async function crossLimits(trial: Trial) {
  if (!canMeasure) return trial.skip(CANNOT_MEASURE);
  const rig = await setUp(trial);
  const over = Object.values(overTheLine).flat();
  if (trial.options.quick) {
    await underTheCap(
      trial,
      rig,
      over.filter(({ isSlow }) => !isSlow),
    );
    const leftOut = [...withinTheLine, ...over.filter(({ isSlow }) => isSlow)];
    trial.skip(['Only in the full form:', ...leftOut.map(({ what }) => what)].join('\n'));
  } else for (const attempts of [withinTheLine, over]) await underTheCap(trial, rig, attempts);
  trial.checkNone('No error is logged', rig.errors());
}

/** Tries them all on one new server, which is killed should it pass the cap. */
async function underTheCap(trial: Trial, rig: Rig, attempts: Attempt[]) {
  const server = await rig.start({ nodeOptions: [`--max-old-space-size=${HEAP_MB}`] });
  const writes = await prepareWrites(trial, await rig.community(), 1);
  const scene = { ...writes, rig, owner: writes.guild.owner };

  let peak = 0;
  function enforceCap() {
    if (server.isAlive() && (peak = peakMegabytes(server) || peak) > CAP_MB) void server.kill();
  }
  const watch = setInterval(enforceCap, 20);
  trial.atEnd(() => clearInterval(watch));

  for (const { what, words, prepare, isSlow } of attempts) {
    const send = await prepare(scene);
    const spentBefore = await server.processorMicroseconds();
    const said = await send().catch(String);
    enforceCap();
    if (peak > CAP_MB || !server.isAlive())
      return trial.check(`${what} ends the server, at ${peak} MB`, false);
    const seconds = ((await server.processorMicroseconds()) - spentBefore) / 1e6;
    trial.check(
      `${what} (${seconds.toFixed(2)} s): ${said}`,
      words.test(said) && seconds < MOST_SECONDS[isSlow ? 'slow' : 'usual'],
    );
  }
  trial.check(`Memory peaks at ${peak} MB, under the cap of ${CAP_MB}`, peak <= CAP_MB && server.isAlive());
  await server.kill();
}
