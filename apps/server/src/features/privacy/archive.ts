import { privacy } from '@rollbook/contract/privacy';
import { describeDownload } from '#features/files';
import {
  addressWithPass,
  toEntryName,
  toZip,
  ZIP_MIME,
  type Context,
  type Reader,
  type RequestContext,
  type SignedIn,
} from '#platform';
import { gatherData, recordsOf } from './queries';

const ARCHIVE = { name: 'my-rollbook-data.zip', mime: ZIP_MIME };

export const prepareArchive = (ctx: Reader<SignedIn>) => ({
  ...ARCHIVE,
  url: addressWithPass(ctx, privacy.archive, {}),
});

async function* entriesOf(ctx: Context, userId: string) {
  yield { path: 'data.json', text: JSON.stringify(await gatherData(ctx, userId), null, 2) };
  for (const community of await recordsOf(ctx, userId)) {
    const files = await ctx
      .within(community)
      .db.selectFrom('files')
      .selectAll()
      .where('ownerId', '=', userId)
      .orderBy('id')
      .execute();
    for (const [index, { name, storagePath }] of files.entries()) {
      yield {
        path: `${community.slug}/${index + 1} ${toEntryName(name)}`,
        bytes: await ctx.adapters.fileStore.read(storagePath),
      };
    }
  }
}

export function downloadArchive(ctx: RequestContext<SignedIn>) {
  describeDownload(ctx, ARCHIVE);
  return toZip(entriesOf(ctx, ctx.actor.user.id));
}
