import { library, type LibraryDocument } from '@rollbook/contract/library';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { download } from '@/features/files/document-actions';
import { useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { shareLink } from '@/platform/device/share';
import { Field, Form, namedOptions, OptionsMenu, Select, type MenuItem } from '@/ui';
import { Upload } from './upload';
import { useRenewedFile } from './use-renewed-file';

export function DocumentMenu({ document, onRemoved }: { document: LibraryDocument; onRemoved?: () => void }) {
  const { id, title } = document;
  const { can, path } = useCommunity();
  const file = useRenewedFile(document);
  const replace = (close: () => void) => (
    <Upload
      operation={library.replaceFile}
      args={{ id }}
      text={`${file.name} is deleted. The title, the description and the link stay.`}
      done="The file is replaced."
      close={close}
    />
  );
  const confirm = (close: () => void) => (
    <ConfirmWrite
      operation={library.remove}
      args={{ id }}
      text={`${title} and its file are deleted for good.`}
      label="Remove"
      done={`${title} is removed.`}
      close={close}
      onDone={onRemoved}
    />
  );
  const items: (MenuItem | false)[] = [
    { label: 'Download', icon: Download, onPress: () => download(file) },
    { label: 'Share a link', icon: Link, onPress: () => shareLink(path('library', 'documents', id)) },
    can(library.edit) && {
      label: 'Edit or move',
      icon: Pencil,
      opens: (close) => <DocumentForm document={document} close={close} />,
    },
    can(library.replaceFile) && { label: 'Replace the file', icon: FileUp, opens: replace },
    can(library.remove) && { label: 'Remove document', icon: Trash, opens: confirm },
  ];
  return <OptionsMenu title={title} items={items} />;
}

function DocumentForm({ document, close }: { document: LibraryDocument; close: () => void }) {
  const { id, title, description, folder } = document;
  const folders = useRead(library.folders, {}).data?.items ?? [folder];
  const form = useForm(library.edit, {
    initial: { id, title, description, folderId: folder.id },
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save">
      <Field label="Title" autoFocus {...form.field('title')} />
      <Field label="Description" kind="multiline" optional {...form.field('description')} />
      <Select
        label="Folder"
        hint="The folder decides who can read it."
        options={namedOptions(folders)}
        {...form.field('folderId')}
      />
    </Form>
  );
}
