import type { Command } from 'commander';
import { riskInSettings } from '#features/backups';
import { setupLink } from '#features/setup';
import { conflict, readServerValue, restoredFrom } from '#platform';
import { ON_HOLD } from './confirm-restore';
import { keepHeapSmall, untilStopped, withApp } from './with-app';

/** Set in a database whose accounts have a published password. */
export const DEMO_MARK = 'demo';

export function addServe(program: Command, webRoot: string) {
  program
    .command('serve')
    .description('Serve the app and the API until stopped')
    .action(() =>
      withApp(async (runtime) => {
        if (await readServerValue(runtime.context(), DEMO_MARK)) {
          throw conflict(
            "This data is the demo's, and its passwords are public. Point ROLLBOOK_DATA at another folder.",
          );
        }
        keepHeapSmall();
        const stopped = untilStopped();
        // No other command should wait for the web server to load.
        const { serve } = await import('../platform/serve');
        const server = await serve(runtime, webRoot);
        await server.worker.start();
        console.log(`Rollbook is running at ${runtime.settings.PUBLIC_URL}`);
        const warning = (await restoredFrom(runtime.context()))
          ? ON_HOLD
          : await riskInSettings(runtime.settings);
        if (warning) console.log(warning);
        const link = await setupLink(runtime.context());
        if (link) console.log(`\nOpen this link to set it up. It works once:\n\n  ${link}\n`);
        await stopped;
        await server.stop();
      }),
    );
}
