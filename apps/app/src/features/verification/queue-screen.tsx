import {
  verification,
  VerificationFilter,
  VERIFICATIONS_TOPIC,
  type VerificationEntry,
} from '@rollbook/contract/verification';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { PersonCell } from '@/features/members/person-cell';
import { useList, useLive, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  Button,
  DataTable,
  dotted,
  EmptyState,
  formatCount,
  formatWhen,
  labelledOptions,
  ListRow,
  Screen,
  SearchField,
  SheetButton,
  Tabs,
  Toolbar,
  type TableColumn,
} from '@/ui';
import { PolicyForm } from './policy-form';
import { STATUSES } from './words';

const COLUMNS: TableColumn<VerificationEntry>[] = [
  { title: 'Member', width: 220, cell: ({ member }) => <PersonCell person={member} /> },
  { title: 'Number', width: 100, isCode: true, cell: ({ member }) => member.number },
  { title: 'Category', width: 140, cell: ({ member }) => member.category },
  { title: 'Chapter', width: 120, yields: 1, cell: ({ member }) => member.chapter },
  { title: 'Since', width: 110, cell: ({ at }) => formatWhen(at) },
];

export function QueueScreen() {
  const { path, can } = useCommunity();
  const [filter, setFilter] = useAddressState(VerificationFilter);
  const list = useList(verification.list, filter);
  const policy = useRead(verification.policy, {}).data;
  useLive(VERIFICATIONS_TOPIC, [verification.list]);
  const hrefOf = ({ id }: VerificationEntry) => path('admin', 'verifications', id);

  return (
    <Screen
      title="Verifications"
      subtitle={
        policy?.everyMonths
          ? `Everyone is asked again after ${formatCount(policy.everyMonths, 'month')}.`
          : undefined
      }
      width="full"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={verification.export} filter={filter} name="Verifications" />}
      actions={
        policy &&
        can(verification.setPolicy) && (
          <SheetButton label="Proof and schedule">
            {(close) => <PolicyForm policy={policy} close={close} />}
          </SheetButton>
        )
      }
    >
      <Tabs
        tabs={labelledOptions(STATUSES)}
        value={filter.status}
        onChange={(status) => setFilter({ status })}
      />
      <Toolbar
        search={<SearchField label="Search members" value={filter.q} onChange={(q) => setFilter({ q })} />}
      />
      <DataTable
        label="Verifications"
        list={list}
        columns={COLUMNS}
        hrefOf={hrefOf}
        empty={
          filter.q ? (
            <EmptyState
              icon={BadgeCheck}
              title="Nobody here matches"
              text="Try fewer words, or another tab."
            />
          ) : (
            <EmptyState
              icon={BadgeCheck}
              title={filter.status === 'submitted' ? 'Nothing to review' : 'Nobody here'}
              text="Ask one member from their record, or tick several in the member list."
            >
              <Button label="Open the member list" href={path('admin', 'members')} />
            </EmptyState>
          )
        }
        renderItem={(entry) => (
          <ListRow
            href={hrefOf(entry)}
            person={entry.member}
            subtitle={dotted(entry.member.number, entry.member.chapter, formatWhen(entry.at))}
          />
        )}
      />
    </Screen>
  );
}
