import { EVERYONE } from '@rollbook/contract/audience';
import { videos, type VideoSpace } from '@rollbook/contract/videos';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { AudienceField } from '@/features/members/audience-field';
import { useForm } from '@/platform/api';
import { ConfirmWrite } from '@/platform/confirm-write';
import { Field, Form, OptionsMenu, type MenuItem } from '@/ui';

export function SpaceMenu({ space, onDeleted }: { space: VideoSpace; onDeleted: () => void }) {
  const { id, name } = space;
  const confirm = (close: () => void) => (
    <ConfirmWrite
      operation={videos.deleteSpace}
      args={{ id }}
      text={`${name} is deleted for good. Only an empty space can be.`}
      label="Delete"
      done={`${name} is deleted.`}
      refreshes={[videos.spaces]}
      close={close}
      onDone={onDeleted}
    />
  );
  const items: MenuItem[] = [
    { label: 'Edit space', icon: Pencil, opens: (close) => <SpaceForm space={space} close={close} /> },
    { label: 'Delete space', icon: Trash, opens: confirm },
  ];
  return <OptionsMenu title={name} items={items} />;
}

export function SpaceForm({ space, close }: { space?: VideoSpace; close: () => void }) {
  const form = useForm(space ? videos.updateSpace : videos.createSpace, {
    initial: space ?? { audience: EVERYONE },
    onDone: close,
  });
  return (
    <Form form={form} submitLabel={space ? 'Save' : 'Create space'}>
      <Field label="Name" autoFocus {...form.field('name')} />
      <AudienceField {...form.field('audience')} />
    </Form>
  );
}
