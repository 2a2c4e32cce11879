import { SUBMISSIONS_TOPIC, type evaluation } from '@rollbook/contract/activities';
import type { Input } from '@rollbook/contract/operation';
import { checkCompletion } from '#features/courses';
import { hintAbout } from '#features/members';
import { notify } from '#features/notifications';
import { found, invalid, type Member, type Tx } from '#platform';
import { openToEvaluate } from '../open';
import { listSubmissions } from '../queue';
import { entriesOf } from '../work';

export async function reviewEntry(
  tx: Tx<Member>,
  { id, entryId, review, note }: Input<typeof evaluation.reviewEntry>,
) {
  const { key } = await openToEvaluate(tx, id);
  found(
    await tx.db
      .updateTable('logEntries')
      .set({ review, note: review === 'queried' ? note : '' })
      .where((eb) => eb.and({ ...key, id: entryId }))
      .returning('id')
      .executeTakeFirst(),
  );
}

export async function evaluate(tx: Tx<Member>, { id, ...verdict }: Input<typeof evaluation.evaluate>) {
  const { activity, course, key } = await openToEvaluate(tx, id);
  const { membershipId } = key;
  const [hasPassed, entries] = [verdict.status === 'passed', await entriesOf(tx, key)];
  if ((verdict.score ?? 0) > activity.maxScore)
    throw invalid({ score: `Enter a score from 0 to ${activity.maxScore}.` });
  if (hasPassed && entries.some(({ review }) => review === 'queried'))
    throw invalid({ status: 'An entry is still queried. Sign it off, or send the log book back.' });

  await tx.db
    .updateTable('submissions')
    .set({
      ...verdict,
      entries,
      outOf: activity.maxScore,
      evaluatorId: tx.actor.membership.id,
      evaluatedAt: tx.now,
    })
    .where('id', '=', id)
    .execute();
  await notify(tx, membershipId, {
    type: `activity.${verdict.status}`,
    title: hasPassed ? `You passed ${activity.title}` : `${activity.title} needs another look`,
    body: `See what the faculty of ${course.title} said.`,
    path: ['courses', course.id, 'activities', activity.id],
    byMail: true,
  });
  await checkCompletion(tx, { courseId: course.id, membershipId });
  tx.hint(SUBMISSIONS_TOPIC);
  hintAbout(tx, membershipId);
  return { nextId: (await listSubmissions(tx, { status: 'submitted', limit: 1 })).items[0]?.id ?? null };
}
