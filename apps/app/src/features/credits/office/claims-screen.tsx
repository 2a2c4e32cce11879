import { CLAIMS_TOPIC, ClaimStatus, credits, type Claim } from '@rollbook/contract/credits';
import Award from 'lucide-react-native/icons/award';
import { z } from 'zod';
import { PersonCell } from '@/features/members/person-cell';
import { useList, useLive } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  Button,
  DataTable,
  dotted,
  EmptyState,
  formatCount,
  formatDay,
  labelledOptions,
  ListRow,
  Screen,
  Tabs,
  type TableColumn,
} from '@/ui';
import { CLAIM_STATUSES } from '../words';

const View = z.object({ status: ClaimStatus.default('submitted') });

const COLUMNS: TableColumn<Claim>[] = [
  { title: 'Member', width: 190, cell: ({ member }) => <PersonCell person={member} /> },
  { title: 'Learning', width: 240, cell: ({ title }) => title },
  { title: 'Day', width: 116, cell: ({ earnedOn }) => formatDay(earnedOn) },
  { title: 'Kind', width: 110, yields: 1, cell: ({ kind }) => kind },
  { title: 'Hours', width: 76, isFigure: true, cell: ({ hours }) => hours.toLocaleString() },
];

export function ClaimsScreen() {
  const { path, can } = useCommunity();
  const [filter, change] = useAddressState(View);
  useLive(CLAIMS_TOPIC, [credits.claims]);
  const hrefOf = ({ id }: Claim) => path('admin', 'credits', id);
  return (
    <Screen
      title="Credit claims"
      width="full"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={credits.exportClaims} filter={filter} name="Claims" />}
      actions={
        <>
          {can({ id: 'members.list' }) && (
            <Button label="Who is short" href={`${path('admin', 'members')}?credits=short`} />
          )}
          {can(credits.createKind) && (
            <Button label="Requirements" href={path('admin', 'credits', 'requirements')} />
          )}
        </>
      }
    >
      <Tabs
        tabs={labelledOptions(CLAIM_STATUSES)}
        value={filter.status}
        onChange={(status) => change({ status })}
      />
      <DataTable
        label="Claims"
        list={useList(credits.claims, filter)}
        columns={COLUMNS}
        hrefOf={hrefOf}
        empty={
          <EmptyState
            icon={Award}
            title="No claims here"
            text="Once Requirements has a kind of credit, members can claim learning done elsewhere."
          />
        }
        renderItem={(claim) => (
          <ListRow
            href={hrefOf(claim)}
            person={claim.member}
            subtitle={dotted(claim.title, formatCount(claim.hours, 'hour'))}
          />
        )}
      />
    </Screen>
  );
}
