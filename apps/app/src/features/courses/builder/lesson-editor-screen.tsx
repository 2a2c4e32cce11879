import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import { staffFileBytes } from '@rollbook/contract/limits';
import { teaching, type LessonPlan } from '@rollbook/contract/teaching';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { DocumentViewer } from '@/features/files/document-viewer';
import { CaptionsPicker } from '@/features/files/video/captions-picker';
import { Player } from '@/features/files/video/player';
import { VideoPicker } from '@/features/files/video/video-picker';
import { useForm, useRead, useWrite, type PickedFile } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { pickFile } from '@/platform/device/pick-file';
import {
  Divider,
  Field,
  FilePicker,
  Form,
  goBack,
  Menu,
  MenuButton,
  QueryView,
  RichTextField,
  Screen,
} from '@/ui';
import { OpensField } from './opens-field';

interface EditorProps {
  courseId: string;
  lesson: LessonPlan;
}

export function LessonEditorScreen() {
  const { courseId, id } = useLocalSearchParams<{ courseId: string; id: string }>();
  const back = useCommunity().path('admin', 'learning', courseId);
  const query = useRead(teaching.lesson, { courseId, id });
  const remove = (close: () => void) => (
    <ConfirmWrite
      operation={teaching.removeLesson}
      args={{ courseId, id }}
      text="If the course has learners, you can restore it with their progress, and anyone who has only this lesson left completes the course. If it has none, the lesson is deleted for good."
      label="Remove"
      refreshes={[teaching.get]}
      close={close}
      onDone={() => goBack(back)}
    />
  );
  const menu = (
    <MenuButton label="Options for this lesson">
      {(close) => (
        <Menu
          title="Lesson"
          items={[{ label: 'Remove the lesson', icon: Trash, opens: remove }]}
          onClose={close}
        />
      )}
    </MenuButton>
  );
  return (
    <Screen title="Edit lesson" back={back} menu={query.data && menu}>
      <QueryView query={query}>
        {(lesson) => (
          <>
            {lesson.type === 'video' && <VideoEditor {...{ courseId, lesson }} />}
            {lesson.type === 'file' && <FileEditor {...{ courseId, lesson }} />}
            {lesson.type !== 'text' && <Divider />}
            <LessonForm {...{ courseId, lesson }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Saving stays on the screen, where a video may still be uploading. */
function LessonForm({ courseId, lesson: { id, title, text, accessibleFrom, type, empty } }: EditorProps) {
  const { path } = useCommunity();
  const form = useForm(teaching.updateLesson, {
    initial: { courseId, id, title, text, accessibleFrom },
    done: 'The lesson is saved.',
  });
  const preview = empty ? undefined : { label: 'Preview', href: path('courses', courseId, 'lessons', id) };
  return (
    <Form form={form} submitLabel="Save" secondary={preview}>
      <Field label="Title" {...form.field('title')} />
      <OpensField {...form.field('accessibleFrom')} />
      <RichTextField
        label={type === 'text' ? 'Text' : 'Notes'}
        optional={type !== 'text'}
        {...form.field('text')}
      />
    </Form>
  );
}

function VideoEditor({ courseId, lesson: { id, video } }: EditorProps) {
  const { run } = useWrite(teaching.updateLesson, { done: 'The video is in the lesson.' });
  return (
    <>
      {video && <Player video={video} />}
      <VideoPicker
        label={video ? 'Replace the video' : 'Video'}
        onUploaded={(uploaded) => run({ courseId, id, videoId: uploaded.id })}
      />
      {video && <CaptionsPicker video={video} />}
    </>
  );
}

function FileEditor({ courseId, lesson: { id, file } }: EditorProps) {
  const { community } = useCommunity();
  const [error, setError] = useState<Error>();
  const { run, ...sending } = useWrite(teaching.attachFile, {
    done: 'The file is in the lesson.',
    onError: setError,
  });

  function send(picked: PickedFile) {
    setError(undefined);
    run({ courseId, id, file: { ...picked, maxBytes: staffFileBytes(community) } });
  }
  return (
    <>
      {file && <DocumentViewer file={file} />}
      <FilePicker
        label={file ? 'Replace the file' : 'File'}
        hint={`${OFFICE_DOCUMENTS.words}, up to ${community.staffFileMegabytes} MB.`}
        error={error?.message}
        {...sending}
        onPick={() => pickFile(OFFICE_DOCUMENTS, send)}
      />
    </>
  );
}
