import { imports, type Import, type RowList, type Summary } from '@rollbook/contract/imports';
import type { Change } from '@rollbook/contract/members';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useDownload, useList } from '@/platform/api';
import { Button, dotted, ListRow, QueryView, Row, RowsCard, ShowMore, Tabs, Text } from '@/ui';

const describeChange = ({ field, from, to }: Change) =>
  `${field}: ${from ? `${from} → ` : ''}${to ?? ''}`.replaceAll('\n', ', ');

export function Rows({
  run: { id, kept, state },
  summary: { counts, remarks },
}: {
  run: Import;
  summary: Summary;
}) {
  const counted = (value: RowList, label: string, count: number) =>
    count > 0 ? { value, label: `${label} (${count.toLocaleString()})` } : [];
  const tabs = [
    counted('refused', 'Refused', counts.refused),
    counted('created', 'New', counts.created),
    counted('updated', 'Changed', counts.updated),
    remarks.length > 0 ? { value: 'remarked' as const, label: 'To check' } : [],
    counted('unchanged', 'Unchanged', counts.unchanged),
  ];
  const shown = (state === 'undone' ? [counted('kept', 'Kept', kept)] : tabs).flat();
  const [list, setList] = useState(shown[0]?.value);
  return (
    list && (
      <>
        <Tabs tabs={shown} value={list} onChange={setList} />
        <People id={id} list={list} />
      </>
    )
  );
}

function People({ id, list }: { id: string; list: RowList }) {
  const people = useList(imports.rows, { id, list }, { save: false });
  const download = useDownload(imports.refused, { id }, 'Refused rows.csv');
  return (
    <>
      {list === 'refused' && (
        <Row>
          <Button icon={Download} label="Download them to mend" {...download} />
        </Row>
      )}
      <QueryView query={people}>
        {(rows) => (
          <RowsCard>
            {rows.map(({ row, name, changes, notes }) => (
              <ListRow
                key={row}
                title={name}
                trailing={<Text variant="caption" color="muted">{`Row ${row}`}</Text>}
              >
                {changes.length > 0 && (
                  <Text variant="small" color="muted">
                    {dotted(...changes.map(describeChange))}
                  </Text>
                )}
                {notes.map((note) => (
                  <Text
                    key={note}
                    variant="small"
                    weight="medium"
                    color={list === 'refused' ? 'bad' : 'warn'}
                  >
                    {note}
                  </Text>
                ))}
              </ListRow>
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={people} />
    </>
  );
}
