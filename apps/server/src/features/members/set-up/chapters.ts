import type { chapters } from '@rollbook/contract/chapters';
import { memberTopics } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import type { Named } from '@rollbook/contract/schemas';
import {
  conflict,
  fold,
  found,
  invalid,
  match,
  newId,
  wholeList,
  type Member,
  type Context,
  type Tx,
} from '#platform';
import { bulkAction } from '../bulk/bulk-action';
import { chooseChapter, moveToChapter } from '../commands/move-people';
import { countSelected } from '../list/selection';
import { rollCatalogue } from '../list/catalogue';
import { listChapters } from '../queries';
import { spellPeople } from '../words';
import { claimName } from './claim-name';
import { checkInNoAudience } from './audiences';

export async function listChapterSizes(ctx: Context) {
  const count = await rollCatalogue.counter(ctx);
  const { items } = await listChapters(ctx);
  return wholeList(
    items.map((chapter) => ({ ...chapter, people: count(match.is('chapterId', chapter.id)) })),
  );
}

export async function createChapter(tx: Tx, { name }: { name: string }) {
  const id = newId();
  await claimName(tx, 'chapters', id, name);
  await tx.db
    .insertInto('chapters')
    .values({ id, name, sortName: fold(name) })
    .execute();
  return { id };
}

export async function renameChapter(tx: Tx, { id, name }: Named) {
  await claimName(tx, 'chapters', id, name);
  found(
    await tx.db
      .updateTable('chapters')
      .set({ name, sortName: fold(name) })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
  tx.hint(memberTopics.roll);
}

export async function deleteChapter(tx: Tx<Member>, { id }: { id: string }) {
  const name = await lockForDeleting(tx, id);
  const people = await countSelected(tx, { filter: { chapterId: id } }, 'membership');
  if (people > 0) throw conflict(`${name} has ${spellPeople(people)} in it. Move them first.`);
  await tx.db.deleteFrom('chapters').where('id', '=', id).execute();
}

type Merger = Input<typeof chapters.merge>;

export const mergingChapter = bulkAction<Merger>('merge a chapter', {
  duty: 'membership',
  apply: (tx, people, { intoId }) => moveToChapter(tx, people, intoId),
  finish: deleteChapter,
});

export async function mergeChapter(tx: Tx<Member>, { id, intoId }: Merger) {
  const name = await lockForDeleting(tx, id);
  if (intoId === id) throw invalid({ intoId: 'Choose another chapter.' });
  await chooseChapter(tx, intoId, 'intoId');
  return mergingChapter.start(tx, `Empty and delete ${name}`, { filter: { chapterId: id } }, { id, intoId });
}

/** A duty is never moved along with the people: its holder would gain a say over others. */
async function lockForDeleting(tx: Tx, id: string) {
  const { db } = tx;
  const { name } = found(
    await db.selectFrom('chapters').select('name').where('id', '=', id).forUpdate().executeTakeFirst(),
  );
  await checkInNoAudience(tx, { id, name });
  const officer = await db
    .selectFrom('memberships')
    .select('name')
    .where('id', 'in', db.selectFrom('duties').select('membershipId').where('duties.chapterId', '=', id))
    .executeTakeFirst();
  if (officer)
    throw conflict(
      `${officer.name} has a duty in ${name}. An owner can change that under Team, and then the chapter can go.`,
    );
  return name;
}
