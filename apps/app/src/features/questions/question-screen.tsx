import { questions, questionsTopic, type Question } from '@rollbook/contract/questions';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { AuthorLine } from '@/features/comments/writing';
import { Attachments } from '@/features/courses/attachments';
import { refresh, useList, useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Card,
  formatCount,
  goBack,
  OptionsMenu,
  QueryView,
  Row,
  Screen,
  Section,
  ShowMore,
  Skeleton,
  StatusPill,
  Text,
  withLinks,
} from '@/ui';
import { AnswerCard } from './answer-card';
import { useWritingItems } from './menu-items';
import { STATUSES } from './words';
import { WritingForm } from './writing-form';

/** Within its course or, where the address names none, within the Q&A Manager. */
export function QuestionScreen() {
  const { courseId, id } = useLocalSearchParams<{ courseId?: string; id: string }>();
  const { path } = useCommunity();
  const query = useRead(questions.get, { id });
  const answers = useList(questions.answers, { id, limit: 50 });
  const [written, setWritten] = useState(0);
  useLive(query.data && questionsTopic(query.data.courseId), [questions.get, questions.answers]);
  const back = courseId ? `${path('courses', courseId)}?tab=questions` : path('admin', 'questions');
  return (
    <Screen title="Question" subtitle={query.data?.course} back={back} onRefresh={refresh}>
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 120]} />}>
        {(question) => (
          <>
            <QuestionCard question={question} onRemoved={() => goBack(back)} />
            {question.answerCount > 0 && (
              <Section title={formatCount(question.answerCount, 'answer')}>
                <QueryView query={answers}>
                  {(items) =>
                    items.map((answer) => (
                      <AnswerCard
                        key={answer.id}
                        answer={answer}
                        commentsHref={path('courses', question.courseId, 'answers', answer.id)}
                      />
                    ))
                  }
                </QueryView>
                <ShowMore list={answers} />
              </Section>
            )}
            {question.can.answer && (
              <Card>
                <WritingForm
                  key={`${id} ${written}`}
                  operation={questions.answer}
                  initial={{ id }}
                  label="Your answer"
                  submitLabel="Answer"
                  onDone={() => setWritten(written + 1)}
                />
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function QuestionCard({ question, onRemoved }: { question: Question; onRemoved: () => void }) {
  const { id, status, pinned, following, can } = question;
  const { run: manage } = useWrite(questions.manage);
  const { run: follow, ...state } = useWrite(questions.follow, { refreshes: [questions.get] });
  const closed = status === 'closed';
  const managing = [
    { label: pinned ? 'Unpin' : 'Pin to the top', icon: Pin, onPress: () => manage({ id, pinned: !pinned }) },
    {
      label: closed ? 'Reopen the question' : 'Close the question',
      icon: Lock,
      onPress: () => manage({ id, closed: !closed }),
    },
  ];
  const items = [...(can.manage ? managing : []), ...useWritingItems('question', question, onRemoved)];
  const menu = <OptionsMenu label="Options for the question" title="Question" items={items} />;
  return (
    <Card gap={12}>
      <AuthorLine {...question} menu={menu} />
      <Text selectable align="auto" weight="medium">
        {withLinks(question.text)}
      </Text>
      <Attachments files={question.files} />
      <Row gap={8}>
        <Row gap={8} grow wrap>
          {pinned && <StatusPill label="Pinned" tone="accent" />}
          <StatusPill {...STATUSES[status]} />
        </Row>
        {can.answer && (
          <Button
            label={following ? 'Unfollow' : 'Follow'}
            icon={following ? BellOff : Bell}
            {...state}
            onPress={() => follow({ id, following: !following })}
          />
        )}
      </Row>
    </Card>
  );
}
