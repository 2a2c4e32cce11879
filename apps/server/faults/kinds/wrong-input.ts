import { seededRandom } from '../../dev/large/random';
import { describeLine } from '../rig/rig';
import type { Trial } from '../trial';
import { Campaign } from '../wrong-input/campaign';
import { Judge } from '../wrong-input/judge';
import { openStage, rowsOf } from '../wrong-input/stage';

export async function sendWrongInput(trial: Trial) {
  const stage = await openStage(trial);
  const { rig, server } = stage;
  const each = Math.ceil(trial.sized({ quick: 1900, full: 100_000 }) / stage.cases.length);
  const named = stage.cases.filter(({ operation }) =>
    trial.options.operations.some((prefix) => operation.id.startsWith(prefix)),
  );
  const wanted = named.filter(({ damages }) => !(damages && trial.options.quick));
  if (wanted.length < named.length)
    trial.skip(
      `Only in the full form: ${named.length - wanted.length} calls that each need a new community.`,
    );
  const reads = wanted.filter(({ operation }) => operation.method === 'GET');
  const writes = wanted.filter((entry) => !reads.includes(entry));

  const neighbour = await stage.newWorld();
  // Many cases make their rows only when they are first asked for.
  for (const entry of reads) await stage.inputFor(entry, neighbour, entry.allowed[0] ?? 'owner');
  await server.runJobs();
  // Those that are not yet due would change it later.
  await rig.runtime
    .context()
    .transaction(({ db }) => db.deleteFrom('jobs').where('forCommunity', '=', neighbour.guild.id).execute());
  const neighboursRows = await rowsOf(rig, neighbour);

  const judge = new Judge(rig.url);
  const campaign = new Campaign(stage, judge, neighbour, neighboursRows, seededRandom(trial.options.seed));
  for (const entry of [...reads, ...writes]) await campaign.besiege(entry, each);
  await campaign.leaveWorld();

  const { statuses, sent, followUps } = campaign.tally;
  const answers = [...statuses].sort().map(([status, count]) => `${count} × ${status}`);
  const operations = new Set(wanted.map(({ operation }) => operation.id));
  trial.note(`${sent} changed requests to ${operations.size} operations: ${answers.join(', ')}`);
  trial.note(`${campaign.reached.size} operations took some, and ${followUps} valid reads followed them`);
  const unreached = [...operations].filter((id) => !campaign.reached.has(id));
  if (!trial.options.quick && unreached.length > 0) trial.note(`These took none: ${unreached.join(', ')}`);
  trial.checkNone('Every operation has a valid call to start from', campaign.withoutStart);
  trial.checkNone('Each is answered, and none with a 5xx', judge.failures.values());
  trial.checkNone('No answer holds a hidden value, a stack trace, SQL or a path', judge.leaks.values());

  const before = new Set(neighboursRows.map((row) => JSON.stringify(row)));
  const changed = (await rowsOf(rig, neighbour))
    .map((row) => JSON.stringify(row))
    .filter((row) => !before.delete(row));
  trial.checkNone(`None of another community’s ${neighboursRows.length} rows has changed`, [
    ...changed,
    ...before,
  ]);
  trial.checkNone('No error is logged, and no job fails', [
    ...rig.errors(),
    ...rig.log.filter(({ job, err }) => job && err?.type !== 'FinalFailure').map(describeLine),
  ]);
}
