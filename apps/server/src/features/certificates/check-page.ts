import { spellAwards } from '@rollbook/contract/credits';
import { brandForPages } from '#features/communities';
import { spellDay } from '#features/members';
import { page, type PlainRoute } from '#platform';
import { DEEDS } from './draw';

export const checkPage: PlainRoute = {
  method: 'GET',
  path: '/check/:slug/:code',
  async handle(ctx, { params: { code = '' } }) {
    const from = brandForPages(ctx.community);
    const row = await ctx.db
      .selectFrom('certificates')
      .selectAll()
      .where('code', '=', code.toUpperCase())
      .executeTakeFirst();
    if (!row)
      return {
        status: 404,
        html: page({
          from,
          title: 'No certificate has this code',
          paragraphs: ['Check it against the one that is printed.'],
        }),
      };
    const { name, source, title, issuedOn, credits, revokedOn } = row;
    if (revokedOn)
      return {
        html: page({
          from,
          title: 'This certificate is revoked',
          paragraphs: [`${from.name} withdrew it on ${spellDay(revokedOn)}.`],
          note: row.code,
        }),
      };
    const paragraphs = [
      `\u2068${name}\u2069 ${DEEDS[source].done} \u2068${title}\u2069 on ${spellDay(issuedOn)}.`,
    ];
    if (credits.length > 0) paragraphs.push(`It carries ${spellAwards(credits)}.`);
    return { html: page({ from, title: 'This certificate is genuine', paragraphs, note: row.code }) };
  },
};
