import { CHANNELS, type channels } from '@rollbook/contract/channels';
import { communityPath } from '@rollbook/contract/links';
import type { Input } from '@rollbook/contract/operation';
import { brandForMail } from '#features/communities';
import {
  conflict,
  letter,
  Refusal,
  refuseOnHold,
  throttle,
  type Context,
  type Member,
  type Reader,
} from '#platform';
import { gatewayOf, messagingChannel, webhookOf } from './messaging/gateway';
import { readNumber } from './messaging/numbers';
import { pushChannel } from './push/channel';
import { pushServices } from './push/devices';
import { channelsSetUp } from './reach';

export const testMessages = throttle('test messages', { tries: 30, minutes: 60 });

export async function describeChannels(ctx: Reader<Member>) {
  const gateway = await gatewayOf(ctx);
  return {
    setUp: await channelsSetUp(ctx),
    phones: { ios: pushServices(ctx).includes('apns'), android: pushServices(ctx).includes('fcm') },
    mailPerMinute: ctx.settings.MAIL_PER_MINUTE ?? null,
    gateway: gateway && { provider: gateway.provider, sender: gateway.sender },
    webhook: webhookOf(ctx),
    can: { runServer: ctx.actor.user.isOperator },
  };
}

export async function testChannel(ctx: Context<Member>, { channel, number }: Input<typeof channels.test>) {
  const { user } = ctx.actor;
  const { label } = CHANNELS[channel];
  if (!(await channelsSetUp(ctx))[channel]) throw conflict(`${label} is not set up.`);
  await refuseOnHold(ctx, 'Messages are');
  await testMessages.spend(ctx, user.id);

  const from = brandForMail(ctx);
  const [subject, text] = [`${label} works`, `This is a test from ${from.name}.`];
  const deepLink = communityPath(ctx.community.slug);
  try {
    if (channel === 'push') {
      await pushChannel(ctx).send({
        to: user.id,
        type: 'channel.test',
        title: subject,
        body: text,
        deepLink,
      });
    } else if (channel === 'email') {
      await (
        await ctx.mail.channel(ctx)
      )?.send(letter({ to: user.email, from, subject, paragraphs: [text] }));
    } else {
      const message = { senderName: from.name, subject, text, link: ctx.settings.PUBLIC_URL + deepLink };
      await (
        await messagingChannel(ctx)
      )?.send({ ...message, to: await readNumber(number), reference: 'test' });
    }
  } catch (error) {
    throw error instanceof Refusal ? error : conflict((error as Error).message);
  }
  return {};
}
