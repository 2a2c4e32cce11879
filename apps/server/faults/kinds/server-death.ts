import { accounts } from '@rollbook/contract/accounts';
import { feedTopics } from '@rollbook/contract/feed';
import { freePort } from '../../dev/free-port';
import { audit } from '../rig/audit';
import { NO_POSTGRES, startCluster } from '../rig/cluster';
import { startRelay } from '../rig/relay';
import { setUp } from '../rig/rig';
import { buildersFor } from '../rig/test-support';
import { prepareWrites } from '../rig/writes';
import { secondsSince, within, type Trial } from '../trial';

export async function loseOneServer(trial: Trial) {
  const postgres = trial.options.postgres ?? (await startCluster(trial))?.url;
  if (!postgres) return trial.skip(NO_POSTGRES);
  const rig = await setUp(trial, { postgres });
  const mailed = rig.smtp.envelopesOnly();
  const doomed = await rig.start();
  const survivor = await rig.start({ port: await freePort() });
  const proxy = await startRelay(trial, doomed.url, survivor.url);
  const writes = await prepareWrites(trial, await buildersFor(rig.runtime, proxy.url).community());
  const topic = feedTopics.space(writes.spaceId);
  const listenOn = (server: { url: string }) =>
    Promise.all(writes.members.map((member) => member.on(server).listen(topic)));

  const stopWriting = writes.keepWriting({ pauseMs: 400 });
  const before = await listenOn(doomed);
  await within(30, () => before.every(({ hints }) => hints().length > 0));

  // With the mail server hanging and the other server paused, this job stays in the doomed one's hands.
  const { email } = await rig.user({ isOperator: false });
  const outside = rig.runtime.context();
  const itsJob = outside.db.selectFrom('jobs').select('id').where('lane', '=', 'urgent');
  rig.relays.mail.hang();
  survivor.child.kill('SIGSTOP');
  await rig.visitor.call(accounts.requestReset, { email });
  const wasInHand = await within(30, () => itsJob.where('attempts', '=', 1).executeTakeFirst());
  await doomed.kill();
  const diedAt = performance.now();
  survivor.child.kill('SIGCONT');
  rig.relays.mail.mend();

  await Promise.all(before.map(({ closed }) => closed));
  const after = await listenOn(survivor);
  trial.check(
    `Its ${before.length} sockets connect to the other, and hear of new posts`,
    await within(30, () => after.every(({ hints }) => hints().length > 0)),
  );
  await stopWriting();

  if (trial.options.quick) {
    trial.note('The quick form ends the job’s lease by hand, and does not wait its minute.');
    await outside.transaction(({ db, now }) =>
      db.updateTable('jobs').set({ runAt: now }).where('lane', '=', 'urgent').execute(),
    );
  }
  const wasMailed = await within(
    240,
    async () => mailed.includes(email) && !(await itsJob.executeTakeFirst()),
  );
  trial.check(
    `The job that it held is done once by the other, ${secondsSince(diedAt)} later`,
    wasInHand && wasMailed && mailed.filter((to) => to === email).length === 1,
    { wasInHand, wasMailed },
  );
  trial.checkNone('No write gets a 5xx, and no error is logged', [...writes.failures, ...rig.errors()]);
  await audit(trial, rig, writes);
}
