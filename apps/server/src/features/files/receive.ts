import { unescape } from 'node:querystring';
import { Readable } from 'node:stream';
import { fileTooLarge, LIMITS, staffFileBytes } from '@rollbook/contract/limits';
import { later, Refusal, type Actor, type Reader, type RequestContext } from '#platform';
import { removeBytes, reservePlace, storeStream, tidyName, type FileRules, type StoredFile } from './store';

/** The `prepare` step of an upload. Should the write not commit, the file is taken out of the store again. */
export const receiveFile = (rules: FileRules) => (ctx: RequestContext) =>
  receive(ctx, LIMITS.uploadBytes, (name, chunks) => storeStream(ctx, name, chunks, rules));

/** The same, up to the limit that an owner has set for what staff publish. */
export const receiveStaffFile = (rules: FileRules) => (ctx: RequestContext) =>
  receive(ctx, staffFileBytes(ctx.community), (name, chunks) => storeStream(ctx, name, chunks, rules));

/** For a file that the server itself will read, and never serves. */
export const receiveUnreadFile = (maxBytes: number) => (ctx: RequestContext) =>
  receive(ctx, maxBytes, async (name, chunks) => {
    const place = await reservePlace(ctx);
    await ctx.adapters.fileStore.put(place.storagePath, Readable.from(chunks));
    const { size } = await ctx.adapters.fileStore.openAsBlob(place.storagePath);
    return { ...place, name: tidyName(name), mime: 'application/octet-stream', sizeBytes: size };
  });

type Store = (name: string, chunks: AsyncGenerator<Buffer>) => Promise<StoredFile>;

async function receive(ctx: RequestContext, maxBytes: number, store: Store) {
  await checkQuota(ctx);
  const { name, chunks } = await openUpload(ctx, maxBytes);
  const file = await store(name, chunks).catch((error: unknown) => {
    // A body left half read would stall the next request on its connection.
    ctx.http.request.raw.unpipe().resume();
    throw error;
  });
  ctx.http.undo.push(() => removeBytes(ctx, file.storagePath));
  return file;
}

function refuseAsCutOff(): never {
  throw new Refusal('invalid', 'The upload was cut off. Try again.');
}

async function openUpload({ http: { request } }: RequestContext, maxBytes: number) {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const part = request.isMultipart() && (await request.file({ limits }).catch(refuseAsCutOff));
  if (!part) throw new Refusal('invalid', 'Send the file as multipart/form-data, in a part named "file".');
  const { file, filename } = part;

  async function* readChunks() {
    try {
      yield* file as AsyncIterable<Buffer>;
    } catch {
      if (!file.truncated) refuseAsCutOff();
    }
    if (file.truncated) throw new Refusal('too_large', fileTooLarge(maxBytes));
  }
  // Browsers percent-encode the quotes in a file's name, and phones all of it.
  return { name: unescape(filename), chunks: readChunks() };
}

/** Anyone can make an account and apply, so those not yet admitted share one quota. */
export const isStranger = ({ user, membership }: Actor) =>
  user !== null &&
  (!membership || (membership.role === 'member' && ['applicant', 'guest'].includes(membership.status)));

async function checkQuota({ db, actor, now }: Reader) {
  if (!actor.user || (actor.membership && actor.membership.role !== 'member')) return;
  const used = db
    .selectFrom('files')
    .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('sizeBytes'), eb.lit(0)).as('bytes'));

  const own = await used.where('ownerId', '=', actor.user.id).executeTakeFirstOrThrow();
  if (own.bytes >= LIMITS.uploadQuotaBytes)
    throw new Refusal('too_large', 'Your uploads have reached their limit (max 1 GB). Remove some first.');
  if (!isStranger(actor)) return;

  const shared = await used
    .where('byStranger', '=', true)
    .where('uploadedAt', '>', later(now, { days: -30 }))
    .executeTakeFirstOrThrow();
  if (shared.bytes >= LIMITS.strangersQuotaBytes) {
    throw new Refusal(
      'too_large',
      'Uploads from non-members have reached their limit (max 10 GB in 30 days). Contact the office.',
    );
  }
}
