import { NOTHING_TO_SUBMIT, SUBMISSIONS_TOPIC, type activities } from '@rollbook/contract/activities';
import type { Input } from '@rollbook/contract/operation';
import { checkCompletion, teachersOf } from '#features/courses';
import { attachFiles } from '#features/files';
import { hintAbout, nameOf } from '#features/members';
import { notify } from '#features/notifications';
import { conflict, invalid, newId, type Member, type Tx } from '#platform';
import { openToWork } from '../open';
import { entriesOf, hoursIn } from '../work';

export async function submit(tx: Tx<Member>, { activityId, text, files }: Input<typeof activities.submit>) {
  const { activity, key, attempts } = await openToWork(tx, activityId);
  const { courseId, kind, hoursNeeded, dueAt } = activity;
  const { membershipId } = key;
  const entries = await entriesOf(tx, key);
  if (kind === 'assignment' && !text && files.length === 0) throw invalid({ files: NOTHING_TO_SUBMIT });
  if (kind === 'logbook' && entries.length === 0) throw conflict('Your log book has no entries yet.');
  if (kind === 'logbook' && hoursIn(entries) < hoursNeeded)
    throw conflict(`This log book needs ${hoursNeeded} hours, and has ${hoursIn(entries)}.`);

  const id = newId();
  await tx.db
    .insertInto('submissions')
    .values({
      ...{ ...key, id, courseId, text, entries },
      files: await attachFiles(tx, files),
      attempt: attempts.length + 1,
      status: 'submitted',
      submittedAt: tx.now,
      late: dueAt !== null && tx.now > dueAt,
      outOf: activity.maxScore,
      feedback: '',
    })
    .execute();
  await checkCompletion(tx, { courseId, membershipId });
  const evaluators = (await teachersOf(tx, courseId)).filter((teacher) => teacher !== membershipId);
  await notify(tx, evaluators, {
    type: 'activity.waiting',
    title: `${await nameOf(tx, membershipId)} handed in work`,
    body: activity.title,
    path: ['admin', 'evaluation'],
    aboutId: membershipId,
    burst: 'submissions to evaluate',
  });
  tx.hint(SUBMISSIONS_TOPIC);
  hintAbout(tx, membershipId);
  return { id };
}
