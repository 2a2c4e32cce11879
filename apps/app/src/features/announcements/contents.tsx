import type { Document } from '@rollbook/contract/files';
import type { RichText as Content } from '@rollbook/contract/rich-text';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { open } from '@/features/files/document-actions';
import { Column, formatSize, ListRow, RichText, RowsCard, Text } from '@/ui';

/** The addresses of files expire, and a screen may stay open all day. */
export const RENEW_FILES = { refetchInterval: 10 * 60_000 };

export function Attachment({ file, actions }: { file: Document; actions?: ReactNode }) {
  return (
    <ListRow
      icon={FileText}
      title={file.name}
      subtitle={formatSize(file.sizeBytes)}
      onPress={() => open(file)}
      actions={actions}
    />
  );
}

export function Contents({
  heading,
  content,
  attachments,
}: {
  heading?: string;
  content: Content;
  attachments: Document[];
}) {
  return (
    <RowsCard>
      <Column padding={16} gap={12}>
        {heading ? <Text variant="title">{heading}</Text> : null}
        <RichText value={content} />
      </Column>
      {attachments.map((file) => (
        <Attachment key={file.id} file={file} />
      ))}
    </RowsCard>
  );
}
