import { buffer } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';
import type { Brand, Community, Context, Reader } from '#platform';
import { presentCommunity } from './present';

const recent = new LRUCache<string, Buffer>({ max: 50 });

/** The logo as a JPEG on white, which a PDF holds as it is. */
async function logoForPrint({ community: { logoId }, db, adapters }: Context) {
  if (!logoId) return undefined;
  if (recent.has(logoId)) return recent.get(logoId);
  const file = await db.selectFrom('files').select('storagePath').where('id', '=', logoId).executeTakeFirst();
  if (!file) return undefined;
  const { default: sharp } = await import('sharp');
  const logo = await sharp(await buffer(await adapters.fileStore.read(file.storagePath)))
    .resize(400, 400, { fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
  recent.set(logoId, logo);
  return logo;
}

export const brandForPrint = async (ctx: Context): Promise<Brand> => ({
  name: ctx.community.name,
  color: ctx.community.brandColor,
  logo: await logoForPrint(ctx),
});

export const brandForPages = (community: Community) => ({
  ...community,
  logoUrl: presentCommunity(community).logo?.thumbUrl,
});

export function brandForMail({ community, settings }: Reader) {
  const { name, brandColor, logo } = presentCommunity(community);
  return { name, brandColor, logoUrl: logo ? settings.PUBLIC_URL + logo.url : undefined };
}
