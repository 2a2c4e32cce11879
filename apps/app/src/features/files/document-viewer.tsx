import { showsInPlace, type Document } from '@rollbook/contract/files';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { Button, Column, dotted, formatSize, IconButton, ListRow, Picture, RowsCard } from '@/ui';
import { download, open } from './document-actions';
import { PdfPages } from './pdf-pages';

/** A file with ways to open and download it. Images and PDF also show in place. */
export function DocumentViewer({ file, title }: { file: Document; title?: string }) {
  return (
    <RowsCard>
      <ListRow
        icon={FileText}
        title={title ?? file.name}
        subtitle={dotted(title && file.name, formatSize(file.sizeBytes))}
        actions={
          showsInPlace(file.mime) && (
            <>
              <IconButton label={`Open ${file.name}`} icon={ExternalLink} onPress={() => open(file)} />
              <IconButton label={`Download ${file.name}`} icon={Download} onPress={() => download(file)} />
            </>
          )
        }
      />
      {!showsInPlace(file.mime) && (
        <Column padding={12}>
          <Button
            label="Download"
            aria-label={`Download ${file.name}`}
            icon={Download}
            onPress={() => download(file)}
          />
        </Column>
      )}
      {file.mime === 'application/pdf' && <PdfPages key={file.id} file={file} />}
      {file.mime.startsWith('image/') && (
        <Column background="sunken" padding={12}>
          <Picture
            picture={{ ...file, thumbUrl: file.url }}
            alt={title ?? file.name}
            contentFit="contain"
            style={{ width: '100%', aspectRatio: 1 }}
          />
        </Column>
      )}
    </RowsCard>
  );
}
