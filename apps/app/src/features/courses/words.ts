import type { CourseStatus, EnrolmentState, LessonType, Ratings, Steps } from '@rollbook/contract/courses';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import { formatInstant, type Glyph, type Status } from '@/ui';

export const STATUSES: Record<CourseStatus, Status> = {
  draft: { label: 'Draft', tone: 'warn' },
  published: { label: 'Published', tone: 'good' },
  archived: { label: 'Archived', tone: 'neutral' },
};

export const STATES: Record<EnrolmentState, Status> = {
  learning: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'good' },
  invited: { label: 'Terms to accept', tone: 'warn' },
  unpaid: { label: 'Unpaid', tone: 'warn' },
  withdrawn: { label: 'Left', tone: 'neutral' },
};

export const LESSON_TYPES: Record<LessonType, { label: string; hint: string; icon: Glyph }> = {
  text: { label: 'Reading', hint: 'Formatted text', icon: BookOpen },
  video: { label: 'Video', hint: 'A recording that you upload', icon: CirclePlay },
  file: { label: 'File', hint: 'A PDF, slides or a worksheet', icon: FileText },
};

export const availableFrom = (instant: string | null) =>
  instant && `Available from ${formatInstant(instant)}`;

export const describeSteps = ({ done, total }: Steps) =>
  `${done.toLocaleString()} of ${total.toLocaleString()}`;

export const describeRatings = ({ average, count }: Ratings) =>
  average === null
    ? ''
    : `${average.toLocaleString(undefined, { minimumFractionDigits: 1 })} (${count.toLocaleString()})`;
