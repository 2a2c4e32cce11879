import { unescape } from 'node:querystring';
import { fileTooLarge, LIMITS } from '@rollbook/contract/limits';
import { later, Refusal, type Actor, type Reader, type RequestContext } from '#platform';
import { removeBytes, storeFile, type FileRules, type StoredFile } from './store';

/** The `prepare` step of an upload. Should the write not commit, the file is taken out of the store again. */
export const receiveFile =
  (rules: FileRules) =>
  async (ctx: RequestContext): Promise<StoredFile> => {
    await checkQuota(ctx);
    const { name, bytes } = await readUpload(ctx);
    const file = await storeFile(ctx, name, bytes, rules);
    ctx.http.undo.push(() => removeBytes(ctx, file.storagePath));
    return file;
  };

async function readUpload({ http: { request } }: RequestContext) {
  const noFile = new Refusal('invalid', 'Send the file as multipart/form-data, in a part named "file".');
  if (!request.isMultipart()) throw noFile;
  try {
    const part = await request.file({
      limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 1000 },
    });
    const bytes = await part?.toBuffer();
    // `toBuffer` misses a file that reaches the limit exactly where a chunk ends.
    if (part?.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
    // Browsers percent-encode the quotes in a file's name, and phones all of it.
    if (part && bytes) return { name: unescape(part.filename), bytes };
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new Refusal('too_large', fileTooLarge(LIMITS.uploadBytes))
      : new Refusal('invalid', 'The upload was cut off. Try again.');
  }
  throw noFile;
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
