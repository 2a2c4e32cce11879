import { keepHeapSmall, reportFailure, untilStopped, withApp } from '../../src/cli/with-app';
import { serve } from '../../src/platform/serve';

// `rollbook serve`, but with a stand-in for the gateways, which no setting can name.

const [gateway = '', jobs = '', webRoot = ''] = process.argv.slice(2);
process.on('disconnect', () => process.exit(1));

await withApp(
  async (runtime) => {
    keepHeapSmall();
    const stopped = untilStopped();
    const { worker, stop } = await serve(runtime, webRoot);
    if (jobs === 'as they come') await worker.start();
    process.on('message', (message) => {
      if (message === 'run jobs') void worker.drain().finally(() => console.log('The jobs have run'));
    });
    console.log('Ready');
    await stopped;
    await stop();
  },
  process.env,
  { gatewayOrigins: { stripe: gateway, razorpay: `${gateway}/razorpay` } },
).catch(reportFailure);
