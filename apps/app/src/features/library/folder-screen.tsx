import { library, LibrarySearch, libraryTopics } from '@rollbook/contract/library';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { QueryView, Screen, SearchField, SheetButton } from '@/ui';
import { DocumentList } from './document-list';
import { FolderMenu } from './folder-menu';
import { Upload } from './upload';

export function FolderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { can, path } = useCommunity();
  const [{ q }, change] = useAddressState(LibrarySearch);
  const query = useRead(library.folder, { id });
  const folder = query.data;
  useLive(
    [libraryTopics.folders, ...(folder ? [libraryTopics.folder(id)] : [])],
    [library.folder, library.list],
  );

  return (
    <Screen
      title={folder?.name ?? 'Folder'}
      fill
      back={path('library')}
      menu={folder && <FolderMenu folder={folder} />}
      actions={
        folder &&
        can(library.publish) && (
          <SheetButton kind="primary" label="Add a document" icon={Plus}>
            {(close) => (
              <Upload
                operation={library.publish}
                args={{ folderId: id }}
                text={`It is published in ${folder.name} at once, titled after the file.`}
                done="The document is published."
                close={close}
              />
            )}
          </SheetButton>
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <SearchField label="Search this folder" value={q} onChange={(typed) => change({ q: typed })} />
            <DocumentList folderId={id} q={q} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
