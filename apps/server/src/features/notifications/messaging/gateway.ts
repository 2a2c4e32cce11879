import type { MessagingAccount } from '@rollbook/contract/channels';
import { Unreachable, type Context, type MessagingGateway, type Reader, type Tx } from '#platform';
import { setStopped } from './numbers';

const PURPOSE = 'messaging gateway';

export const WEBHOOK_PATH = '/api/messaging/:slug';

export const webhookOf = ({ settings, community, keys }: Reader) => ({
  url: settings.PUBLIC_URL + WEBHOOK_PATH.replace(':slug', community.slug),
  verifyToken: keys.sign(PURPOSE, community.id),
});

export async function gatewayOf({ db, keys }: Reader) {
  const row = await db.selectFrom('messagingGateways').select('sealed').executeTakeFirst();
  return row ? (JSON.parse(keys.decrypt(PURPOSE, row.sealed)) as MessagingAccount) : null;
}

export async function connectGateway({ db, keys }: Tx, { gateway }: { gateway: MessagingAccount }) {
  const sealed = keys.encrypt(PURPOSE, JSON.stringify(gateway));
  await db
    .insertInto('messagingGateways')
    .values({ sealed })
    .onConflict((existing) => existing.column('communityId').doUpdateSet({ sealed }))
    .execute();
}

export async function disconnectGateway({ db }: Tx) {
  await db.deleteFrom('messagingGateways').execute();
}

export async function messagingChannel(ctx: Context): Promise<MessagingGateway | null> {
  const account = await gatewayOf(ctx);
  if (!account) return null;
  const gateway = ctx.adapters.connectMessaging(account, webhookOf(ctx).url);
  return {
    ...gateway,
    async send(message) {
      try {
        await gateway.send(message);
      } catch (error) {
        if (error instanceof Unreachable) await ctx.transaction((tx) => setStopped(tx, message.to, true));
        throw error;
      }
    },
  };
}
