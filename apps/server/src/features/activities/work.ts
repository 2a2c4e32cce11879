import { sumOf } from '@rollbook/contract/money';
import type { Selectable } from 'kysely';
import { presentDocument } from '#features/files';
import { namesOf } from '#features/members';
import { prepared, toRichText, type Reader, type Tables } from '#platform';
import type { ActivityRow, StoredEntry, WorkKey } from './tables';

export const RESULT = ['attempt', 'submittedAt', 'late', 'score', 'outOf'] as const;

export const attemptsOf = prepared((db, key: WorkKey) =>
  db
    .selectFrom('submissions')
    .select(['id', 'status', ...RESULT, 'text', 'files', 'feedback', 'evaluatorId', 'evaluatedAt'])
    .where((eb) => eb.and(key))
    .orderBy('attempt', 'desc'),
);

export const entriesOf = prepared((db, key: WorkKey) =>
  db
    .selectFrom('logEntries')
    .select(['id', 'day', 'quarters', 'text', 'files', 'review', 'note'])
    .where((eb) => eb.and(key))
    .orderBy('day', 'desc')
    .orderBy('id', 'desc'),
);

export const hoursIn = (entries: StoredEntry[]) => sumOf(entries, 'quarters') / 4;

interface Opened {
  activity: ActivityRow;
  course: { title: string };
  key: WorkKey;
  /** With one, the work is shown as it was at that attempt. */
  submission?: Selectable<Tables['submissions']>;
}

export async function presentWork(ctx: Reader, { activity, course, key, submission }: Opened) {
  const attempts = (await attemptsOf(ctx, key)).filter(
    ({ attempt }) => attempt <= (submission?.attempt ?? attempt),
  );
  const asEvaluated = submission?.evaluatedAt ? submission.entries : undefined;
  const entries = activity.kind === 'logbook' ? (asEvaluated ?? (await entriesOf(ctx, key))) : [];
  const names = await namesOf(
    ctx,
    attempts.flatMap(({ evaluatorId }) => evaluatorId ?? []),
  );
  const filesOf = ({ files }: Pick<StoredEntry, 'files'>) => files.map((file) => presentDocument(ctx, file));
  return {
    activity: { ...activity, course: course.title, instructions: toRichText(activity.instructions) },
    attempts: attempts.map((attempt) => ({
      ...attempt,
      files: filesOf(attempt),
      evaluator: names.get(attempt.evaluatorId ?? '') ?? null,
    })),
    entries: entries.map((entry) => ({ ...entry, hours: entry.quarters / 4, files: filesOf(entry) })),
  };
}
