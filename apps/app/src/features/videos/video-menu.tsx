import { videos, type Video } from '@rollbook/contract/videos';
import Captions from 'lucide-react-native/icons/captions';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { CaptionsPicker } from '@/features/files/video/captions-picker';
import { useForm, useRead, type ApiForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { shareLink } from '@/platform/device/share';
import { Field, Form, goBack, namedOptions, OptionsMenu, Select, type MenuItem } from '@/ui';

export function VideoMenu({ video }: { video: Video }) {
  const { id, title } = video;
  const { can, path } = useCommunity();
  const confirm = (close: () => void) => (
    <ConfirmWrite
      operation={videos.remove}
      args={{ id }}
      text={`${title} is deleted for good, with its comments.`}
      label="Delete"
      done={`${title} is deleted.`}
      refreshes={[videos.list]}
      close={close}
      onDone={() => goBack(path('videos'))}
    />
  );
  const share = { label: 'Share a link', icon: Link, onPress: () => shareLink(path('videos', id)) };
  const forStaff: MenuItem[] = [
    { label: 'Edit or move', icon: Pencil, opens: (close) => <EditForm video={video} close={close} /> },
    {
      label: 'Captions',
      icon: Captions,
      opens: () => <CaptionsPicker video={{ ...video, id: video.fileId }} />,
    },
    { label: 'Delete video', icon: Trash, opens: confirm },
  ];
  return <OptionsMenu title={title} items={can(videos.edit) ? [share, ...forStaff] : [share]} />;
}

function EditForm({ video: { id, title, description, space }, close }: { video: Video; close: () => void }) {
  const form = useForm(videos.edit, {
    initial: { id, title, description, spaceId: space.id },
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save">
      <VideoFields field={(name) => form.field(name)} />
    </Form>
  );
}

type Details = Partial<Record<'title' | 'description' | 'spaceId', string>>;
type Control = Omit<ReturnType<ApiForm<Details>['field']>, 'onChange'> & {
  onChange: (value: string) => void;
};

export function VideoFields({ field }: { field: (name: keyof Details) => Control }) {
  const spaces = useRead(videos.spaces, {}).data?.items;
  return (
    <>
      <Field label="Title" {...field('title')} />
      <Field label="Description" kind="multiline" optional {...field('description')} />
      <Select
        label="Space"
        hint="The space decides who can watch it."
        options={namedOptions(spaces)}
        {...field('spaceId')}
      />
    </>
  );
}
