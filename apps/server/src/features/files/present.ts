import type { Document, Picture } from '@rollbook/contract/files';
import { API_PREFIX } from '@rollbook/contract/operation';
import { LRUCache } from 'lru-cache';
import type { Reader } from '#platform';

/** An address lasts one to two windows and is the same throughout one, so browsers can cache it. */
const WINDOW_SECONDS = 15 * 60;
const PURPOSE = 'file address';

const pathOf = (slug: string, id: string) => `${API_PREFIX}/c/${slug}/files/${id}`;

/** The newest posts and the photos of those who are about are shown again and again, so each is signed once. */
const recentQueries = new LRUCache<string, string>({ max: 20_000 });

function signedQuery({ keys, now }: Reader, id: string) {
  const expires = (Math.floor(Date.parse(now) / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS;
  const claim = `${id}:${expires}`;
  let query = recentQueries.get(claim);
  if (!query)
    recentQueries.set(claim, (query = `?expires=${expires}&signature=${keys.sign(PURPOSE, claim)}`));
  return query;
}

export const isSigned = (
  { keys, now }: Reader,
  { id, expires = 0, signature = '' }: { id: string; expires?: number; signature?: string },
) => expires * 1000 > Date.parse(now) && keys.verify(PURPOSE, `${id}:${expires}`, signature);

const pictureAt = (slug: string, id: string, query: string): Picture => ({
  id,
  url: `${pathOf(slug, id)}/image${query}`,
  thumbUrl: `${pathOf(slug, id)}/thumb${query}`,
});

// Whoever is given a signed address can fetch the file: present one only to a viewer who may see what it is attached to.

export const presentPicture = (ctx: Reader, id: string, slug = ctx.community.slug) =>
  pictureAt(slug, id, signedQuery(ctx, id));

export const presentPublicPicture = (slug: string, id: string) => pictureAt(slug, id, '');

export function presentDocument(ctx: Reader, { id, name, mime, sizeBytes }: Omit<Document, 'url'>): Document {
  return {
    id,
    name,
    mime,
    sizeBytes,
    url: `${pathOf(ctx.community.slug, id)}/document${signedQuery(ctx, id)}`,
  };
}

export async function documentWith(ctx: Reader, id: string | null | undefined) {
  const file = id && (await ctx.db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst());
  return file ? presentDocument(ctx, file) : null;
}
