import type { Answer } from '@rollbook/contract/questions';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Reactions } from '@/features/comments/reactions';
import { AuthorLine, WrittenText } from '@/features/comments/writing';
import { Attachments } from '@/features/courses/attachments';
import { Card, CountButton, Menu, MenuButton, Row, StatusPill } from '@/ui';
import { useWritingItems } from './menu-items';

interface AnswerCardProps {
  answer: Answer;
  commentsHref?: string;
  onRemoved?: () => void;
}

export function AnswerCard({ answer, commentsHref, onRemoved }: AnswerCardProps) {
  const items = useWritingItems('answer', answer, onRemoved);
  const menu = items.length > 0 && (
    <MenuButton label={`Options for the answer by ${answer.author.name}`}>
      {(close) => <Menu title="Answer" items={items} onClose={close} />}
    </MenuButton>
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
            icon={MessageCircle}
            count={answer.commentCount}
            href={commentsHref}
          />
        ) : null}
      </Row>
    </Card>
  );
}
