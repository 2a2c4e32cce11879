import { imports } from '@rollbook/contract/imports';
import { describeDownload } from '#features/files';
import { logActivity } from '#features/members';
import {
  addressWithPass,
  everyRow,
  toCsv,
  toEntryName,
  toZip,
  unlessOutage,
  ZIP_MIME,
  type Context,
  type Member,
  type Reader,
  type RequestContext,
  type ZipEntry,
} from '#platform';
import { wholeRoll } from '../export-roll';
import { CONTENTS, type CommunityTable, type Rule } from './contents';

const FORMAT = { format: 'rollbook-community', version: 1 };
/** A value that is an id and nothing else. */
const IDS = /(?<=")[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?=")/g;

const describe = ({ community, today }: Reader) => ({
  name: `${community.slug} ${today}.zip`,
  mime: ZIP_MIME,
});
const toLine = (row: object) => `${JSON.stringify({ ...row, communityId: undefined })}\n`;

export const prepareCommunity = (ctx: Reader<Member>) => ({
  ...describe(ctx),
  url: addressWithPass(ctx, imports.community, {}),
});

export async function downloadCommunity(ctx: RequestContext<Member>) {
  const file = describe(ctx);
  await ctx.transaction((tx) => logActivity(tx, tx.actor.membership.id, 'Exported', { detail: file.name }));
  describeDownload(ctx, file);
  return toZip(entriesOf(ctx));
}

async function* entriesOf(ctx: Context<Member>): AsyncGenerator<ZipEntry> {
  const { db, actor, community } = ctx;
  const isNamed = new Map<string, boolean>();
  for await (const files of everyRow(db, 'files')) for (const { id } of files) isNamed.set(id, false);

  function notingFiles(text: string) {
    for (const [id] of text.matchAll(IDS)) if (isNamed.has(id)) isNamed.set(id, true);
    return text;
  }
  async function* linesOf(table: CommunityTable, pick: (row: object, owner: Member) => object | false) {
    for await (const rows of everyRow(db, table)) {
      const leaving = rows.map((row) => pick(row, actor)).filter((row) => row !== false);
      yield notingFiles(leaving.map(toLine).join(''));
    }
  }

  const about = { ...FORMAT, exportedAt: ctx.now, community };
  yield { path: 'community.json', text: notingFiles(JSON.stringify(about, null, 2)) };
  yield { path: 'members.csv', text: toCsv((await wholeRoll(ctx)).table()) };
  for (const [table, rule] of Object.entries(CONTENTS) as [CommunityTable, Rule<object>][]) {
    const pick = rule === 'whole' ? (row: object) => row : rule;
    if (typeof pick === 'function') yield { path: `records/${table}.jsonl`, text: linesOf(table, pick) };
  }

  const listed = [];
  for await (const files of everyRow(db, 'files')) {
    for (const { id, name, mime, sizeBytes, uploadedAt, storagePath } of files) {
      if (!isNamed.get(id)) continue;
      const path = `files/${id} ${toEntryName(name)}`;
      // One file that is lost, or was deleted just now, must not cost the owner all the rest.
      const bytes = await ctx.adapters.fileStore.read(storagePath).catch(unlessOutage);
      if (bytes) yield { path, bytes };
      listed.push(toLine({ id, name, mime, sizeBytes, uploadedAt, path: bytes && path }));
    }
  }
  yield { path: 'records/files.jsonl', text: listed.join('') };
}
