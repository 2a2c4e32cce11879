import { members, type ListedMember } from '@rollbook/contract/members';
import Users from 'lucide-react-native/icons/users';
import { useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { DataTable, dotted, EmptyState, formatDay, ListRow, StatusPill } from '@/ui';
import { expiryOf, statusOf } from '../words';
import type { columnsOf } from './columns';
import type { ViewState } from './use-roll-view';
import type { useSelection } from './use-selection';

interface RollTableProps extends ViewState {
  columns: ReturnType<typeof columnsOf>;
  selected: ReturnType<typeof useSelection>;
}

/** It fetches for itself, so that a page which arrives during a scroll does not draw the filters again. */
export function RollTable({ view, filter, change, columns, selected }: RollTableProps) {
  const { path } = useCommunity();
  const { sort, direction } = view;
  const list = useList(members.list, { ...filter, sort, direction });
  const hrefOf = ({ id }: ListedMember) => path('admin', 'members', id);
  return (
    <DataTable
      label="Members"
      list={list}
      columns={columns}
      hrefOf={hrefOf}
      selecting={selected}
      sorting={{
        by: sort ?? (view.q ? undefined : 'name'),
        descending: direction === 'desc',
        onChange: (by, descending) => change({ sort: by, direction: descending ? 'desc' : 'asc' }),
      }}
      empty={<EmptyState icon={Users} title="Nobody matches" text="Try fewer words, or remove a filter." />}
      renderItem={(member) => (
        <ListRow
          href={hrefOf(member)}
          title={member.name}
          subtitle={dotted(
            member.number,
            sort === 'joined'
              ? member.joinedOn && formatDay(member.joinedOn)
              : sort === 'expiry'
                ? expiryOf(member)
                : member.category,
          )}
          trailing={<StatusPill {...statusOf(member)} />}
        />
      )}
    />
  );
}
