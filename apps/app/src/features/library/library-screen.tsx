import { library, LibrarySearch, libraryTopics, type Folder } from '@rollbook/contract/library';
import FolderIcon from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useList, useLive } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { EmptyState, formatCount, ListRow, PagedList, Screen, SearchField, SheetButton } from '@/ui';
import { DocumentList } from './document-list';
import { FolderAudience, FolderForm } from './folder-menu';

export function LibraryScreen() {
  const { can, path } = useCommunity();
  const [{ q }, change] = useAddressState(LibrarySearch);
  const folders = useList(library.folders, {});
  useLive(
    [libraryTopics.folders, ...(folders.data ?? []).map(({ id }) => libraryTopics.folder(id))],
    [library.folders, library.list],
  );
  const canCreate = can(library.createFolder);

  const row = (folder: Folder) => (
    <ListRow
      key={folder.id}
      icon={FolderIcon}
      title={folder.name}
      subtitle={formatCount(folder.documentCount, 'document')}
      href={path('library', folder.id)}
    >
      {canCreate && <FolderAudience folder={folder} />}
    </ListRow>
  );
  const empty = (
    <EmptyState
      icon={FolderIcon}
      title="No folders yet"
      text={
        canCreate
          ? 'Create one for your bylaws, guidelines or minutes.'
          : 'What the office publishes for you will appear here.'
      }
    />
  );
  return (
    <Screen
      title="Library"
      fill
      back={useBackTo('home')}
      actions={
        canCreate && (
          <SheetButton kind="primary" label="New folder" icon={Plus}>
            {(close) => <FolderForm close={close} />}
          </SheetButton>
        )
      }
    >
      <SearchField label="Search the library" value={q} onChange={(typed) => change({ q: typed })} />
      {q?.trim() ? <DocumentList q={q} /> : <PagedList list={folders} renderItem={row} empty={empty} />}
    </Screen>
  );
}
