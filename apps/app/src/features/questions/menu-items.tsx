import { questions, type Answer, type Question } from '@rollbook/contract/questions';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { reportItem } from '@/features/moderation/menu-items';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import type { MenuItem } from '@/ui';
import { WritingForm } from './writing-form';

const KINDS = {
  question: { edit: questions.edit, remove: questions.remove, replies: 'answers' },
  answer: { edit: questions.editAnswer, remove: questions.removeAnswer, replies: 'comments' },
};

/** What the menus of a question and of an answer share. */
export function useWritingItems(
  kind: keyof typeof KINDS,
  writing: Question | Answer,
  onRemoved?: () => void,
) {
  const { id, text, files, author, can } = writing;
  const { edit, remove, replies } = KINDS[kind];
  const isOwn = useCommunity().membership?.id === author.id;
  const items: (MenuItem | false)[] = [
    can.edit && {
      label: `Edit ${kind}`,
      icon: Pencil,
      opens: (close) => (
        <WritingForm operation={edit} initial={{ id, text, files }} label={`Your ${kind}`} onDone={close} />
      ),
    },
    can.remove && {
      label: `Delete ${kind}`,
      icon: Trash,
      opens: (close) => (
        <ConfirmWrite
          operation={remove}
          args={{ id }}
          // Its own screen is left, and must not first say that it is gone.
          refreshes={[questions.list, questions.queue, questions.answers]}
          text={`Its ${replies} go with it. This cannot be undone.`}
          label="Delete"
          close={close}
          onDone={onRemoved}
        />
      ),
    },
    !isOwn && reportItem(kind, id),
  ];
  return items.filter((item) => item !== false);
}
