import { courses } from '@rollbook/contract/courses';
import { MOST_ATTACHED, OFFICE_DOCUMENTS, showsInPlace, type Document } from '@rollbook/contract/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { download, open } from '@/features/files/document-actions';
import { useWrite, type PickedFile } from '@/platform/api';
import { pickFile } from '@/platform/device/pick-file';
import { Button, formatSize, IconButton, Labelled, ListRow, Row, RowsCard, type ControlProps } from '@/ui';

type Listed = Pick<Document, 'id' | 'name' | 'sizeBytes'>;

const isOnServer = (file: Listed): file is Document => 'url' in file;

export function Attachments<File extends Listed>({
  files,
  onRemove,
}: {
  files: File[];
  onRemove?: (file: File) => void;
}) {
  if (files.length === 0) return null;
  return (
    <RowsCard>
      {files.map((file) => (
        <ListRow
          key={file.id}
          icon={Paperclip}
          title={file.name}
          subtitle={formatSize(file.sizeBytes)}
          onPress={isOnServer(file) ? () => (showsInPlace(file.mime) ? open : download)(file) : undefined}
          actions={
            onRemove && (
              <IconButton label={`Remove ${file.name}`} icon={Trash} onPress={() => onRemove(file)} />
            )
          }
        />
      ))}
    </RowsCard>
  );
}

interface FilesFieldProps<File> {
  files: File[];
  error: string | undefined;
  busy?: boolean;
  onPicked: (file: PickedFile) => void;
  onRemove: (file: File) => void;
}

export function FilesField<File extends Listed>({
  files,
  error,
  busy,
  onPicked,
  onRemove,
}: FilesFieldProps<File>) {
  return (
    <Labelled label="Files" hideLabel hint={`${OFFICE_DOCUMENTS.words}.`} error={error}>
      <Attachments {...{ files, onRemove }} />
      {files.length < MOST_ATTACHED && (
        <Row>
          <Button
            label="Attach a file"
            icon={Paperclip}
            busy={busy}
            onPress={() => pickFile(OFFICE_DOCUMENTS, onPicked)}
          />
        </Row>
      )}
    </Labelled>
  );
}

/** Props for a form's `FilesField`, which uploads each file as it is chosen. The form must wait while it is `busy`. */
export function useUploads({ value, onChange, error }: Omit<ControlProps<{ id: string }[]>, 'label'>) {
  const files = (value ?? []) as Document[];
  const [refusal, setRefusal] = useState<Error>();
  const latest = useRef(files);
  useEffect(() => void (latest.current = files));
  const { run, busy } = useWrite(courses.upload, {
    refreshes: [],
    onDone: (file) => onChange([...latest.current, file]),
    onError: setRefusal,
  });
  function onPicked(file: PickedFile) {
    setRefusal(undefined);
    run({ file });
  }
  const onRemove = ({ id }: Document) => onChange(files.filter((file) => file.id !== id));
  return { files, busy, error: refusal?.message ?? error, onPicked, onRemove };
}
