import { canMeasure, CANNOT_MEASURE, peakMegabytes } from '../rig/memory';
import { overTheLine, withinTheLine } from '../limits/attempts';
import { setUp } from '../rig/rig';
import { prepareWrites } from '../rig/writes';
import { secondsSince, type Trial } from '../trial';

const CAP_MB = 512;
/** What Node allows its heap in a container of that size. */
const HEAP_MB = CAP_MB / 2;
/** Generous, since it includes sending hundreds of megabytes on a busy machine. */
const REFUSED_WITHIN_MS = 30_000;

export async function crossLimits(trial: Trial) {
  if (!canMeasure) return trial.skip(CANNOT_MEASURE);
  const rig = await setUp(trial);
  const server = await rig.start({ nodeOptions: [`--max-old-space-size=${HEAP_MB}`] });
  const writes = await prepareWrites(trial, await rig.community(), 1);
  const scene = { ...writes, rig, owner: writes.guild.owner };

  let peak = 0;
  function enforceCap() {
    if (server.isAlive() && (peak = peakMegabytes(server) || peak) > CAP_MB) void server.kill();
  }
  const watch = setInterval(enforceCap, 20);
  trial.atEnd(() => clearInterval(watch));

  const attempts = [...Object.values(overTheLine).flat(), ...withinTheLine];
  const leftOut = attempts.filter(({ isSlow }) => isSlow && trial.options.quick);
  for (const { what, words, prepare } of attempts.filter((attempt) => !leftOut.includes(attempt))) {
    const send = await prepare(scene);
    const began = performance.now();
    const said = await send().catch(String);
    enforceCap();
    trial.check(
      `${what} (${secondsSince(began)}): ${said}`,
      words.test(said) && performance.now() - began < REFUSED_WITHIN_MS,
    );
    if (peak > CAP_MB || !server.isAlive()) break;
  }
  if (leftOut.length > 0) trial.skip(`Only in the full form: ${leftOut.map(({ what }) => what).join('; ')}.`);
  trial.check(`Memory peaks at ${peak} MB, under the cap of ${CAP_MB}`, peak <= CAP_MB && server.isAlive());
  trial.checkNone('No error is logged', rig.errors());
}
