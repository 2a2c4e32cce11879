import type { Input } from '@rollbook/contract/operation';
import { MANAGER_TOPIC, questionsTopic, type questions } from '@rollbook/contract/questions';
import { dropThreads } from '#features/comments';
import { deleteFiles, type Attachment } from '#features/files';
import { forbidden, type Member, type Tx } from '#platform';
import { openAnswer } from '../answers';
import { openQuestion } from '../queries';

export const placeOf = (id: string, pinned: boolean) => `${Number(pinned)}${id}`;

export function announce(tx: Tx, courseId: string) {
  tx.hint(questionsTopic(courseId));
  tx.hint(MANAGER_TOPIC);
}

const takeTurn = ({ db }: Tx, id: string) =>
  db
    .selectFrom('questions')
    .select(['courseId', 'status'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export async function lockQuestion(tx: Tx<Member>, id: string) {
  await takeTurn(tx, id);
  return openQuestion(tx, id);
}

/** Makes a question's count and status follow from its answers. */
export async function takeStock(tx: Tx, id: string, closed?: boolean) {
  const question = await takeTurn(tx, id);
  if (!question) return;
  const answers = await tx.db
    .selectFrom('answers')
    .select('isFaculty')
    .where('questionId', '=', id)
    .execute();
  const ifOpen = answers.some(({ isFaculty }) => isFaculty) ? 'answered' : 'open';
  const status = (closed ?? question.status === 'closed') ? 'closed' : ifOpen;
  await tx.db
    .updateTable('questions')
    .set({ status, answerCount: answers.length })
    .where('id', '=', id)
    .execute();
  announce(tx, question.courseId);
}

export async function manageQuestion(tx: Tx<Member>, { id, pinned, closed }: Input<typeof questions.manage>) {
  const { can, closedBecause } = await lockQuestion(tx, id);
  if (!can.manage) throw forbidden(closedBecause ?? "Only a course's faculty can do this.");
  if (pinned !== undefined)
    await tx.db
      .updateTable('questions')
      .set({ pinned, place: placeOf(id, pinned) })
      .where('id', '=', id)
      .execute();
  await takeStock(tx, id, closed);
}

export const deleteFilesOf = (tx: Tx, rows: { files: Attachment[] }[]) =>
  deleteFiles(
    tx,
    rows.flatMap(({ files }) => files.map(({ id }) => id)),
  );

async function dropAnswers(tx: Tx, column: 'id' | 'questionId', value: string) {
  const dropped = await tx.db.deleteFrom('answers').where(column, '=', value).returningAll().execute();
  if (dropped.length > 0)
    await dropThreads(
      tx,
      dropped.map(({ id }) => id),
    );
  await deleteFilesOf(tx, dropped);
  return dropped;
}

export async function dropAnswer(tx: Tx, id: string) {
  for (const { questionId } of await dropAnswers(tx, 'id', id)) await takeStock(tx, questionId);
}

export async function dropQuestion(tx: Tx, id: string) {
  const question = await takeTurn(tx, id);
  if (!question) return;
  await dropAnswers(tx, 'questionId', id);
  await deleteFilesOf(
    tx,
    await tx.db.deleteFrom('questions').where('id', '=', id).returning('files').execute(),
  );
  announce(tx, question.courseId);
}

export async function removeQuestion(tx: Tx<Member>, { id }: { id: string }) {
  const { can, closedBecause } = await lockQuestion(tx, id);
  if (!can.remove)
    throw forbidden(closedBecause ?? 'You can delete only your own question, before it has an answer.');
  await dropQuestion(tx, id);
}

export async function removeAnswer(tx: Tx<Member>, { id }: { id: string }) {
  const { can, opened } = await openAnswer(tx, id);
  if (!can.remove) throw forbidden(opened.closedBecause ?? 'You can delete only your own answer.');
  await dropAnswer(tx, id);
}
