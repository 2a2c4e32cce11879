import { IMPORT_LIMITS, imports } from '@rollbook/contract/imports';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useList, useWrite } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { pickFile } from '@/platform/device/pick-file';
import {
  Button,
  Card,
  dotted,
  EmptyState,
  formatInstant,
  ListRow,
  QueryView,
  RowsCard,
  Screen,
  Section,
  ShowMore,
  StatusPill,
} from '@/ui';
import { describeCounts, STATES } from './words';

/** Systems disagree on the type of a CSV file, and the server judges by content anyway. */
const ANY_FILE = { mimes: ['*/*'], words: 'CSV or Excel' };

export function ImportsScreen() {
  const { path } = useCommunity();
  const list = useList(imports.list, {}, { save: false });
  const { run: upload, ...uploading } = useWrite(imports.upload, {
    onDone: ({ id }) => router.push(path('admin', 'imports', id)),
  });
  const choose = () =>
    pickFile(ANY_FILE, (file) => upload({ file: { ...file, maxBytes: IMPORT_LIMITS.bytes } }));
  return (
    <Screen title="Import" back={useBackTo('admin')} onRefresh={list.refetch}>
      <QueryView query={list}>
        {(earlier) => (
          <>
            <Card>
              <EmptyState
                icon={FileSpreadsheet}
                title="Bring in your member list"
                text="Any spreadsheet as CSV or .xlsx, or an export from Wild Apricot, CiviCRM, Paid Memberships Pro, Mailchimp or Ghost. You see what would happen first, and nobody is written to."
              >
                <Button kind="primary" label="Choose a file" {...uploading} onPress={choose} />
              </EmptyState>
            </Card>
            {earlier.length > 0 && (
              <Section title="Recent imports">
                <RowsCard>
                  {earlier.map(({ id, fileName, at, state, summary }) => (
                    <ListRow
                      key={id}
                      href={path('admin', 'imports', id)}
                      title={fileName}
                      subtitle={dotted(
                        formatInstant(at),
                        state === 'applied' && summary && describeCounts(summary),
                      )}
                      trailing={<StatusPill {...STATES[state]} />}
                    />
                  ))}
                </RowsCard>
                <ShowMore list={list} />
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
