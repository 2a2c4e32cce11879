import type { PageInput } from '@rollbook/contract/schemas';
import type { Reach } from '@rollbook/contract/setup';
import { presentCommunity } from '#features/communities';
import { readPage, rowLimit, type Reader } from '#platform';
import { describeMailServer } from './mail-server';

/** A community is never without an owner, so one exists as soon as a community does. */
export const hasOwner = async ({ db }: Reader) =>
  (await db.selectFrom('communities').select('id').limit(rowLimit(1)).execute()).length > 0;

export function reachOfLinks({ settings }: Pick<Reader, 'settings'>): Reach {
  const { hostname, protocol } = new URL(settings.PUBLIC_URL);
  if (/^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(hostname)) return 'this computer';
  return protocol === 'https:' ? 'https' : 'http';
}

export const describeServer = async (ctx: Reader) => ({
  publicUrl: ctx.settings.PUBLIC_URL,
  reach: reachOfLinks(ctx),
  mail: await describeMailServer(ctx),
  can: { changeMail: !ctx.settings.SMTP_URL },
});

export const listAllCommunities = ({ db }: Reader, page: PageInput) =>
  readPage(db.selectFrom('communities').selectAll(), page, {
    order: ['sortName', 'id'],
    present: presentCommunity,
  });
