import { prepared, Unreachable, FinalFailure, type Context, type MessageChannel, type Push } from '#platform';
import { excerptOf } from '../present';
import { pushServices } from './devices';

/** `to` is a user's id. */
type PushMessage = Record<'to' | 'type' | 'title' | 'body' | 'deepLink', string>;

const readDevices = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('pushDevices').select(['service', 'token', 'keys']).where('userId', '=', userId),
);

/** Pushes to all of a user's devices, and forgets the dead ones. It has worked if any device's service took it. */
export const pushChannel = (ctx: Context): MessageChannel<PushMessage> => ({
  async send({ to, type, title, body, deepLink }) {
    const push: Push = {
      // Each service takes about 4 kB.
      title: excerptOf(title, 150),
      body: excerptOf(body, 300),
      data: { type, deepLink, communityId: ctx.community.id },
      collapseKey: ctx.keys.sign('push', `${type} ${deepLink}`),
    };
    const services = pushServices(ctx);
    const devices = (await readDevices(ctx, { userId: to })).filter(({ service }) =>
      services.includes(service),
    );

    const failures = await Promise.all(
      devices.map(async (device) => {
        try {
          await (await ctx.adapters.pushSender(ctx, device.service)).send(device, push);
          return null;
        } catch (error) {
          if (error instanceof Unreachable)
            await ctx.transaction(({ db }) =>
              db.deleteFrom('pushDevices').where('token', '=', device.token).execute(),
            );
          return error as Error;
        }
      }),
    );
    if (failures.includes(null)) return;
    throw (
      failures.find((failure) => !(failure instanceof FinalFailure)) ??
      failures[0] ??
      new Unreachable('No device has push turned on.')
    );
  },
});
