import { library, type LibraryDocument } from '@rollbook/contract/library';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import { useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { dotted, EmptyState, formatDayOf, formatSize, ListRow, PagedList } from '@/ui';
import { DocumentMenu } from './document-menu';

export function DocumentList({ folderId, q }: { folderId?: string; q: string | undefined }) {
  const { can, path } = useCommunity();
  const row = (document: LibraryDocument) => (
    <ListRow
      key={document.id}
      icon={FileText}
      title={document.title}
      subtitle={dotted(
        !folderId && document.folder.name,
        formatDayOf(document.uploadedAt),
        formatSize(document.file.sizeBytes),
      )}
      href={path('library', 'documents', document.id)}
      actions={<DocumentMenu document={document} />}
    />
  );
  const empty = q ? (
    <EmptyState
      icon={Search}
      title="No documents match"
      text="Try other words from a title or a description."
    />
  ) : (
    <EmptyState
      icon={FileText}
      title="No documents yet"
      text={
        can(library.publish)
          ? 'Add one, and members can read it at once.'
          : 'They appear here as the office adds them.'
      }
    />
  );
  return <PagedList list={useList(library.list, { folderId, q })} renderItem={row} empty={empty} />;
}
