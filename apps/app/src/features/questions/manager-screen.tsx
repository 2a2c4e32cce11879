import { MANAGER_TOPIC, QuestionFilter, questions, type ManagedQuestion } from '@rollbook/contract/questions';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { CourseQueue } from '@/features/courses/overview/course-queue';
import { PersonCell } from '@/features/members/person-cell';
import { useList, useLive } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import { DataTable, dotted, EmptyState, formatWhen, ListRow, type TableColumn } from '@/ui';
import { describeQuestion, STATUSES } from './words';

const COLUMNS: TableColumn<ManagedQuestion>[] = [
  { title: 'Question', width: 290, cell: ({ text, pinned }) => dotted(pinned && 'Pinned', text) },
  { title: 'Course', width: 170, yields: 2, cell: ({ course }) => course },
  { title: 'Asked by', width: 180, cell: ({ author }) => <PersonCell person={author} /> },
  { title: 'Asked', width: 110, cell: ({ createdAt }) => formatWhen(createdAt) },
  {
    title: 'Answers',
    width: 88,
    yields: 1,
    isFigure: true,
    cell: ({ answerCount }) => answerCount.toLocaleString(),
  },
];

export function ManagerScreen() {
  const { path } = useCommunity();
  const [filter, change] = useAddressState(QuestionFilter);
  useLive(MANAGER_TOPIC, [questions.queue]);
  const hrefOf = ({ id }: ManagedQuestion) => path('admin', 'questions', id);
  return (
    <CourseQueue
      title="Q&A Manager"
      menu={<ExportButton operation={questions.export} filter={filter} name="Questions" />}
      statuses={{ ...STATUSES, open: { label: 'Unanswered' } }}
      filter={filter}
      onChange={change}
    >
      <DataTable
        label="Questions"
        list={useList(questions.queue, filter)}
        columns={COLUMNS}
        hrefOf={hrefOf}
        empty={
          <EmptyState
            icon={MessageCircleQuestion}
            title="No questions here"
            text="A question stays unanswered until the faculty answer it or close it."
          />
        }
        renderItem={(question) => (
          <ListRow
            href={hrefOf(question)}
            title={question.text}
            subtitle={dotted(question.course, describeQuestion(question))}
          />
        )}
      />
    </CourseQueue>
  );
}
