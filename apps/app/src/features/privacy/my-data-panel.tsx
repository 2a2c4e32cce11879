import { privacy } from '@rollbook/contract/privacy';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { download } from '@/features/files/document-actions';
import { useWrite } from '@/platform/api';
import { ListRow, RowsCard, Section } from '@/ui';

export function MyDataPanel() {
  const { run, disabledBecause } = useWrite(privacy.prepareArchive, { refreshes: [], onDone: download });
  return (
    <Section title="My data">
      <RowsCard>
        <ListRow
          icon={Download}
          title="Download my data"
          subtitle={disabledBecause ?? 'What your communities hold about you, with your files'}
          onPress={disabledBecause ? undefined : () => run({})}
        />
        <ListRow icon={Trash} title="Delete my account" href="/account/delete" />
      </RowsCard>
    </Section>
  );
}
