import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { create } from 'tar';
import manifest from '../../../package.json' with { type: 'json' };
import { openApp } from '../src/app';
import { DEMO_MARK } from '../src/cli/serve';
import { readSettings } from '../src/platform/settings';
import { handOutDevices } from './demo/announcements';
import { seedPastActivity } from './demo/past-activity';
import { seedPastRoll } from './demo/past-roll';
import { seedDemo } from './demo/seed';
import { temporaryInstallation } from './installation';
import { startChannels } from './stand-ins/channels';
import { startGateways } from './stand-ins/gateways';
import { startSmtp } from './stand-ins/smtp';

// Run at each release. It keeps a data folder made by that release, which the tests of every later one must open.

const RELEASES = join(import.meta.dirname, '../test/releases');

/** The demo's association without its bulky past, and without its mark, so that `serve` takes it for real data. */
async function fill(environment: Record<string, string>) {
  const [smtp, channels, gateways] = await Promise.all([startSmtp(), startChannels(), startGateways()]);
  const mail = { SMTP_URL: smtp.url, MAIL_FROM: 'office@example.org' };
  const settings = readSettings({ ...environment, ...channels.environment, ...mail });
  const runtime = await openApp(settings, { gatewayOrigins: gateways.origins });
  gateways.openAccount('stripe', 'demo', []);
  await seedDemo(runtime, [seedPastRoll, seedPastActivity]);
  await handOutDevices(runtime, channels);
  await runtime
    .context()
    .transaction(({ db }) => db.deleteFrom('serverValues').where('name', '=', DEMO_MARK).execute());
  await runtime.close();
  channels.close();
  await Promise.all([smtp.close(), gateways.close()]);
}

const { folder, environment, remove } = await temporaryInstallation(undefined);
await fill(environment);
new Sqlite(join(folder, 'rollbook.sqlite')).exec('vacuum').close();

const path = join(RELEASES, `${manifest.version}.tar.br`);
await mkdir(RELEASES, { recursive: true });
await pipeline(
  create({ cwd: folder, portable: true }, ['rollbook.sqlite', 'secret', 'files']),
  createBrotliCompress({
    params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 },
  }),
  createWriteStream(path),
);
await remove();
console.log(`Kept ${path}`);
