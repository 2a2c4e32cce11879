import { MemberFilter, members, memberTopics, type RollEntry } from '@rollbook/contract/members';
import Users from 'lucide-react-native/icons/users';
import { useList, useLive, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import {
  Avatar,
  DataTable,
  dotted,
  EmptyState,
  FilterChip,
  labelledOptions,
  ListRow,
  namedOptions,
  Screen,
  SearchField,
  StatusPill,
  Text,
  Toolbar,
  type TableColumn,
} from '@/ui';
import { PersonCell } from './person-cell';
import { expiryOf, STATUSES, statusOf } from './words';

const COLUMNS: TableColumn<RollEntry>[] = [
  { title: 'Name', width: 220, cell: (member) => <PersonCell person={member} /> },
  {
    title: 'Number',
    width: 90,
    cell: ({ number }) => (
      <Text variant="small" weight="mono">
        {number}
      </Text>
    ),
  },
  { title: 'Status', width: 120, cell: (member) => <StatusPill {...statusOf(member)} /> },
  { title: 'Category', width: 150, cell: ({ category }) => category },
  { title: 'Expires', width: 120, cell: expiryOf },
  { title: 'E-mail', width: 200, cell: ({ email }) => email },
];

export function MembersScreen() {
  const { path } = useCommunity();
  const [filter, setFilter] = useAddressState(MemberFilter);
  const list = useList(members.list, filter);
  const categories = useRead(members.categories, {}).data?.items;
  const hrefOf = ({ id }: RollEntry) => path('admin', 'members', id);
  useLive(memberTopics.roll, [members.list]);

  return (
    <Screen title="Members" width="full" fill back={useBackTo('admin')}>
      <Toolbar
        search={
          <SearchField
            label="Search by name, number or e-mail"
            value={filter.q}
            onChange={(q) => setFilter({ q })}
          />
        }
      >
        <FilterChip
          label="Status"
          options={labelledOptions(STATUSES)}
          value={filter.status}
          onChange={(status) => setFilter({ status })}
        />
        <FilterChip
          label="Category"
          options={namedOptions(categories)}
          value={filter.categoryId}
          onChange={(categoryId) => setFilter({ categoryId })}
        />
      </Toolbar>
      <DataTable
        label="Members"
        list={list}
        columns={COLUMNS}
        hrefOf={hrefOf}
        empty={<EmptyState icon={Users} title="Nobody matches" text="Try fewer words, or remove a filter." />}
        renderItem={(member) => (
          <ListRow
            href={hrefOf(member)}
            leading={<Avatar name={member.name} picture={member.photo} />}
            title={member.name}
            subtitle={dotted(member.number, member.category)}
            trailing={<StatusPill {...statusOf(member)} />}
          />
        )}
      />
    </Screen>
  );
}
