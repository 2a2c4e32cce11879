import { MANAGER_TOPIC, QuestionFilter, questions, type ManagedQuestion } from '@rollbook/contract/questions';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { CourseChip } from '@/features/courses/overview/course-chip';
import { PersonCell } from '@/features/members/person-cell';
import { useList, useLive } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  DataTable,
  dotted,
  EmptyState,
  formatWhen,
  labelledOptions,
  ListRow,
  Screen,
  Tabs,
  Toolbar,
  type TableColumn,
} from '@/ui';
import { describeQuestion, STATUSES } from './words';

const COLUMNS: TableColumn<ManagedQuestion>[] = [
  { title: 'Question', width: 300, cell: ({ text, pinned }) => dotted(pinned && 'Pinned', text) },
  { title: 'Course', width: 170, cell: ({ course }) => course },
  { title: 'Asked by', width: 180, cell: ({ author }) => <PersonCell person={author} /> },
  { title: 'Asked', width: 110, cell: ({ createdAt }) => formatWhen(createdAt) },
  { title: 'Answers', width: 88, isFigure: true, cell: ({ answerCount }) => answerCount.toLocaleString() },
];

export function ManagerScreen() {
  const { path } = useCommunity();
  const [filter, change] = useAddressState(QuestionFilter);
  useLive(MANAGER_TOPIC, [questions.queue]);
  const hrefOf = ({ id }: ManagedQuestion) => path('admin', 'questions', id);
  return (
    <Screen
      title="Q&A Manager"
      width="full"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={questions.export} filter={filter} name="Questions" />}
    >
      <Tabs
        tabs={labelledOptions({ ...STATUSES, open: { label: 'Unanswered' } })}
        value={filter.status}
        onChange={(status) => change({ status })}
      />
      <Toolbar>
        <CourseChip value={filter.courseId} onChange={(courseId) => change({ courseId })} />
      </Toolbar>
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
    </Screen>
  );
}
