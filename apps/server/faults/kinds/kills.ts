import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../dev/large/random';
import { audit } from '../rig/audit';
import { setUp } from '../rig/rig';
import { prepareWrites } from '../rig/writes';
import { within, type Trial } from '../trial';

/** A life is counted in writes, so that a slow machine gets as far as a fast one. */
const LONGEST_LIFE = { writes: 20, thenMs: 100 };

export async function killAtRandom(trial: Trial) {
  const kills = trial.sized({ quick: 4, full: 100 });
  const random = seededRandom(trial.options.seed);
  const rig = await setUp(trial);
  rig.smtp.envelopesOnly();
  let server = await rig.start();
  const writes = await prepareWrites(trial, await rig.community());
  const { tally } = writes;
  // While another process has the database open, SQLite need not recover its log.
  await rig.letGo();

  const stopWriting = writes.keepWriting();
  let killed = 0;
  for (; killed < kills; killed++) {
    const last = tally.answered + random.below(LONGEST_LIFE.writes);
    if (!(await within(60, () => tally.answered > last))) break;
    await sleep(random.below(LONGEST_LIFE.thenMs));
    await server.kill();
    server = await rig.start();
  }
  await stopWriting();
  await server.kill();

  trial.check(
    `${killed} kills cut off ${tally.cutOff} requests, of which at least ${tally.savedUnanswered} had been saved`,
    killed === kills && tally.cutOff > 0,
  );
  trial.checkNone('No write gets a 5xx, and no error is logged', [...writes.failures, ...rig.errors()]);
  await audit(trial, rig, writes);
}
