import { Duration } from 'luxon';
import { pino } from 'pino';
import { startBalancer } from '../dev/stand-ins/balancer';
import { startGateways } from '../dev/stand-ins/gateways';
import { startChannels } from '../dev/stand-ins/channels';
import { startIdentityProvider } from '../dev/stand-ins/identity-provider';
import { startSmtp } from '../dev/stand-ins/smtp';
import { WEB_ROOT } from '../dev/web-root';
import { openApp } from '../src/app';
import { serve } from '../src/platform/serve';
import { readSettings } from '../src/platform/settings';
import { buildersFor } from './builders';
import { emptyInstallation } from './database';
import { startSecondServer } from './second-server';

/** A clock that stands still until a test moves it. Other threads read it too. */
function testClock(start) {
  const time = new Float64Array(new SharedArrayBuffer(8)).fill(start ? Date.parse(start) : Date.now());
  return {
    time,
    read: () => time[0],
    set: (instant) => (time[0] = Date.parse(instant)),
    advance: (duration) => (time[0] += Duration.fromObject(duration).toMillis()),
  };
}

/**
 * The real server on a real, empty database, with a real mail server and sign-on provider beside it. Jobs run when
 * `runJobs` is called. Pass another server's `environment` for a second server on the same database. With
 * `twoServers`, on PostgreSQL, `url` is a proxy that takes turns between this server and a second one.
 */
export async function startServer({ mail = true, now, environment: given, twoServers = false } = {}) {
  const [installation, smtp] = await Promise.all([emptyInstallation(), startSmtp()]);
  const identityProvider = await startIdentityProvider(() => runtime.settings.PUBLIC_URL);
  const clock = testClock(now);
  const channels = await startChannels(clock.read);
  const environment = {
    PORT: '0',
    ...channels.environment,
    ...identityProvider.environment,
    ...installation.environment,
    ...(mail && { SMTP_URL: smtp.url, MAIL_FROM: 'office@example.org' }),
    ...given,
  };
  const gateways = await startGateways(clock.read);
  const logs = [];
  const write = (line) => {
    logs.push(line);
    if (line.startsWith('{"level":50')) console.error(line);
  };

  const runtime = await openApp(readSettings(environment), {
    clock: clock.read,
    gatewayOrigins: gateways.origins,
    log: pino({ level: 'trace' }, { write }),
  });
  const { port, worker, stop } = await serve(runtime, WEB_ROOT);
  const ports = [port];
  const proxy = twoServers ? await startBalancer(ports) : undefined;
  const url = `http://localhost:${proxy ? new URL(proxy.url).port : port}`;
  const PUBLIC_URL = (runtime.settings.PUBLIC_URL = given?.PUBLIC_URL ?? url);
  const second =
    proxy &&
    (await startSecondServer({
      environment: { ...environment, PUBLIC_URL },
      time: clock.time,
      gatewayOrigins: gateways.origins,
    }));
  if (second) ports.push(second.port);
  const runJobs = async () => void (await Promise.all([worker.drain(), second?.runJobs()]));

  return {
    ...buildersFor(runtime, url),
    url,
    environment,
    runtime,
    clock,
    logs,
    smtp,
    gateways,
    identityProvider,
    ...channels.services,
    worker,
    stopServing: stop,
    runJobs,
    startWorkers: () => Promise.all([worker.start(), second?.startWorker()]),
    /** Everything that has been sent to an address, once the jobs that are due have run. */
    async mailTo(address) {
      await runJobs();
      return smtp.received.filter(({ to }) => to === address);
    },
    async codeSentTo(address) {
      return (await this.mailTo(address)).flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []).at(-1);
    },
    async close() {
      proxy?.close();
      await Promise.all([stop(), second?.close()]);
      await runtime.close();
      await gateways.close();
      identityProvider.close();
      channels.close();
      await Promise.all([smtp.close(), installation.remove()]);
    },
  };
}
