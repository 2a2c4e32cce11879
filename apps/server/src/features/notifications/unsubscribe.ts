import { Kind, KINDS } from '@rollbook/contract/channels';
import { communityPath } from '@rollbook/contract/links';
import { brandForMail } from '#features/communities';
import { page, type Context, type PlainRequest, type PlainRoute, type Reader } from '#platform';
import { setPreference } from './preferences';

const PURPOSE = 'unsubscribe';

/** It needs no account and never expires, since mail is kept for years. */
export function unsubscribeLink({ settings, community, keys }: Reader, membershipId: string, kind: Kind) {
  const claim = `${community.slug}/${membershipId}/${kind}`;
  return {
    label: `Unsubscribe from “${KINDS[kind].label}”`,
    url: `${settings.PUBLIC_URL}/api/unsubscribe/${claim}/${keys.sign(PURPOSE, claim)}`,
  };
}

/** A GET only asks, since mail scanners open every link. */
const answer =
  (method: PlainRoute['method']) =>
  async (ctx: Context, { params: { slug, id = '', kind: named, signature = '' }, query }: PlainRequest) => {
    const from = brandForMail(ctx);
    const links = [
      { label: 'All notification settings', url: communityPath(ctx.community.slug, 'me', 'notifications') },
    ];
    const isGenuine =
      ctx.keys.verify(PURPOSE, [slug, id, named].join('/'), signature) &&
      (await ctx.db.selectFrom('memberships').select('id').where('id', '=', id).executeTakeFirst());
    if (!isGenuine) {
      const paragraphs = ['Part of it may be missing. Open it from the e-mail again.'];
      return { status: 404, html: page({ from, title: 'This link does not work', paragraphs, links }) };
    }

    const kind = Kind.parse(named);
    const on = query.has('again');
    const mail = `e-mail from ${from.name} under “${KINDS[kind].label}”`;
    const rest = { from, links, note: 'Sign-in codes, bills and receipts are always sent.' };
    if (method === 'GET') {
      const button = on ? 'Subscribe again' : 'Unsubscribe';
      const paragraphs = [`You will ${on ? 'again' : 'no longer'} get ${mail}.`];
      return { html: page({ ...rest, title: `${button}?`, paragraphs, button }) };
    }

    await ctx.transaction((tx) => setPreference(tx, [id], { kind, channel: 'email', on }));
    if (!on) links.unshift({ label: 'Subscribe again', url: '?again' });
    const title = on ? 'You are subscribed again' : 'You are unsubscribed';
    return { html: page({ ...rest, title, paragraphs: [`You ${on ? 'now' : 'no longer'} get ${mail}.`] }) };
  };

export const unsubscribeRoutes = (['GET', 'POST'] as const).map((method): PlainRoute => ({
  method,
  path: '/api/unsubscribe/:slug/:id/:kind/:signature',
  handle: answer(method),
}));
