import { INCOMPLETE_AFTER_DAYS, type LogEntry } from '@rollbook/contract/applications';
import { later, type Reader } from '#platform';
import type { ApplicationRow } from './tables';

export const PROGRESS = [
  'id',
  'status',
  'categoryId',
  'steps',
  'currentStep',
  'createdAt',
  'queuedAt',
] as const;

export const presentProgress = (
  row: Pick<ApplicationRow, (typeof PROGRESS)[number]>,
  categoryName: string | null | undefined,
) => ({
  id: row.id,
  status: row.status,
  category: row.categoryId && categoryName ? { id: row.categoryId, name: categoryName } : null,
  steps: row.steps,
  currentStep: row.currentStep,
  createdAt: row.createdAt,
  submittedAt: row.status === 'draft' ? null : row.queuedAt,
});

/** A draft begun before this is incomplete. */
export const incompleteBefore = ({ now }: Reader) => later(now, { days: -INCOMPLETE_AFTER_DAYS });

/** Who decided, and what they noted on approving, stays among the approvers. */
export const toldToApplicant = (entry: LogEntry): LogEntry => ({
  ...entry,
  by: null,
  note: entry.event === 'approved' ? '' : entry.note,
});
