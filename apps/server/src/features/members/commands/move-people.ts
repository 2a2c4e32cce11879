import type { Named, Page } from '@rollbook/contract/schemas';
import { covers, invalid, reachOf, type Member, type Reader, type Tx } from '#platform';
import { logActivities } from '../activity-log';
import { listCategories, listChapters } from '../queries';
import type { MembershipRow } from '../tables';
import { changeOf } from '../words';
import { updateMembership } from './save-membership';

/** Refuses a chapter in which the actor may not put people. Gives a way to name any chapter. */
export async function chooseChapter(ctx: Reader<Member>, id: string | null, input = 'chapterId') {
  const nameOf = namesIn(await listChapters(ctx));
  const reach = reachOf(ctx.actor.membership, 'membership');
  if (id && !nameOf(id)) throw invalid({ [input]: 'That chapter no longer exists.' });
  if (!covers(reach, id)) throw invalid({ [input]: 'Choose a chapter that your duty covers.' });
  return nameOf;
}

/** Refuses a category that is not there. Gives a way to name any category. */
export async function chooseCategory(ctx: Reader, id: string, input = 'categoryId') {
  const nameOf = namesIn(await listCategories(ctx));
  if (!nameOf(id)) throw invalid({ [input]: 'That category no longer exists.' });
  return nameOf;
}

const namesIn =
  ({ items }: Page<Named>) =>
  (id: string | null) =>
    items.find((item) => item.id === id)?.name;

/** Says how many of these locked records it changed. */
export async function moveToChapter(tx: Tx<Member>, people: MembershipRow[], chapterId: string | null) {
  return (await move(tx, people, 'chapterId', chapterId, await chooseChapter(tx, chapterId))).length;
}

/** Terms that have ended keep their category. Says how many of these locked records it changed. */
export async function moveToCategory(tx: Tx, people: MembershipRow[], categoryId: string) {
  const ids = await move(tx, people, 'categoryId', categoryId, await chooseCategory(tx, categoryId));
  if (ids.length > 0)
    await tx.db
      .updateTable('terms')
      .set({ categoryId })
      .where('membershipId', 'in', ids)
      .where('endsOn', '>=', tx.today)
      .execute();
  return ids.length;
}

const LABELS = { chapterId: 'Chapter', categoryId: 'Category' };

async function move(
  tx: Tx,
  people: MembershipRow[],
  column: keyof typeof LABELS,
  to: string | null,
  nameOf: ReturnType<typeof namesIn>,
) {
  const entries = people
    .filter((person) => person[column] !== to)
    .map((person) => ({
      membershipId: person.id,
      changes: changeOf(LABELS[column], nameOf(person[column]), nameOf(to)),
    }));
  const ids = entries.map(({ membershipId }) => membershipId);
  if (ids.length > 0) await updateMembership(tx, ids, { [column]: to });
  await logActivities(tx, `${LABELS[column]} changed`, entries);
  return ids;
}
