import type { Document } from '@rollbook/contract/files';
import { invalid, job, later, type SignedIn, type Tx } from '#platform';
import { deleteFiles, recordFile } from './commands';
import type { StoredFile } from './store';

/** What a row keeps of a file that is attached to it. None of this ever changes. */
export type Attachment = Omit<Document, 'url'>;

/** Long enough for an outbox, which uploads first and may then lose its connection. */
const KEPT_FOR = { days: 7 };

/** Keeps an upload that will be attached to something by a later call. */
export async function keepLoose(tx: Tx, file: StoredFile): Promise<Attachment> {
  await recordFile(tx, file, { isLoose: true });
  await dropIfUnattached.enqueue(tx, { id: file.id }, later(tx.now, KEPT_FOR));
  return file;
}

export const dropIfUnattached = job(
  'drop a file that was never attached',
  {},
  (ctx, { id }: { id: string }) =>
    ctx.transaction(async (tx) => {
      const file = await tx.db
        .selectFrom('files')
        .select('isLoose')
        .where('id', '=', id)
        .forUpdate()
        .executeTakeFirst();
      if (file?.isLoose) await deleteFiles(tx, [id]);
    }),
);

/** Takes files that the actor uploaded, and that nothing else has. `field` is where a refusal is shown. */
export async function takeLoose(
  { db, actor }: Tx<SignedIn>,
  ids: string[],
  field: string,
): Promise<Attachment[]> {
  if (ids.length === 0) return [];
  const taken = await db
    .updateTable('files')
    .set({ isLoose: false })
    .where('id', 'in', ids)
    .where((eb) => eb.and({ isLoose: true, ownerId: actor.user.id }))
    // Only `claimVideo` gives a video the rule by which it is watched.
    .where('mime', 'not like', 'video/%')
    .returning(['id', 'name', 'mime', 'sizeBytes'])
    .execute();
  if (taken.length < ids.length)
    throw invalid({ [field]: 'A file is no longer on the server. Add it again.' });
  return taken;
}

export const idsOnlyIn = (these: { id: string }[], others: { id: string }[]) =>
  these.map(({ id }) => id).filter((id) => !others.some((other) => other.id === id));

/** The `wanted` files in their order, each either one of those already `held` or a loose one. */
export async function attachFiles(tx: Tx<SignedIn>, wanted: { id: string }[], held: Attachment[] = []) {
  const all = [...held, ...(await takeLoose(tx, idsOnlyIn(wanted, held), 'files'))];
  return wanted.flatMap(({ id }) => all.find((file) => file.id === id) ?? []);
}
