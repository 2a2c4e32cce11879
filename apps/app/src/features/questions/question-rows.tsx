import type { Course } from '@rollbook/contract/courses';
import { questions, questionsTopic } from '@rollbook/contract/questions';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { useList, useLive } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { EmptyState, ListRow, QueryView, Row, RowsCard, SheetButton, ShowMore, StatusPill } from '@/ui';
import { describeQuestion, STATUSES } from './words';
import { WritingForm } from './writing-form';

export function QuestionRows({ course: { id: courseId, status } }: { course: Course }) {
  const { path } = useCommunity();
  const list = useList(questions.list, { courseId });
  useLive(questionsTopic(courseId), [questions.list]);
  return (
    <>
      {status !== 'archived' && (
        <Row>
          <SheetButton label="Ask a question" icon={MessageCircleQuestion}>
            {(close) => (
              <WritingForm
                operation={questions.ask}
                initial={{ courseId }}
                label="Your question"
                hint="The faculty and everyone in this course can see it."
                submitLabel="Ask"
                onDone={close}
              />
            )}
          </SheetButton>
        </Row>
      )}
      <QueryView
        query={list}
        empty={
          <EmptyState
            icon={MessageCircleQuestion}
            title="No questions yet"
            text="What you ask here helps the others too."
          />
        }
      >
        {(items) => (
          <RowsCard>
            {items.map((question) => (
              <ListRow
                key={question.id}
                title={question.text}
                subtitle={describeQuestion(question)}
                href={path('courses', courseId, 'questions', question.id)}
              >
                <Row gap={8} paddingY={4}>
                  {question.pinned && <StatusPill label="Pinned" tone="accent" />}
                  <StatusPill {...STATUSES[question.status]} />
                </Row>
              </ListRow>
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </>
  );
}
