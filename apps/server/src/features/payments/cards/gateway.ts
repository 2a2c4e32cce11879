import type { GatewayKeys, GatewayName } from '@rollbook/contract/books';
import { logActivity } from '#features/members';
import {
  conflict,
  FinalFailure,
  found,
  Refusal,
  type Context,
  type Member,
  type Reader,
  type Tx,
} from '#platform';
import { getBooks, lockBooks } from '../books';
import { tellFinance } from '../tell';
import { webhookUrlOf } from './links';

const PURPOSE = 'gateway keys';

async function keysOf({ db, keys }: Reader, name: GatewayName) {
  const row = await db
    .selectFrom('gateways')
    .select('sealedKeys')
    .where('name', '=', name)
    .executeTakeFirst();
  return JSON.parse(keys.decrypt(PURPOSE, found(row).sealedKeys)) as GatewayKeys;
}

export const gatewayOf = async (ctx: Context, name: GatewayName) =>
  ctx.adapters.connectGateway(await keysOf(ctx, name));

/** The same on every server of this installation, and after a restore. */
export const installationOf = ({ keys }: Reader) => keys.sign('installation', '');

/** Turns a gateway's failure into words for the person who is waiting. */
export function refuseFor({ log }: Reader, error: unknown): never {
  if (error instanceof FinalFailure) throw conflict(error.message);
  log.warn({ reason: String(error) }, 'A payment gateway did not answer');
  throw new Refusal(
    'unavailable',
    'The card service cannot be reached just now. Try again in a few minutes.',
  );
}

export async function checkKeys(ctx: Context, keys: GatewayKeys) {
  await (
    await ctx.adapters.connectGateway(keys)
  )
    .checkKeys()
    .catch((error: unknown) => refuseFor(ctx, error));
}

export async function checkSavedKeys(ctx: Context) {
  const { gateway } = await getBooks(ctx);
  if (!gateway) throw conflict('No gateway is connected.');
  await checkKeys(ctx, await keysOf(ctx, gateway));
  return {};
}

export async function connectGateway(tx: Tx<Member>, keys: GatewayKeys) {
  await lockBooks(tx);
  const sealedKeys = tx.keys.encrypt(PURPOSE, JSON.stringify(keys));
  await tx.db
    .insertInto('gateways')
    .values({ name: keys.name, sealedKeys })
    .onConflict((earlier) => earlier.columns(['communityId', 'name']).doUpdateSet({ sealedKeys }))
    .execute();
  await tx.db.updateTable('books').set({ gateway: keys.name }).execute();
  await logActivity(tx, tx.actor.membership.id, 'Changed the gateway’s keys');
  // The keys decide whose account the money goes to, so nobody changes them unseen.
  await tellFinance(tx, undefined, {
    title: 'Card payments have new keys',
    body: `They now go to the account whose secret key ends in ${keys.secretKey.slice(-4)}.`,
  });
}

export async function disconnectGateway(tx: Tx<Member>) {
  await tx.db.updateTable('books').set({ gateway: null }).execute();
  await logActivity(tx, tx.actor.membership.id, 'Stopped card payments');
}

export async function getSettings(ctx: Reader) {
  const { gateway: name, ...books } = await getBooks(ctx);
  return {
    ...books,
    today: ctx.today,
    gateway: name && { name, keyEnding: (await keysOf(ctx, name)).secretKey.slice(-4) },
    webhookUrls: { stripe: webhookUrlOf(ctx, 'stripe'), razorpay: webhookUrlOf(ctx, 'razorpay') },
  };
}
