import { GatewayName } from '@rollbook/contract/books';
import { API_PREFIX } from '@rollbook/contract/operation';
import { found, Refusal, type Context, type PaymentGateway, type PlainRoute } from '#platform';
import { gatewayOf, installationOf } from './gateway';
import { findCheckout, reconcile } from './reconcile';
import { recordStray } from './strays';

const NOT_OURS = 'This was not made by this installation.';

/** What cannot be used is still answered 200, since a gateway switches off a webhook that keeps failing. */
export const webhook: PlainRoute = {
  method: 'POST',
  path: `${API_PREFIX}/c/:slug/gateways/:gateway/webhook`,
  async handle(ctx, { params, body, headers }) {
    const gateway = await gatewayOf(ctx, found(GatewayName.safeParse(params.gateway).data));
    const about = gateway.readWebhook(body, headers, ctx.now);
    if (!about) throw new Refusal('invalid', 'The signature does not fit this community’s webhook secret.');

    const { checkoutRef, paymentRef = '' } = about;
    const checkout = await findCheckout(ctx, checkoutRef ? 'ref' : 'paymentRef', checkoutRef ?? paymentRef);
    const asking = checkout ? reconcile(ctx, checkout) : explainUnknown(ctx, gateway, checkoutRef);
    const ignored = await asking.catch((error: unknown) => {
      ctx.log.warn({ reason: String(error) }, 'A webhook could not be followed up');
      throw new Refusal('unavailable', 'This could not be checked just now. Send it again.');
    });
    return { json: { ignored } };
  },
};

async function explainUnknown(ctx: Context, gateway: PaymentGateway, ref: string | undefined) {
  const report = ref && (await gateway.findCheckout(ref));
  if (!report || report.marks.installation !== installationOf(ctx)) return NOT_OURS;
  if (report.marks.community !== ctx.community.id) return 'This checkout belongs to another community.';
  const problem = 'There is no record of this checkout. It may be newer than a backup that was restored.';
  if (report.state === 'paid') await ctx.transaction((tx) => recordStray(tx, ref, report, problem));
  return problem;
}
