import { comments } from '@rollbook/contract/comments';
import { questions } from '@rollbook/contract/questions';
import { times } from '#test';
import { publishCourse } from '../../learning';

const TEACHERS = ['faculty', 'owner', 'learning'];
const READERS = ['member', ...TEACHERS];

const course = (world) =>
  (world.courseWithQuestions ??= publishCourse(world.faculty, { learners: [world.member] }));

async function asked(world) {
  const said = { courseId: (await course(world)).id, text: world.secret('question', READERS) };
  return { ...said, ...(await world.member.call(questions.ask, said)) };
}
const answered = async (world) => ({
  ...(await world.member.call(questions.answer, await asked(world))),
  text: 'Scour.',
  kind: 'answer',
});

async function discuss(world) {
  const rows = world.questionRows ?? 1;
  const [question] = await times(rows, () => asked(world));
  await times(rows, () => world.member.call(questions.answer, question));
  return { ...question, following: true };
}
const discussed = (world) => (world.discussedQuestion ??= discuss(world));

const each = (operations, allowed, input) => operations.map((operation) => ({ operation, allowed, input }));

export const cases = [
  ...each(
    [questions.list, questions.get, questions.answers, questions.ask, questions.follow, questions.answer],
    READERS,
    discussed,
  ),
  ...each([questions.getAnswer, questions.removeAnswer, comments.list, comments.add], READERS, answered),
  { operation: questions.edit, allowed: ['member'], input: asked },
  { operation: questions.editAnswer, allowed: ['member'], input: answered },
  { operation: questions.remove, allowed: READERS, input: asked },
  { operation: questions.manage, allowed: TEACHERS, input: discussed },
  ...each([questions.queue, questions.export], [...TEACHERS, 'officer'], discussed),
];

export const grow = (world, rows) => (world.questionRows = rows);
