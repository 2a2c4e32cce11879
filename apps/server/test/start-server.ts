import { Duration } from 'luxon';
import { pino } from 'pino';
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

/** A clock that stands still until a test moves it. */
function testClock(start) {
  let now = start ? Date.parse(start) : Date.now();
  return {
    read: () => now,
    set: (instant) => (now = Date.parse(instant)),
    advance: (duration) => (now += Duration.fromObject(duration).toMillis()),
  };
}

/**
 * The real server on a real, empty database, with a real mail server and sign-on provider beside it. Jobs run when
 * `runJobs` is called. Pass another server's `environment` for a second server on the same database.
 */
export async function startServer({ mail = true, now, environment: given } = {}) {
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
  const url = `http://localhost:${port}`;
  runtime.settings.PUBLIC_URL = given?.PUBLIC_URL ?? url;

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
    runJobs: () => worker.drain(),
    /** Everything that has been sent to an address, once the jobs that are due have run. */
    async mailTo(address) {
      await worker.drain();
      return smtp.received.filter(({ to }) => to === address);
    },
    async codeSentTo(address) {
      return (await this.mailTo(address)).flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []).at(-1);
    },
    async close() {
      await stop();
      await runtime.close();
      await gateways.close();
      identityProvider.close();
      channels.close();
      await Promise.all([smtp.close(), installation.remove()]);
    },
  };
}
