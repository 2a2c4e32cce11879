import { perRevision, revise } from '#features/communities';
import { logActivity } from '#features/members';
import { invalid, type Member, type Reader, type Tx } from '#platform';
import { requireVoice } from './mutes';
import { wordFilter } from './word-filter';

export const getBannedWords = async ({ db }: Reader) =>
  (await db.selectFrom('bannedWords').select('words').executeTakeFirst()) ?? { words: '' };

export async function banWords(tx: Tx<Member>, { words }: { words: string }) {
  await revise(tx);
  await tx.db
    .insertInto('bannedWords')
    .values({ words })
    .onConflict((existing) => existing.column('communityId').doUpdateSet({ words }))
    .execute();
  await logActivity(tx, tx.actor.membership.id, 'Changed the banned words');
}

const currentFilter = perRevision(async (ctx) => wordFilter((await getBannedWords(ctx)).words));

/** For what other members will read. Takes each text under the field where a banned word is refused. */
export async function checkMaySay(ctx: Reader<Member>, texts: Record<string, string | string[]>) {
  await requireVoice(ctx);
  const findIn = await currentFilter(ctx);
  for (const [field, text] of Object.entries(texts)) {
    const entry = [text].flat().map(findIn).find(Boolean);
    if (entry)
      throw invalid({ [field]: `“${entry.replace(/\*$/, '…')}” is not allowed here. Put it another way.` });
  }
}
