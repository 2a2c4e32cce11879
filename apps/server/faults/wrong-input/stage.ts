import { startIdentityProvider } from '../../dev/stand-ins/identity-provider';
import { setUp, type Rig } from '../rig/rig';
import { fromTests, loadCases, type World } from '../../dev/test-support';
import type { Trial } from '../trial';

export type Stage = Awaited<ReturnType<typeof openStage>>;
export type Values = Record<string, unknown>;

export interface Row {
  table: string;
  id?: unknown;
}

/** A server in its own process, dressed as the one that `test/every-operation` builds its worlds on. */
export async function openStage(trial: Trial) {
  const { cases, buildWorld, inputFor } = await loadCases();
  const { EVERYONE } = await fromTests<{ EVERYONE: string[] }>('every-operation/personas');

  const rig = await setUp(trial, {
    async prepare({ url }) {
      const provider = await startIdentityProvider(() => url);
      trial.atEnd(() => provider.close());
      // It loads on its first request, which on a busy machine takes longer than the server waits.
      for (const [name, issuer] of Object.entries(provider.environment))
        if (name.endsWith('ISSUER')) await fetch(issuer);
      // Or the operator's calls about the mail server would all be refused at once.
      return { ...provider.environment, SMTP_URL: '' };
    },
  });
  const server = await rig.start({ jobs: 'when asked' });

  /** Undoes what would turn later requests away before their input is looked at. */
  const reset = () =>
    rig.runtime.context().transaction(async (tx) => {
      await tx.db.deleteFrom('throttles').execute();
      await tx.mail.setServer(tx, { url: rig.smtp.url, from: 'office@example.org' });
    });
  await reset();

  const asTestServer = {
    ...rig,
    clock: { read: Date.now },
    runJobs: server.runJobs,
    async mailTo(address: string) {
      await server.runJobs();
      return rig.smtp.received.filter(({ to }) => to === address);
    },
    async codeSentTo(address: string) {
      return (await this.mailTo(address)).flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? []).at(-1);
    },
  };
  return {
    rig,
    server,
    cases,
    personas: EVERYONE,
    inputFor,
    reset,
    newWorld: () => buildWorld(asTestServer),
  };
}

/** Every row of a world's community. */
export async function rowsOf({ runtime }: Rig, { guild }: World) {
  const { read, columnsSql } = runtime.database.engine;
  const columns = (await read(columnsSql, [])).rows as { tableName: string; columnName: string }[];
  const all: Row[] = [];
  for (const { tableName: table } of columns.filter(({ columnName }) => columnName === 'community_id')) {
    const { rows } = await read(`select * from "${table}" where community_id = '${guild.id}'`, []);
    for (const row of rows) all.push({ ...(row as object), table });
  }
  return all;
}
