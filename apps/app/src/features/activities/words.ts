import type { ActivityKind, Attempt, ListedActivity, SubmissionStatus } from '@rollbook/contract/activities';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { dotted, formatCount, formatInstant, type Glyph, type Status } from '@/ui';

export const KINDS: Record<ActivityKind, { label: string; hint: string; icon: Glyph }> = {
  assignment: { label: 'Assignment', hint: 'Files or a written answer', icon: ClipboardPen },
  logbook: { label: 'Log book', hint: 'Dated entries with hours, kept over months', icon: NotebookPen },
};

export const RESULTS: Record<SubmissionStatus, Status> = {
  submitted: { label: 'Submitted', tone: 'accent' },
  revise: { label: 'Sent back', tone: 'warn' },
  passed: { label: 'Passed', tone: 'good' },
};

export const LATE: Status = { label: 'Late', tone: 'bad' };

export const describeActivity = ({ kind, dueAt, hoursNeeded, removed }: Omit<ListedActivity, 'status'>) =>
  dotted(
    KINDS[kind].label,
    kind === 'logbook' && hoursNeeded > 0 && formatCount(hoursNeeded, 'hour'),
    removed ? 'No longer counts' : dueAt && `Due ${formatInstant(dueAt)}`,
  );

export const describeScore = ({ score, outOf }: Pick<Attempt, 'score' | 'outOf'>) =>
  score === null ? null : `${score.toLocaleString()} of ${outOf.toLocaleString()}`;
