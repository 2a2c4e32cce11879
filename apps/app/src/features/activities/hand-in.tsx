import { activities, NOTHING_TO_SUBMIT, type OwnWork } from '@rollbook/contract/activities';
import { courses } from '@rollbook/contract/courses';
import { fileTooLarge, LIMITS } from '@rollbook/contract/limits';
import { useState } from 'react';
import { Attachments, FilesField } from '@/features/courses/attachments';
import { refresh, useDraft, type PickedFile } from '@/platform/api';
import { forgetFile, keepFile } from '@/platform/device/kept-files';
import { useLeaveWarning } from '@/platform/device/leave-warning';
import { addressOf, useOutbox } from '@/platform/outbox';
import { UnsentStatus } from '@/platform/outbox/unsent-status';
import { randomId } from '@/platform/random-id';
import { Card, ConfirmButton, Field, formatCount, FormButtons, Row, Text, toast } from '@/ui';
import { hoursIn } from './entries';

/** Its files are kept on this device, each under its `id`. */
interface Draft {
  text: string;
  files: { id: string; name: string; sizeBytes: number }[];
}

const BLANK: Draft = { text: '', files: [] };
const NO_ROOM = 'This device has no room to keep your work.';

/** Work goes through the outbox, so it can be handed in with no connection. */
export function HandIn({ work: { activity, attempts, entries, can } }: { work: OwnWork }) {
  const outbox = useOutbox<Draft>(activities.submit, { data: attempts, catchUp: () => refresh() });
  const unsent = outbox.items.find(({ lane }) => lane === activity.id);
  const [draft, setDraft] = useDraft(`work on ${activity.id}`, BLANK);
  const [visit] = useState(randomId);

  const submit = () =>
    void outbox
      .add({
        // The same for every tap, so that a second one takes the place of the first.
        id: unsent?.id ?? `${visit}.${attempts.length}`,
        lane: activity.id,
        args: { activityId: activity.id, text: draft.text },
        attachments: draft.files.map(({ id: key, name }) => ({
          ...{ key, name },
          upload: addressOf(courses.upload),
          field: 'files',
          details: {},
        })),
        note: draft,
      })
      .then(
        () => setDraft(undefined),
        () => toast(NO_ROOM, 'bad'),
      );

  if (unsent && (draft === BLANK || !can.work)) {
    return (
      <Card gap={12}>
        <Row gap={8} wrap justify="space-between">
          <Text weight="semibold">
            {unsent.state === 'refused' ? 'Your work is not handed in' : 'Waiting to be sent'}
          </Text>
          <UnsentStatus item={unsent} onEdit={() => setDraft(unsent.note)} />
        </Row>
        {unsent.note.text ? <Text selectable>{unsent.note.text}</Text> : null}
        <Attachments files={unsent.note.files} />
      </Card>
    );
  }
  if (!can.work) return null;
  if (activity.kind === 'assignment') return <AssignmentForm {...{ draft, setDraft, submit }} />;
  if (entries.length === 0) return null;
  const missing = activity.hoursNeeded - hoursIn(entries);
  return (
    <ConfirmButton
      kind="primary"
      label="Submit"
      disabledBecause={missing > 0 ? `Log ${formatCount(missing, 'more hour')} first.` : undefined}
      question={{
        title: 'Submit your log book?',
        text: 'You can change it again only if the faculty send it back.',
      }}
      onPress={submit}
    />
  );
}

function AssignmentForm({
  draft,
  setDraft,
  submit,
}: {
  draft: Draft;
  setDraft: (draft: Draft) => void;
  submit: () => void;
}) {
  const [problems, setProblems] = useState<{ text?: string; files?: string }>({});
  const isEmpty = !draft.text.trim() && draft.files.length === 0;
  useLeaveWarning(!isEmpty);

  function change(changes: Partial<Draft>) {
    setProblems({});
    setDraft({ ...draft, ...changes });
  }
  function keep(file: PickedFile) {
    const kept = { id: randomId(), name: file.name, sizeBytes: file.content.size };
    if (kept.sizeBytes > LIMITS.uploadBytes) return setProblems({ files: fileTooLarge(LIMITS.uploadBytes) });
    keepFile(kept.id, file).then(
      () => change({ files: [...draft.files, kept] }),
      () => setProblems({ files: NO_ROOM }),
    );
  }
  function forget({ id: key, name }: Draft['files'][number]) {
    change({ files: draft.files.filter(({ id }) => id !== key) });
    void forgetFile({ key, name });
  }
  // It may wait for hours, so what the server would object to is said now.
  function check() {
    const text = activities.submit.input.safeParse(draft).error?.issues[0]?.message;
    if (text ?? isEmpty) setProblems(text ? { text } : { files: NOTHING_TO_SUBMIT });
    else submit();
  }

  return (
    <Card>
      <Field
        label="Your answer"
        kind="multiline"
        hint="Write it here, attach it, or both."
        value={draft.text}
        error={problems.text}
        onChange={(text) => change({ text })}
      />
      <FilesField files={draft.files} error={problems.files} onPicked={keep} onRemove={forget} />
      <FormButtons primary={{ label: 'Submit', onPress: check }} />
    </Card>
  );
}
