import { findMemberPath } from '@rollbook/contract/links';
import { notFound, prepared, type Reader, type Tx } from '#platform';

const readSettings = prepared((db) => db.selectFrom('directorySettings').select('hasPublicPage'));

export const hasPublicPage = async (ctx: Reader) => (await readSettings(ctx, {}))[0]?.hasPublicPage ?? false;

export async function requirePublicPage(ctx: Reader) {
  if (!(await hasPublicPage(ctx))) throw notFound(`${ctx.community.name} has no public directory.`);
}

export const getSettings = async (ctx: Reader) => ({
  hasPublicPage: await hasPublicPage(ctx),
  url: ctx.settings.PUBLIC_URL + findMemberPath(ctx.community.slug),
});

export async function saveSettings({ db }: Tx, settings: { hasPublicPage: boolean }) {
  await db
    .insertInto('directorySettings')
    .values(settings)
    .onConflict((existing) => existing.column('communityId').doUpdateSet(settings))
    .execute();
}
