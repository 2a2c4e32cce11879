import { fact, type GatewayNews, type PlainRoute, type Tx } from '#platform';
import { messagingChannel, WEBHOOK_PATH, webhookOf } from './gateway';
import { setStopped } from './numbers';

const STOP = /^\W*(stop\b|(stopall|unsubscribe|cancel|end|quit|revoke|opt[ -]?out)\W*$)/i;
const START = /^\W*(start|unstop)\W*$/i;
const NOT_GENUINE = { status: 403, text: 'This is not from the connected gateway.' };

/** Reports come late, twice and out of order. */
export const deliveryReported = fact<Extract<GatewayNews, { reference: string }>>('deliveryReported');

async function take(tx: Tx, news: GatewayNews) {
  if ('reference' in news) await deliveryReported.publish(tx, news);
  else if (STOP.test(news.text)) await setStopped(tx, news.from, true);
  else if (START.test(news.text)) await setStopped(tx, news.from, false);
}

export const webhookRoutes: PlainRoute[] = [
  // Meta asks this once, when the webhook is entered.
  {
    method: 'GET',
    path: WEBHOOK_PATH,
    handle: (ctx, { query }) =>
      query.get('hub.verify_token') === webhookOf(ctx).verifyToken
        ? { text: query.get('hub.challenge') ?? '' }
        : NOT_GENUINE,
  },
  {
    method: 'POST',
    path: WEBHOOK_PATH,
    async handle(ctx, request) {
      const gateway = await messagingChannel(ctx);
      const heard = gateway?.hear(request);
      if (!gateway || !heard) return NOT_GENUINE;
      for (const news of heard) await ctx.transaction((tx) => take(tx, news));
      return gateway.acknowledgement;
    },
  },
];
