import type { Selectable } from 'kysely';
import type { Reader, Tables } from '#platform';
import type { History } from './history';
import { daysIn, eachRow } from './reading';

const DAY_MS = 86_400_000;

type Progress = Pick<Selectable<Tables['applications']>, 'status' | 'formStep' | 'currentStep' | 'steps'>;

function stageOf({ status, formStep, currentStep, steps }: Progress) {
  const inReview = `In review: ${steps[(currentStep ?? 1) - 1]?.name ?? 'first step'}`;
  return {
    draft: `Draft, at step ${formStep}`,
    submitted: inReview,
    in_review: inReview,
    info_requested: 'Information requested',
    approved: 'Approved',
    rejected: 'Rejected',
  }[status];
}

export function readApplications({ db, community, today }: Reader, history: History) {
  const dayOf = daysIn(community.timeZone);
  const applications = db
    .selectFrom('applications')
    .select(['id', 'membershipId', 'status', 'formStep', 'currentStep', 'steps', 'createdAt', 'queuedAt']);
  return eachRow(applications, ['id'], (row) => {
    const about = { personId: row.membershipId, subjectId: row.id, group: stageOf(row) };
    history.add('applied', { ...about, day: dayOf(row.createdAt) });
    if (row.status === 'approved' || row.status === 'rejected') return;
    const day = dayOf(row.queuedAt);
    history.add('undecided', { ...about, day, value: (Date.parse(today) - Date.parse(day)) / DAY_MS });
  });
}
