import { groupBy } from '#platform';
import { insertRows } from './insert-rows';
import type { Part } from './roll';
import { inventSentence } from './sentences';

/** One assignment in each course, which half of its learners have handed in, and a question from every fifth. */
export const generateCoursework: Part = async ({ ctx, random }) => {
  const enrolments = await ctx.db
    .selectFrom('enrolments')
    .select(['courseId', 'membershipId', 'state', 'enrolledAt'])
    .execute();
  const byCourse = groupBy(enrolments, ({ courseId }) => courseId);
  const assignment = { kind: 'assignment', maxScore: 100, hoursNeeded: 0, removed: false } as const;
  const activities = [...byCourse.keys()].map((id) => ({
    ...{ ...assignment, id, courseId: id },
    title: inventSentence(random, 4),
    instructions: inventSentence(random, 80),
  }));

  const submissions = enrolments
    .filter(({ state }) => state === 'completed' || random.chance(0.15))
    .map(({ courseId, membershipId, state, enrolledAt }) => ({
      ...{
        id: random.idAt(enrolledAt),
        activityId: courseId,
        courseId,
        membershipId,
        submittedAt: enrolledAt,
      },
      ...{ attempt: 1, late: false, outOf: 100, files: [], entries: [], feedback: '' },
      status: state === 'completed' ? ('passed' as const) : ('submitted' as const),
      text: inventSentence(random, 40),
    }));

  const saidBy = ({ membershipId, enrolledAt }: (typeof enrolments)[number]) => ({
    ...{
      id: random.idAt(enrolledAt),
      authorId: membershipId,
      createdAt: enrolledAt,
      edited: false,
      files: [],
    },
    text: inventSentence(random, 25),
  });
  const questions = enrolments
    .filter(() => random.chance(0.2))
    .map((enrolment) => {
      const said = saidBy(enrolment);
      const status = random.chance(0.1) ? ('open' as const) : ('answered' as const);
      return {
        ...said,
        courseId: enrolment.courseId,
        status,
        pinned: false,
        place: `0${said.id}`,
        answerCount: 2,
      };
    });
  const answers = questions.flatMap(({ id, courseId, status }) =>
    [false, status === 'answered'].map((isFaculty) => ({
      ...saidBy(random.pick(byCourse.get(courseId) ?? [])),
      questionId: id,
      isFaculty,
    })),
  );

  await insertRows(ctx, 'activities', activities);
  await insertRows(ctx, 'submissions', submissions);
  await insertRows(ctx, 'questions', questions);
  await insertRows(ctx, 'answers', answers);
};
