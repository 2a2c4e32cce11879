import { questions, questionsTopic } from '@rollbook/contract/questions';
import { useLocalSearchParams } from 'expo-router';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { Thread } from '@/features/comments/thread';
import { useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { goBack, ListRow, QueryView, RowsCard, Screen, Skeleton } from '@/ui';
import { AnswerCard } from './answer-card';

export function AnswerScreen() {
  const { courseId, id } = useLocalSearchParams<{ courseId: string; id: string }>();
  const query = useRead(questions.getAnswer, { id });
  useLive(questionsTopic(courseId), [questions.getAnswer]);
  const back = useCommunity().path(
    'courses',
    courseId,
    ...(query.data ? ['questions', query.data.questionId] : []),
  );
  return (
    <Screen title="Answer" fill back={back}>
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 44]} />}>
        {(answer) => (
          <Thread key={id} target={{ kind: 'answer', id }}>
            <>
              <AskedQuestion id={answer.questionId} href={back} />
              <AnswerCard answer={answer} onRemoved={() => goBack(back)} />
            </>
          </Thread>
        )}
      </QueryView>
    </Screen>
  );
}

/** A notification leads straight to the answer, which means little alone. */
function AskedQuestion({ id, href }: { id: string; href: string }) {
  const question = useRead(questions.get, { id }).data;
  return (
    <RowsCard>
      <ListRow icon={MessageCircleQuestion} title={question?.text ?? 'The question'} href={href} />
    </RowsCard>
  );
}
