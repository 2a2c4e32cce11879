import type { ListedQuestion, QuestionStatus } from '@rollbook/contract/questions';
import { dotted, formatCount, formatWhen, type Status } from '@/ui';

export const STATUSES: Record<QuestionStatus, Status> = {
  open: { label: 'Open', tone: 'warn' },
  answered: { label: 'Answered', tone: 'good' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const describeQuestion = ({ author, createdAt, answerCount }: ListedQuestion) =>
  dotted(author.name, formatWhen(createdAt), answerCount > 0 && formatCount(answerCount, 'answer'));
