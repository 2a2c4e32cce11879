import { imports } from '@rollbook/contract/imports';
import { members, memberTopics } from '@rollbook/contract/members';
import { roll } from '@rollbook/contract/roll';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useLive, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { Button, IconButton, Row, Screen, SearchField, Text, TickBox, Toolbar, useWidth } from '@/ui';
import type { Selected } from '../bulk/bulk-button';
import { BulkProgress } from '../bulk/bulk-progress';
import { formatPeople } from '../words';
import { ColumnsButton, columnsOf, USUAL_COLUMNS } from './columns';
import { Filters, SortChip } from './filters';
import { RollTable } from './roll-table';
import { ListsButton, useSavedLists } from './saved-lists';
import { useRollView } from './use-roll-view';
import { useSelection } from './use-selection';

/** `bulkActions` gives the `BulkButton`s that show while anyone is ticked. */
export function RollScreen({ bulkActions }: { bulkActions: (selected: Selected) => ReactNode }) {
  const { path } = useCommunity();
  const isNarrow = useWidth() === 'narrow';
  const state = useRollView();
  const { view, filter, change } = state;
  const { sort, direction } = view;
  const matching = useRead(roll.count, filter).data?.count;
  const choices = useRead(roll.choices, {}).data;
  const selected = useSelection(filter, matching);
  useLive(memberTopics.roll, [members.list, roll.count]);

  const columns = view.columns ?? choices?.columns ?? USUAL_COLUMNS;
  const fields = choices?.fields ?? [];
  const add = { label: 'Add a person', icon: UserPlus, href: path('admin', 'members', 'new') };
  const isSelecting = selected.count > 0;

  return (
    <Screen
      title={useSavedLists(view).current?.name ?? 'Members'}
      width="full"
      fill
      back={useBackTo('admin')}
      menu={
        <ExportButton operation={imports.exportRoll} filter={{ ...filter, sort, direction }} name="Members" />
      }
      actions={!isNarrow && <Button kind="primary" {...add} />}
    >
      <BulkProgress />
      <Toolbar
        search={
          <SearchField
            label="Search by name, number or e-mail"
            value={view.q}
            onChange={(q) => change({ q })}
          />
        }
      >
        {isNarrow && isSelecting ? (
          bulkActions(selected)
        ) : (
          <>
            {isNarrow && <SortChip {...state} />}
            <Filters {...state} choices={choices} />
          </>
        )}
      </Toolbar>

      <Row wrap gap={8} style={{ marginVertical: -8, marginLeft: isNarrow ? -16 : 0 }}>
        {isNarrow && <TickBox {...selected.all} />}
        <Text role="status" variant="small" weight="semibold">
          {isSelecting
            ? `${selected.count.toLocaleString()} selected`
            : matching !== undefined && formatPeople(matching)}
        </Text>
        {isSelecting ? (
          <Button kind="quiet" label="Clear" aria-label="Clear the selection" onPress={selected.clear} />
        ) : (
          state.isFiltered && (
            <Button kind="quiet" label="Clear" aria-label="Clear the filters" onPress={state.clearFilter} />
          )
        )}
        <Row gap={isSelecting ? 8 : 0} justify="flex-end" style={{ flexGrow: 1 }}>
          {isSelecting ? (
            !isNarrow && bulkActions(selected)
          ) : (
            <>
              <ListsButton {...state} columns={columns} />
              {isNarrow ? (
                <IconButton color="accent" {...add} />
              ) : (
                <ColumnsButton
                  keys={columns}
                  fields={fields}
                  onChange={(keys) => change({ columns: keys })}
                />
              )}
            </>
          )}
        </Row>
      </Row>

      <RollTable {...state} columns={columnsOf(columns, fields, sort)} selected={selected} />
    </Screen>
  );
}
