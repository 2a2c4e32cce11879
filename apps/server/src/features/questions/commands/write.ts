import type { Input } from '@rollbook/contract/operation';
import type { questions } from '@rollbook/contract/questions';
import type { Selectable } from 'kysely';
import { tellReaders } from '#features/comments';
import { checkNotArchived, openToRead, teachersOf } from '#features/courses';
import { attachFiles, deleteFiles, idsOnlyIn, type Attachment } from '#features/files';
import { nameOf } from '#features/members';
import { checkMaySay } from '#features/moderation';
import { notify } from '#features/notifications';
import {
  asJson,
  conflict,
  everyPage,
  forbidden,
  newId,
  prepared,
  readPage,
  type Member,
  type Tables,
  type Tx,
} from '#platform';
import { openAnswer } from '../answers';
import { openQuestion, type OpenedQuestion } from '../queries';
import { settingIn } from '../setting';
import { announce, lockQuestion, placeOf, takeStock } from './manage';

type Words = Pick<Input<typeof questions.ask>, 'text' | 'files'>;

async function saidNow(tx: Tx<Member>, { text, files }: Words) {
  await checkMaySay(tx, { text });
  const authorId = tx.actor.membership.id;
  return {
    id: newId(),
    authorId,
    text,
    files: await attachFiles(tx, files),
    edited: false,
    createdAt: tx.now,
  };
}

const insertQuestion = prepared((db, row: Omit<Selectable<Tables['questions']>, 'communityId'>) =>
  db.insertInto('questions').values(row),
);
const insertFollower = prepared((db, row: Record<'questionId' | 'membershipId', string>) =>
  db
    .insertInto('questionFollowers')
    .values(row)
    .onConflict((existing) => existing.doNothing()),
);

const startFollowing = (tx: Tx<Member>, questionId: string) =>
  insertFollower(tx, { questionId, membershipId: tx.actor.membership.id });

export async function follow(tx: Tx<Member>, { id, following }: Input<typeof questions.follow>) {
  await openQuestion(tx, id);
  const key = { questionId: id, membershipId: tx.actor.membership.id };
  if (following) await startFollowing(tx, id);
  else
    await tx.db
      .deleteFrom('questionFollowers')
      .where((eb) => eb.and(key))
      .execute();
}

export async function ask(tx: Tx<Member>, { courseId, ...words }: Input<typeof questions.ask>) {
  const course = checkNotArchived(await openToRead(tx, courseId));
  const said = await saidNow(tx, words);
  const { id, authorId } = said;
  await insertQuestion(tx, {
    courseId,
    status: 'open',
    pinned: false,
    place: placeOf(id, false),
    answerCount: 0,
    ...said,
    files: asJson(said.files),
  });
  await startFollowing(tx, id);
  const teachers = (await teachersOf(tx, courseId)).filter((teacher) => teacher !== authorId);
  await notify(tx, teachers, {
    type: 'question.waiting',
    title: `${await nameOf(tx, authorId)} asked a question`,
    body: `In ${course.title}`,
    path: ['admin', 'questions'],
    aboutId: authorId,
    burst: 'new questions',
  });
  announce(tx, courseId);
  return { id };
}

async function tellFollowers(tx: Tx<Member>, { question, course }: OpenedQuestion) {
  const followers = tx.db
    .selectFrom('questionFollowers')
    .select('membershipId')
    .where('questionId', '=', question.id);
  const pageAfter = (after?: string) =>
    readPage(
      followers,
      { limit: 100, after },
      { order: ['membershipId'], present: (row) => row.membershipId },
    );
  const setting = settingIn(tx, course, 'a question', {
    path: ['courses', course.id, 'questions', question.id],
  });
  for await (const ids of everyPage(pageAfter)) {
    await tellReaders(tx, ids, setting, {
      type: 'question.answered',
      deed: 'answered a question that you follow',
      burst: 'new answers',
    });
  }
}

export async function answer(tx: Tx<Member>, { id: questionId, ...words }: Input<typeof questions.answer>) {
  const opened = await lockQuestion(tx, questionId);
  if (opened.closedBecause) throw conflict(opened.closedBecause);
  const said = await saidNow(tx, words);
  await tx.db
    .insertInto('answers')
    .values({ ...said, questionId, isFaculty: opened.course.can.teach })
    .execute();
  await takeStock(tx, questionId);
  await tellFollowers(tx, opened);
  await startFollowing(tx, questionId);
  return { id: said.id };
}

async function rewrite(
  tx: Tx<Member>,
  table: 'questions' | 'answers',
  before: { id: string; files: Attachment[] },
  words: Words,
) {
  await checkMaySay(tx, { text: words.text });
  const files = await attachFiles(tx, words.files, before.files);
  await tx.db
    .updateTable(table)
    .set({ text: words.text, files, edited: true })
    .where('id', '=', before.id)
    .execute();
  await deleteFiles(tx, idsOnlyIn(before.files, files));
}

export async function editQuestion(tx: Tx<Member>, { id, ...words }: Input<typeof questions.edit>) {
  const { question, can, closedBecause } = await lockQuestion(tx, id);
  if (!can.edit) throw forbidden(closedBecause ?? 'Only its author can change a question.');
  await rewrite(tx, 'questions', question, words);
  announce(tx, question.courseId);
}

export async function editAnswer(tx: Tx<Member>, { id, ...words }: Input<typeof questions.editAnswer>) {
  const { answer: before, opened, can } = await openAnswer(tx, id);
  if (!can.edit) throw forbidden(opened.closedBecause ?? 'Only its author can change an answer.');
  await rewrite(tx, 'answers', before, words);
  announce(tx, opened.course.id);
}
