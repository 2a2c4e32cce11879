import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import { records, type MemberRecord, type RecordDocument } from '@rollbook/contract/records';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { open } from '@/features/files/document-actions';
import { useRead, useWrite } from '@/platform/api';
import { pickFile } from '@/platform/device/pick-file';
import {
  Button,
  Card,
  ConfirmButton,
  dotted,
  formatSize,
  formatWhen,
  ListRow,
  QueryView,
  RowsCard,
  Section,
  Skeleton,
  Text,
} from '@/ui';

/** The addresses of files expire, and a record may stay open all day. */
const RENEW_MS = 10 * 60_000;

export function DocumentsPanel({ record: { id, can } }: { record: MemberRecord }) {
  const query = useRead(records.documents, { id }, { refetchInterval: RENEW_MS });
  const { run: attach, ...attaching } = useWrite(records.attach);
  return (
    <Section
      title="Documents"
      action={
        can.edit && (
          <Button
            kind="quiet"
            icon={Paperclip}
            label="Attach a document"
            {...attaching}
            onPress={() => pickFile(OFFICE_DOCUMENTS, (file) => attach({ id, file }))}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<Skeleton blocks={[56]} />}
        empty={
          <Card>
            <Text color="muted">No documents yet. Only the office sees those that you attach.</Text>
          </Card>
        }
      >
        {({ items: documents }) => (
          <RowsCard>
            {documents.map((document) => (
              <DocumentRow key={document.file.id} id={id} {...document} />
            ))}
          </RowsCard>
        )}
      </QueryView>
    </Section>
  );
}

function DocumentRow({ id, file, source, at, can }: RecordDocument & { id: string }) {
  const { run: detach, ...detaching } = useWrite(records.detach);
  return (
    <ListRow
      icon={FileText}
      title={file.name}
      subtitle={dotted(source, formatWhen(at), formatSize(file.sizeBytes))}
      onPress={() => open(file)}
      actions={
        can.remove && (
          <ConfirmButton
            kind="quiet"
            label="Delete"
            aria-label={`Delete ${file.name}`}
            question={{ title: `Delete ${file.name}?`, text: 'This cannot be undone.' }}
            {...detaching}
            onPress={() => detach({ id, fileId: file.id })}
          />
        )
      }
    />
  );
}
