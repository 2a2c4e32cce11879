import { library, libraryTopics, type LibraryDocument } from '@rollbook/contract/library';
import { useLocalSearchParams } from 'expo-router';
import { DocumentViewer } from '@/features/files/document-viewer';
import { useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { dotted, formatDayOf, goBack, QueryView, Screen, Skeleton, Text } from '@/ui';
import { DocumentMenu } from './document-menu';
import { useRenewedFile } from './use-renewed-file';

export function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(library.get, { id });
  const { data } = query;
  const inFolder = data ? [data.folder.id] : [];
  const back = useCommunity().path('library', ...inFolder);
  useLive([libraryTopics.folders, ...inFolder.map(libraryTopics.folder)], [library.get]);

  return (
    <Screen
      title={data?.title ?? 'Document'}
      subtitle={data && dotted(data.folder.name, `Uploaded ${formatDayOf(data.uploadedAt)}`)}
      back={back}
      menu={data && <DocumentMenu document={data} onRemoved={() => goBack(back)} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[56, 320]} />}>
        {(document) => <Contents document={document} />}
      </QueryView>
    </Screen>
  );
}

function Contents({ document }: { document: LibraryDocument }) {
  return (
    <>
      {document.description ? <Text>{document.description}</Text> : null}
      <DocumentViewer file={useRenewedFile(document)} />
    </>
  );
}
