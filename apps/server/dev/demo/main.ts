import { reportFailure, untilStopped, withApp } from '../../src/cli/with-app';
import { serve } from '../../src/platform/serve';
import { PASSWORD } from '../builders';
import { startChannels } from '../stand-ins/channels';
import { startGateways } from '../stand-ins/gateways';
import { startIdentityProvider } from '../stand-ins/identity-provider';
import { startInboxPage } from '../stand-ins/inbox-page';
import { startSmtp } from '../stand-ins/smtp';
import { WEB_ROOT } from '../web-root';
import { handOutDevices } from './announcements';
import { seedDemo } from './seed';

const smtp = await startSmtp();
const channels = await startChannels();
const inbox = await startInboxPage(smtp.received, channels);
const gateways = await startGateways();
let publicUrl = '';
// Links to a provider are kept by its address, so it takes the same port each time if it can.
const identityProvider = await startIdentityProvider(() => publicUrl, 3917);
const environment = {
  ROLLBOOK_DATA: 'data-demo',
  ...identityProvider.environment,
  ...process.env,
  ...channels.environment,
  SMTP_URL: smtp.url,
  MAIL_FROM: 'office@example.org',
};

await withApp(
  async (runtime) => {
    publicUrl = runtime.settings.PUBLIC_URL;
    gateways.openAccount('stripe', 'demo', [`${publicUrl}/api/v1/c/demo/gateways/stripe/webhook`]);
    await seedDemo(runtime);
    await handOutDevices(runtime, channels);
    const stopped = untilStopped();
    const server = await serve(runtime, WEB_ROOT);
    await server.worker.start();
    console.log(`The Rollbook demo is running at ${runtime.settings.PUBLIC_URL}
Sign in as owner, staff, faculty, member, colleague, applicant, newcomer or outsider @example.org, with the password ${PASSWORD}
Its pushes, messages and mail can be read at ${inbox.url}`);
    await stopped;
    await server.stop();
  },
  environment,
  { gatewayOrigins: gateways.origins },
).catch(reportFailure);

await gateways.close();
identityProvider.close();
channels.close();
await Promise.all([smtp.close(), inbox.close()]);
