import { connect, createServer } from 'node:net';
import { cards } from '@rollbook/contract/cards';
import { afterAll, describe, expect, test } from 'vitest';
import { drawPortrait, onPostgres, testServer } from '#test';
import { listenOnLoopback } from '../../../dev/stand-ins/loopback';
import { emptyInstallation } from '../../../test/database';

/** A server whose connection to the database breaks in place of each answer that holds `way.breaksAt`. */
async function serverOnABadWay() {
  const { environment, remove } = await emptyInstallation();
  const url = new URL(environment.DATABASE_URL);
  const { hostname, port } = url;
  const way = await listenOnLoopback(
    createServer((near) => {
      const far = connect(port || 5432, hostname).on('error', () => undefined);
      near.on('error', () => undefined).on('close', () => far.destroy());
      near.pipe(far);
      far.on('data', (answer) =>
        way.breaksAt && answer.includes(way.breaksAt) ? near.destroy() : near.write(answer),
      );
    }),
  );
  afterAll(() => (way.close(), remove()));
  url.host = new URL(way.url).host;
  return { way, ...(await testServer({ environment: { ...environment, DATABASE_URL: url.href } })) };
}

const server = onPostgres && (await serverOnABadWay());

describe.runIf(onPostgres)('on PostgreSQL', () => {
  test('callers are told when the database is away, and served when it is back', async () => {
    const member = await (await server.community()).member();
    server.way.breaksAt = 'SELECT';
    expect(await member.refusal(cards.get)).toMatchObject({
      status: 503,
      message: expect.stringContaining('database'),
    });
    server.way.breaksAt = undefined;
    await member.call(cards.get);
  });

  test('an upload whose commit is never confirmed keeps its file', async () => {
    const member = await (await server.community()).member();
    const upload = [
      cards.setPhoto,
      { file: { name: 'me.jpg', bytes: await drawPortrait() } },
      { idempotencyKey: 'me' },
    ];
    server.way.breaksAt = 'COMMIT';
    expect((await member.refusal(...upload)).status).toBe(503);
    server.way.breaksAt = undefined;
    await member.call(...upload);
    expect((await member.download((await member.call(cards.get)).photo.url)).status).toBe(200);
  });

  test('a transaction that went on past a failed statement is not taken for committed', async () => {
    const careless = server.runtime.database.engine.transaction((run) =>
      run('select 1 / 0', []).catch(() => 'fine'),
    );
    await expect(careless).rejects.toThrow('nothing was committed');
  });

  test('the database is asked to notice a dead server within half a minute', async () => {
    const { rows } = await server.runtime.database.engine.read(
      `select setting::int from pg_settings where name like 'tcp_keepalives_%' order by name`,
      [],
    );
    const [count, idle, interval] = rows.map(({ setting }) => setting);
    expect(idle + count * interval).toBe(30);
  });
});
