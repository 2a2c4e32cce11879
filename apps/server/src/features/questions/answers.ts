import type { Input } from '@rollbook/contract/operation';
import type { Answer, questions } from '@rollbook/contract/questions';
import type { InferResult } from 'kysely';
import { COUNTED, writingPresenter } from '#features/comments';
import { presentDocument } from '#features/files';
import { selectPeople } from '#features/members';
import { hasNotBlocked } from '#features/moderation';
import { found, prepared, rowLimit, type Db, type Member, type Reader } from '#platform';
import { openQuestion, type OpenedQuestion } from './queries';

const selectAnswers = (db: Db, viewerId: string) =>
  selectPeople(db)
    .innerJoin('answers', 'answers.authorId', 'memberships.id')
    .leftJoin('tallies', 'tallies.targetId', 'answers.id')
    .leftJoin('reactions', (join) =>
      join.onRef('reactions.targetId', '=', 'answers.id').on('reactorId', '=', viewerId),
    )
    .select([
      'answers.id',
      'questionId',
      'authorId',
      'text',
      'files',
      'isFaculty',
      'answers.createdAt',
      'edited',
    ])
    .select(['reaction', ...COUNTED]);

type AnswerRow = InferResult<ReturnType<typeof selectAnswers>>[number];

const readAnswers = prepared((db, range: { id: string; viewerId: string; after: string; limit: number }) =>
  selectAnswers(db, range.viewerId)
    .where('questionId', '=', range.id)
    .where('answers.id', '>', range.after)
    .where((eb) => eb('isFaculty', '=', true).or(hasNotBlocked(range.viewerId, eb.ref('authorId'))))
    .orderBy('answers.id')
    .limit(rowLimit(range.limit)),
);

function permissions({ actor }: Reader<Member>, { can }: OpenedQuestion, { authorId }: AnswerRow) {
  const edit = can.answer && authorId === actor.membership.id;
  return { edit, remove: edit || can.manage };
}

async function present(ctx: Reader<Member>, opened: OpenedQuestion, rows: AnswerRow[]): Promise<Answer[]> {
  const presentWriting = await writingPresenter(ctx, rows);
  return rows.map((row) => ({
    ...presentWriting(row, row.reaction),
    questionId: row.questionId,
    isFaculty: row.isFaculty,
    files: row.files.map((file) => presentDocument(ctx, file)),
    commentCount: row.commentCount ?? 0,
    can: permissions(ctx, opened, row),
  }));
}

export async function listAnswers(
  ctx: Reader<Member>,
  { id, after = '', limit }: Input<typeof questions.answers>,
) {
  const opened = await openQuestion(ctx, id);
  const rows = await readAnswers(ctx, { id, viewerId: ctx.actor.membership.id, after, limit: limit + 1 });
  const items = await present(ctx, opened, rows.slice(0, limit));
  return { items, next: rows.length > limit ? found(items.at(-1)).id : null };
}

/** Loads and authorizes in one step. */
export async function openAnswer(ctx: Reader<Member>, id: string) {
  const answer = found(
    await selectAnswers(ctx.db, ctx.actor.membership.id).where('answers.id', '=', id).executeTakeFirst(),
  );
  const opened = await openQuestion(ctx, answer.questionId);
  return { answer, opened, can: permissions(ctx, opened, answer) };
}

export async function getAnswer(ctx: Reader<Member>, { id }: { id: string }) {
  const { answer, opened } = await openAnswer(ctx, id);
  return found((await present(ctx, opened, [answer]))[0]);
}
