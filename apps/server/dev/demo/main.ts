import { reportFailure, untilStopped, withApp } from '../../src/cli/with-app';
import { serve } from '../../src/platform/serve';
import { PASSWORD } from '../builders';
import { startInboxPage } from '../stand-ins/inbox-page';
import { startSmtp } from '../stand-ins/smtp';
import { WEB_ROOT } from '../web-root';
import { seedDemo } from './seed';

const smtp = await startSmtp();
const inbox = await startInboxPage(smtp.received);
const environment = {
  ROLLBOOK_DATA: 'data-demo',
  ...process.env,
  SMTP_URL: smtp.url,
  MAIL_FROM: 'office@example.org',
};

await withApp(async (runtime) => {
  await seedDemo(runtime);
  const stopped = untilStopped();
  const server = await serve(runtime, WEB_ROOT);
  await server.worker.start();
  console.log(`The Rollbook demo is running at ${runtime.settings.PUBLIC_URL}
Sign in as owner, staff, faculty, member, colleague, applicant, newcomer or outsider @example.org, with the password ${PASSWORD}
Its mail can be read at ${inbox.url}`);
  await stopped;
  await server.stop();
}, environment).catch(reportFailure);

await Promise.all([smtp.close(), inbox.close()]);
