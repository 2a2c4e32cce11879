import { MAX_CONDITIONS, readConditions } from '@rollbook/contract/member-fields';
import type { RollChoices } from '@rollbook/contract/roll';
import Plus from 'lucide-react-native/icons/plus';
import { useCommunity } from '@/platform/community';
import { FilterChip, formatDay, labelledOptions, namedOptions, RemovableChip, SheetButton } from '@/ui';
import { chapterOptions } from '../chapter-select';
import { CREDIT_STANDINGS, STATUSES } from '../words';
import { ConditionForm, describeCondition } from './condition-form';
import type { ViewState } from './use-roll-view';

const ACCOUNTS = {
  not_invited: { label: 'Not invited' },
  invited: { label: 'Invited' },
  signed_in: { label: 'Signed in' },
};
const ADDRESSES = { known: 'Has an e-mail address', missing: 'No e-mail address' };
const DEBTS = { unpaid: { label: 'Unpaid' }, overdue: { label: 'Overdue' } };
const EXPIRIES = [30, 90, -30, -90];

export function Filters({ view, change, choices }: ViewState & { choices: RollChoices | undefined }) {
  const conditions = readConditions(view.fields);
  const fields = choices?.fields ?? [];
  const without = (unwanted: string) =>
    conditions.map(({ written }) => written).filter((written) => written !== unwanted);
  return (
    <>
      <FilterChip
        label="Status"
        options={labelledOptions(STATUSES)}
        value={view.status}
        onChange={(status) => change({ status })}
      />
      <FilterChip
        label="Category"
        options={namedOptions(choices?.categories)}
        value={view.categoryId}
        onChange={(categoryId) => change({ categoryId })}
      />
      {choices?.chapters.length ? (
        <FilterChip
          label="Chapter"
          options={chapterOptions(choices)}
          value={view.chapterId}
          onChange={(chapterId) => change({ chapterId })}
        />
      ) : null}
      <FilterChip
        label="Account"
        options={labelledOptions(ACCOUNTS)}
        value={view.account}
        onChange={(account) => change({ account })}
      />
      <FilterChip
        label="Bills"
        options={labelledOptions(DEBTS)}
        value={view.owes}
        onChange={(owes) => change({ owes })}
      />
      {useCommunity().can({ id: 'credits.progress' }) && (
        <FilterChip
          label="Credits"
          options={labelledOptions(CREDIT_STANDINGS)}
          value={view.credits}
          onChange={(credits) => change({ credits })}
        />
      )}
      {view.eventId ? (
        <RemovableChip label="Attends the event" onRemove={() => change({ eventId: undefined })} />
      ) : null}
      {view.address ? (
        <RemovableChip label={ADDRESSES[view.address]} onRemove={() => change({ address: undefined })} />
      ) : null}
      {view.risk ? <RemovableChip label="May leave" onRemove={() => change({ risk: undefined })} /> : null}
      <FilterChip
        label="Expiry"
        options={[...new Set(EXPIRIES.concat(view.expiresWithin ?? []))].map((days) => ({
          value: String(days),
          label: `${days < 0 ? 'Last' : 'Next'} ${Math.abs(days)} days`,
        }))}
        value={view.expiresWithin?.toString()}
        onChange={(days) => change({ expiresWithin: days ? Number(days) : undefined })}
      />
      {view.expiresFrom ? (
        <RemovableChip
          label={`Expires on or after ${formatDay(view.expiresFrom)}`}
          onRemove={() => change({ expiresFrom: undefined })}
        />
      ) : null}
      {view.expiresTo ? (
        <RemovableChip
          label={`Expires on or before ${formatDay(view.expiresTo)}`}
          onRemove={() => change({ expiresTo: undefined })}
        />
      ) : null}
      {choices &&
        conditions.map((condition) => (
          <RemovableChip
            key={condition.written}
            label={describeCondition(condition, fields)}
            onRemove={() =>
              change({ fields: conditions.length > 1 ? without(condition.written) : undefined })
            }
          />
        ))}
      <SheetButton kind="quiet" icon={Plus} label="More" aria-label="More filters" title="Add a filter">
        {(close) => (
          <ConditionForm
            fields={conditions.length < MAX_CONDITIONS ? fields : []}
            onAdd={({ condition, ...days }) => {
              change(condition ? { fields: [...without(condition), condition] } : days);
              close();
            }}
          />
        )}
      </SheetButton>
    </>
  );
}

const ORDERS = {
  nameDown: { label: 'Name, Z to A', sort: 'name', direction: 'desc' },
  joinedDown: { label: 'Joined last', sort: 'joined', direction: 'desc' },
  joinedUp: { label: 'Joined first', sort: 'joined', direction: 'asc' },
  expiryUp: { label: 'Expires first', sort: 'expiry', direction: 'asc' },
  expiryDown: { label: 'Expires last', sort: 'expiry', direction: 'desc' },
} as const;

/** A phone has no column headers to press. */
export function SortChip({ view, change }: ViewState) {
  const options = labelledOptions(ORDERS);
  const current = options.find(
    ({ value }) => ORDERS[value].sort === view.sort && ORDERS[value].direction === (view.direction ?? 'asc'),
  );
  return (
    <FilterChip
      label="Sort"
      anyLabel={view.q ? 'Best match' : 'Name, A to Z'}
      options={options}
      value={current?.value}
      onChange={(order) =>
        change({ sort: order && ORDERS[order].sort, direction: order && ORDERS[order].direction })
      }
    />
  );
}
