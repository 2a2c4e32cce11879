import { setTimeout as sleep } from 'node:timers/promises';
import { accounts } from '@rollbook/contract/accounts';
import { feed, feedTopics } from '@rollbook/contract/feed';
import { freePort } from '../../dev/free-port';
import { audit } from '../rig/audit';
import { NO_POSTGRES, startCluster } from '../rig/cluster';
import { setUp } from '../rig/rig';
import { prepareWrites } from '../rig/writes';
import { within, type Trial } from '../trial';

/** Longer than a server waits before it tries to listen again. */
const DOWN_MS = 1500;

export async function restartDatabase(trial: Trial) {
  const cluster = await startCluster(trial);
  if (!cluster) return trial.skip(NO_POSTGRES);
  const rig = await setUp(trial, { postgres: cluster.url });
  const mailed = rig.smtp.envelopesOnly();
  const servers = [await rig.start(), await rig.start({ port: await freePort() })] as const;
  const writes = await prepareWrites(trial, await rig.community());
  const { owner } = writes.guild;
  const listenOnTheOther = () => owner.on(servers[1]).listen(feedTopics.space(writes.spaceId));

  const restarts = trial.sized({ quick: 1, full: 10 });
  const stopWriting = writes.keepWriting({ pauseMs: trial.sized({ quick: 400, full: 100 }) });
  const faults = [];
  let slowestMs = 0;
  for (let round = 0; round < restarts; round++) {
    const { socket } = await listenOnTheOther();
    await cluster.stop(round % 2 ? 'fast' : 'immediate');
    const read = await owner.send(feed.list);
    if (read.status !== 503) faults.push(`A read was answered ${read.status}.`);
    await sleep(DOWN_MS);
    await cluster.start();

    const [began, before] = [performance.now(), writes.tally.answered];
    if (!(await within(30, () => writes.tally.answered > before))) faults.push('No write worked afterwards.');
    slowestMs = Math.max(slowestMs, performance.now() - began);
    if (!(await within(30, () => socket.readyState === socket.CLOSED)))
      faults.push('A socket that may have missed hints was not told to connect again.');
  }
  trial.checkNone(
    `After each of ${restarts} restarts, writes work within ${Math.ceil(slowestMs)} ms`,
    faults,
  );

  const { hints } = await listenOnTheOther();
  trial.check('Hints pass between the servers again', await within(30, () => hints().length > 0));
  await stopWriting();
  const { email } = await rig.user({ isOperator: false });
  await rig.visitor.call(accounts.requestReset, { email });
  trial.check('Jobs run again', await within(30, () => mailed.includes(email)));

  const failures = [...writes.failures];
  trial.check(
    `Meanwhile callers are told why: ${failures.join(' ')}`,
    failures.length > 0 && failures.every((failure) => /^503 .*database/.test(failure)),
  );
  trial.check(
    'Neither server ended',
    servers.every((server) => server.isAlive()),
  );
  await audit(trial, rig, writes);
}
