import type { Answer } from '@rollbook/contract/questions';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { Reactions } from '@/features/comments/reactions';
import { AuthorLine, WrittenText } from '@/features/comments/writing';
import { Attachments } from '@/features/courses/attachments';
import { Card, CountButton, OptionsMenu, Row, StatusPill } from '@/ui';
import { useWritingItems } from './menu-items';

interface AnswerCardProps {
  answer: Answer;
  commentsHref?: string;
  onRemoved?: () => void;
}

export function AnswerCard({ answer, commentsHref, onRemoved }: AnswerCardProps) {
  const items = useWritingItems('answer', answer, onRemoved);
  const menu = (
    <OptionsMenu label={`Options for the answer by ${answer.author.name}`} title="Answer" items={items} />
  );
  return (
    <Card role="article" gap={8} paddingY={12}>
      {answer.isFaculty && (
        <Row>
          <StatusPill label="Faculty answer" tone="good" />
        </Row>
      )}
      <AuthorLine {...answer} menu={menu} />
      <WrittenText {...answer} />
      <Attachments files={answer.files} />
      <Row align="flex-start">
        <Reactions kind="answer" writing={answer} />
        {commentsHref ? (
          <CountButton
            label="Comments"
            icon={MessageSquare}
            count={answer.commentCount}
            href={commentsHref}
          />
        ) : null}
      </Row>
    </Card>
  );
}
