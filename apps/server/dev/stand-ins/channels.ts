import type { Clock } from '#platform';
import { startApns } from './apns';
import { startFcm } from './fcm';
import { startTwilio } from './twilio';
import { startWebPush } from './web-push';
import { startWhatsApp } from './whatsapp';

export type ChannelStandIns = Awaited<ReturnType<typeof startChannels>>;

/** Every push and messaging service, with the settings that point a server at them. */
export async function startChannels(clock: Clock = Date.now) {
  const services = {
    apns: await startApns(clock),
    fcm: await startFcm(clock),
    webPush: await startWebPush(),
    twilio: await startTwilio(),
    whatsApp: await startWhatsApp(),
  };
  const all = Object.values(services);
  return {
    services,
    environment: Object.fromEntries(all.flatMap(({ environment }) => Object.entries<string>(environment))),
    close: () => all.forEach((service) => service.close()),
  };
}
