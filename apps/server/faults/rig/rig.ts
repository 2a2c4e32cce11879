import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { pino } from 'pino';
import { freePort } from '../../dev/free-port';
import { temporaryInstallation } from '../../dev/installation';
import { startChannels } from '../../dev/stand-ins/channels';
import { startGateways } from '../../dev/stand-ins/gateways';
import { startSmtp } from '../../dev/stand-ins/smtp';
import { WEB_ROOT } from '../../dev/web-root';
import { startProcess, type Launch } from '../../bench/processes';
import { openApp } from '../../src/app';
import { readSettings } from '../../src/platform/settings';
import type { Trial } from '../trial';
import { startRelay } from './relay';
import { buildersFor } from './test-support';

export type Rig = Awaited<ReturnType<typeof setUp>>;
export type Server = Awaited<ReturnType<Rig['start']>>;

export interface LogLine {
  level: number;
  msg: string;
  route?: string;
  job?: string;
  err?: { type: string; message: string; stack: string };
}

interface Wanted {
  postgres?: string | undefined;
  /** Called before anything is opened. It may give further settings. */
  prepare?: (place: { folder: string; url: string }) => Promise<Record<string, string>>;
}

const ERROR_LEVEL = 50;

export const describeLine = ({ msg, route, job, err }: LogLine) =>
  [msg, route ?? job, err?.message].filter(Boolean).join(': ').slice(0, 300);

/** An empty installation, with a stand-in for every outside service. Nothing serves it until `start` is called. */
export async function setUp(trial: Trial, { postgres = trial.options.postgres, prepare }: Wanted = {}) {
  const { folder, ...installation } = await temporaryInstallation(postgres);
  trial.atEnd(installation.remove);
  const [smtp, channels, gateways] = await Promise.all([startSmtp(), startChannels(), startGateways()]);
  for (const standIn of [smtp, channels, gateways]) trial.atEnd(standIn.close);
  const relays = {
    mail: await startRelay(trial, smtp.url),
    push: await startRelay(trial, channels.services.fcm.url),
    gateway: await startRelay(trial, gateways.origins.stripe),
  };

  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...channels.environment,
    ...installation.environment,
    PUBLIC_URL: url,
    FCM_URL: relays.push.url,
    SMTP_URL: relays.mail.url,
    MAIL_FROM: 'office@example.org',
    LOG_LEVEL: 'warn',
    PATH: process.env.PATH ?? '',
    ...(await prepare?.({ folder, url })),
  };

  /** The same data, opened in this process as the command line would. */
  async function open() {
    const runtime = await openApp(readSettings(environment), {
      log: pino({ level: 'silent' }),
      gatewayOrigins: gateways.origins,
    });
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= runtime.close());
    trial.atEnd(close);
    return { runtime, close };
  }

  const log: LogLine[] = [];

  async function start({
    jobs = 'as they come',
    nodeOptions = [],
    ...launch
  }: Launch & { jobs?: 'as they come' | 'when asked'; nodeOptions?: string[] } = {}) {
    const served = await startProcess(
      [...nodeOptions, trial.options.serverEntry, relays.gateway.url, jobs, WEB_ROOT],
      environment,
      { port, log: 'pipe', ...launch },
    );
    const { child, exited } = served;
    if (child.stderr)
      createInterface(child.stderr).on('line', (line) =>
        log.push(/^\{".*\}$/.test(line) ? (JSON.parse(line) as LogLine) : { level: ERROR_LEVEL, msg: line }),
      );
    async function kill() {
      child.kill('SIGKILL');
      await exited;
    }
    trial.atEnd(kill);
    let jobsRun: Promise<unknown> = Promise.resolve();
    return {
      ...served,
      kill,
      isAlive: () => child.exitCode === null && child.signalCode === null,
      runJobs: () =>
        (jobsRun = jobsRun.then(() => {
          child.send('run jobs');
          return Promise.race([once(child.stdout as Readable, 'data'), exited]);
        })),
    };
  }

  const { runtime, close } = await open();
  return {
    ...buildersFor(runtime, url),
    ...channels.services,
    smtp,
    gateways,
    relays,
    url,
    folder,
    runtime,
    /** Leaves the database to the server alone. People's tokens go on working. */
    letGo: close,
    open,
    start,
    log,
    errors: () => log.filter(({ level }) => level >= ERROR_LEVEL).map(describeLine),
  };
}
