import { POST_LIMITS, type Space } from '@rollbook/contract/feed';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useRef, useState } from 'react';
import { useMentions } from '@/features/comments/use-mentions';
import { useSilence } from '@/features/moderation/use-silence';
import { ApiError, NEEDS_CONNECTION, useDraft } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useIsOnline } from '@/platform/connection';
import { useLeaveWarning } from '@/platform/device/leave-warning';
import { Banner, Button, Form, goBack, GrowingField, namedOptions, Row, Select } from '@/ui';
import { problemsWith, type PostDraft } from './draft';
import { AddImageButton, ImagesEditor } from './images-editor';
import { newPoll, PollEditor } from './poll-editor';

interface ComposerProps {
  /** Tells one draft from another. */
  name: string;
  initial: PostDraft;
  /** Where it may go. Left out for a post that is published, which stays where it is. */
  spaces?: Space[];
  pollIsFrozen?: boolean;
  onSubmit: (draft: PostDraft) => Promise<void>;
}

export function Composer({ name, initial, spaces, pollIsFrozen, onSubmit }: ComposerProps) {
  const { path } = useCommunity();
  const isOnline = useIsOnline();
  const silence = useSilence();
  const [draft, setDraft] = useDraft(`post ${name}`, initial);
  const [problems, setProblems] = useState<Record<string, string>>({});
  const [busy, setBusy] = useState(false);
  const isSubmitting = useRef(false);
  useLeaveWarning(draft.text !== initial.text);

  function change(changes: Partial<PostDraft>) {
    setProblems({});
    setDraft({ ...draft, ...changes });
  }
  const { control, suggestions } = useMentions(draft, change);

  async function submit() {
    const found = problemsWith(draft, { isNew: Boolean(spaces) });
    setProblems(found);
    if (Object.keys(found).length > 0 || isSubmitting.current) return;
    setBusy((isSubmitting.current = true));
    try {
      await onSubmit(draft);
      setDraft(undefined);
      goBack(path('feed'));
    } catch (error) {
      const [first] = error instanceof ApiError ? Object.values(error.fields) : [];
      setProblems({ form: first ?? (error as Error).message });
    }
    setBusy((isSubmitting.current = false));
  }

  if (silence) return <Banner tone="neutral" text={silence} />;
  const form = {
    busy,
    submit: () => void submit(),
    error: problems.form,
    claimFocus: () => false,
    disabledBecause: spaces || isOnline ? undefined : NEEDS_CONNECTION,
  };
  return (
    <Form form={form} submitLabel={spaces ? 'Post' : 'Save'}>
      {spaces && (
        <Select
          label="Space"
          options={namedOptions(spaces)}
          value={draft.spaceId}
          error={problems.spaceId}
          onChange={(spaceId) => change({ spaceId })}
        />
      )}
      <GrowingField
        label="What would you like to say?"
        size="post"
        autoFocus
        hint="Type @ and a name to mention someone."
        error={problems.text}
        {...control}
      />
      {suggestions}
      <ImagesEditor images={draft.images} problems={problems} onChange={(images) => change({ images })} />
      {draft.poll && (
        <PollEditor
          poll={draft.poll}
          isFrozen={pollIsFrozen}
          problems={problems}
          onChange={(poll) => change({ poll })}
        />
      )}
      <Row wrap gap={8}>
        {draft.images.length < POST_LIMITS.images && (
          <AddImageButton onAdded={(image) => change({ images: [...draft.images, image] })} />
        )}
        {!draft.poll && (
          <Button label="Add a poll" icon={ChartBar} onPress={() => change({ poll: newPoll() })} />
        )}
      </Row>
    </Form>
  );
}
