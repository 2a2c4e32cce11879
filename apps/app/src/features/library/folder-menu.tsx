import { EVERYONE } from '@rollbook/contract/audience';
import { library, type Folder } from '@rollbook/contract/library';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { AudienceField, useAudienceWords } from '@/features/members/audience-field';
import { useForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { shareLink } from '@/platform/device/share';
import { Field, Form, formatCount, goBack, OptionsMenu, Text, type MenuItem } from '@/ui';

export function FolderMenu({ folder }: { folder: Folder }) {
  const { id, name, documentCount } = folder;
  const { can, path } = useCommunity();
  const confirm = (close: () => void) => (
    <ConfirmWrite
      operation={library.deleteFolder}
      args={{ id, withDocuments: documentCount > 0 ? 'true' : undefined }}
      text={`${name} is deleted for good, with ${formatCount(documentCount, 'document')} in it.`}
      label="Delete"
      done={`${name} is deleted.`}
      refreshes={[library.folders]}
      close={close}
      onDone={() => goBack(path('library'))}
    />
  );
  const items: (MenuItem | false)[] = [
    { label: 'Share a link', icon: Link, onPress: () => shareLink(path('library', id)) },
    can(library.updateFolder) && {
      label: 'Edit folder',
      icon: Pencil,
      opens: (close) => <FolderForm folder={folder} close={close} />,
    },
    can(library.deleteFolder) && { label: 'Delete folder', icon: Trash, opens: confirm },
  ];
  return <OptionsMenu title={name} items={items} />;
}

export function FolderForm({ folder, close }: { folder?: Folder; close: () => void }) {
  const form = useForm(folder ? library.updateFolder : library.createFolder, {
    initial: folder ?? { audience: EVERYONE },
    onDone: close,
  });
  return (
    <Form form={form} submitLabel={folder ? 'Save' : 'Create folder'}>
      <Field label="Name" autoFocus {...form.field('name')} />
      <AudienceField {...form.field('audience')} />
    </Form>
  );
}

export function FolderAudience({ folder }: { folder: Folder }) {
  const inWords = useAudienceWords();
  return (
    <Text variant="caption" color="muted" numberOfLines={2}>
      {inWords(folder.audience)}
    </Text>
  );
}
