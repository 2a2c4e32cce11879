import { PassThrough } from 'node:stream';
import { privacy } from '@rollbook/contract/privacy';
import { toRequest } from '@rollbook/contract/request';
import { ZipFile } from 'yazl';
import { describeDownload } from '#features/files';
import { forbidden, later, type Reader, type RequestContext, type SignedIn } from '#platform';
import { gatherData, recordsOf } from './queries';

const ARCHIVE = { name: 'my-rollbook-data.zip', mime: 'application/zip' };
const PURPOSE = 'data archive';

/** A download cannot carry a header, so its address names the sign-in. It ends with that sign-in, or in two minutes. */
export function prepareArchive({ actor, keys, now }: Reader<SignedIn>) {
  const claim = `${actor.user.signInId}~${later(now, { minutes: 2 })}`;
  return {
    ...ARCHIVE,
    url: toRequest(privacy.archive, { ticket: `${claim}~${keys.sign(PURPOSE, claim)}` }, {}).path,
  };
}

export async function downloadArchive(ctx: RequestContext, { ticket }: { ticket: string }) {
  const [signInId = '', endsAt = '', signature = ''] = ticket.split('~');
  const isGood = endsAt > ctx.now && ctx.keys.verify(PURPOSE, `${signInId}~${endsAt}`, signature);
  const signIn =
    isGood &&
    (await ctx.db.selectFrom('signIns').select('userId').where('id', '=', signInId).executeTakeFirst());
  if (!signIn) throw forbidden('This link has expired. Ask for your data again.');

  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  zip.on('error', (error: Error) => output.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(await gatherData(ctx, signIn.userId), null, 2)), 'data.json');

  for (const community of await recordsOf(ctx, signIn.userId)) {
    const files = await ctx
      .within(community)
      .db.selectFrom('files')
      .selectAll()
      .where('ownerId', '=', signIn.userId)
      .orderBy('id')
      .execute();
    for (const [index, { name, storagePath }] of files.entries()) {
      const path = `${community.slug}/${index + 1} ${name.replace(/[/\\:]/g, '_')}`;
      zip.addReadStreamLazy(path, { compress: false }, (opened) => {
        ctx.adapters.fileStore.read(storagePath).then(
          (bytes) => {
            output.once('close', () => bytes.destroy());
            opened(null, bytes);
          },
          (error: unknown) => output.destroy(error as Error),
        );
      });
    }
  }
  zip.end();
  describeDownload(ctx, ARCHIVE);
  return output.setMaxListeners(0);
}
