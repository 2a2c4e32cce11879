import { communityPath } from '@rollbook/contract/links';
import { brandForMail } from '#features/communities';
import { getsMessages } from '#features/members';
import { found, job, letter, type Context } from '#platform';
import { getBooks } from './books';
import { payUrlOf } from './cards/links';
import { renderDocument } from './documents/render';
import { newsOfBill, newsOfEntry, type Occasion } from './news';
import { entriesOf, findBill } from './queries';
import { hasPdf } from './receipts';
import type { BillRow } from './tables';

// Bills and receipts are mailed whatever a member has opted out of.

async function wayTo(ctx: Context, { membershipId }: BillRow) {
  const payer = await ctx.db
    .selectFrom('memberships')
    .select(['email', 'userId'])
    .where('id', '=', membershipId)
    .where(getsMessages)
    .executeTakeFirst();
  const channel = await ctx.mail.channel(ctx);
  return channel && payer?.email
    ? { channel, to: payer.email, hasAccount: payer.userId !== null }
    : undefined;
}

const linkToApp = ({ settings, community }: Context, { id }: BillRow) => ({
  label: 'See the bill',
  url: settings.PUBLIC_URL + communityPath(community.slug, 'payments', id),
});

export const mailBill = job(
  'mail a bill',
  { needs: 'mail' },
  async (ctx, { id, occasion }: { id: string; occasion: Occasion }) => {
    const bill = await findBill(ctx, id);
    const way = await wayTo(ctx, bill);
    // It may have been paid while this waited.
    if (!way || bill.state !== 'open') return;
    const { gateway, howToPay } = await getBooks(ctx);
    const { title, body } = newsOfBill(ctx.today, occasion, bill);
    await way.channel.send({
      ...letter({
        to: way.to,
        from: brandForMail(ctx),
        subject: title,
        paragraphs: [body, ...(howToPay ? [howToPay, `Please quote bill ${bill.number}.`] : [])],
        ...(way.hasAccount && { link: linkToApp(ctx, bill) }),
        ...(gateway && { link: { label: 'Pay by card', url: payUrlOf(ctx, id) } }),
      }),
      attachments: [await renderDocument(ctx, bill)],
    });
  },
);

export const mailEntry = job(
  'mail a receipt',
  { needs: 'mail' },
  async (ctx, { id, entryId }: { id: string; entryId: string }) => {
    const [bill, entries] = [await findBill(ctx, id), await entriesOf(ctx, id)];
    const entry = found(entries.find((each) => each.id === entryId));
    const [way, news] = [await wayTo(ctx, bill), newsOfEntry(bill, entry)];
    if (!way || !news) return;
    await way.channel.send({
      ...letter({
        to: way.to,
        from: brandForMail(ctx),
        subject: news.title,
        paragraphs: [news.body],
        ...(way.hasAccount && { link: linkToApp(ctx, bill) }),
      }),
      attachments: hasPdf(entry, entries) ? [await renderDocument(ctx, bill, entry)] : [],
    });
  },
);
