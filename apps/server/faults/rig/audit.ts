import { buffer } from 'node:stream/consumers';
import { groupBy, type Context } from '#platform';
import { drawPdf } from '../../dev/pictures';
import { isImage, thumbPath } from '../../src/features/files/store';
import type { Trial } from '../trial';
import type { Rig } from './rig';
import { MONEY, type Writes } from './writes';

/** Opens the data afresh, and holds it against what the server acknowledged. */
export async function audit(trial: Trial, rig: Rig, { guild, acknowledged, tally }: Writes) {
  const { runtime, close } = await rig.open();
  const ctx = runtime.context(undefined, guild);
  const stored = await readStored(ctx);
  const kinds = Object.keys(stored) as (keyof typeof stored)[];
  const counts = kinds.map((kind) => `${acknowledged[kind].length} ${kind}`).join(', ');

  trial.checkNone(
    `None of ${tally.answered} acknowledged writes is lost (${counts})`,
    kinds.flatMap((kind) => beyond(acknowledged[kind], stored[kind]).map((row) => `${kind}: ${row}`)),
  );
  trial.checkNone(
    'None is doubled',
    kinds.flatMap((kind) => beyond(stored[kind], acknowledged[kind]).map((row) => `${kind}: ${row}`)),
  );
  trial.checkNone('Every row has its file, whole', await faultsOfFiles(ctx));
  trial.checkNone('Bill numbers have no gaps, and the books balance', await faultsOfBooks(ctx, acknowledged));

  const { engine } = runtime.database;
  if (engine.name === 'sqlite') {
    const { rows } = await engine.read('pragma integrity_check', []);
    trial.check('SQLite finds its file sound', Object.values(rows[0] ?? {})[0] === 'ok', rows);
  }
  await close();
}

/** What is left of `these` once each of `those` has taken one. */
function beyond(these: string[], those: string[]) {
  const unmatched = new Set(those);
  return these.filter((row) => !unmatched.delete(row));
}

async function readStored({ db }: Context): Promise<Writes['acknowledged']> {
  const spell = async (query: { execute(): Promise<object[]> }) =>
    (await query.execute()).map((row) => Object.values(row).join(' '));
  const posts = await db.selectFrom('posts').select(['id', 'text', 'images']).execute();
  const entries = db.selectFrom('entries');
  return {
    posts: posts.map(({ id, text, images }) => [id, text, ...images.map((image) => image.id)].join(' ')),
    messages: await spell(db.selectFrom('messages').select(['id', 'text'])),
    images: await spell(db.selectFrom('files').select('id').where('mime', '=', 'image/jpeg')),
    documents: await spell(
      db
        .selectFrom('files')
        .leftJoin('libraryDocuments', 'libraryDocuments.fileId', 'files.id')
        .select(['libraryDocuments.id', 'files.name'])
        .where('files.mime', '=', 'application/pdf'),
    ),
    registrations: await spell(db.selectFrom('registrations').select(['eventId', 'membershipId', 'billId'])),
    receipts: await spell(entries.select(['id', 'reference']).where('kind', '=', 'receipt')),
    refunds: await spell(entries.select('receiptId').where('kind', '=', 'refund')),
  };
}

async function faultsOfFiles({ db, adapters }: Context) {
  const read = (key: string) => adapters.fileStore.read(key).then(buffer, () => Buffer.alloc(0));
  const faults = [];
  for (const { name, mime, sizeBytes, storagePath } of await db.selectFrom('files').selectAll().execute()) {
    const bytes = await read(storagePath);
    const isWhole = isImage(mime)
      ? bytes.length === sizeBytes && (await read(thumbPath(storagePath))).length > 0
      : bytes.equals(drawPdf(name.replace('.pdf', '')));
    if (!isWhole) faults.push(`${name} at ${storagePath}`);
  }
  return faults;
}

async function faultsOfBooks({ db }: Context, { registrations, receipts, refunds }: Writes['acknowledged']) {
  const bills = await db.selectFrom('bills').selectAll().orderBy('number').execute();
  const entries = await db.selectFrom('entries').selectAll().execute();
  const books = await db.selectFrom('books').selectAll().executeTakeFirst();
  const sumOf = (some: typeof entries = []) => some.reduce((sum, { amount }) => sum + amount, 0);
  const entriesOf = groupBy(entries, ({ billId }) => billId);
  const creditNotes = new Set(entries.filter(({ kind }) => kind === 'credit').map((note) => note.reference));

  const figures: [what: string, stored: number, expected: number][] = [
    ['The count of bills', bills.length, registrations.length],
    ['The last bill number', books?.lastBill ?? 0, registrations.length],
    ['The count of credit notes', creditNotes.size, refunds.length],
    ['The last credit note number', books?.lastCreditNote ?? 0, refunds.length],
    [
      'The money held',
      -sumOf(entries.filter(({ method }) => method)),
      receipts.length * MONEY.price - refunds.length * MONEY.refund,
    ],
    ['What is owed', sumOf(entries), (registrations.length - receipts.length) * MONEY.price],
  ];
  for (const [index, { id, number, balance }] of bills.entries()) {
    figures.push(['A bill’s number', number, index + 1]);
    figures.push([`The balance of bill ${number}`, balance, sumOf(entriesOf.get(id))]);
  }
  return figures
    .filter(([, stored, expected]) => stored !== expected)
    .map(([what, stored, expected]) => `${what} is ${stored}, not ${expected}`);
}
