import { MemberFilter } from '@rollbook/contract/members';
import { payments } from '@rollbook/contract/payments';
import { roll } from '@rollbook/contract/roll';
import type { Named } from '@rollbook/contract/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatPeople, STATUSES } from '@/features/members/words';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Button,
  FilterChip,
  FormButtons,
  goBack,
  labelledOptions,
  ListRow,
  namedOptions,
  QueryView,
  Row,
  RowsCard,
  Screen,
  SearchField,
  Tabs,
  Text,
} from '@/ui';
import { BillManyForm, BillOneForm, type Choices } from './bill-form';

type Payers = Named | { filter: MemberFilter; count: number };

export function NewBillScreen() {
  const { path } = useCommunity();
  const [tab, setTab] = useState<'one' | 'many'>('one');
  const [payers, setPayers] = useState<Payers>();
  const back = path('admin', 'payments');
  return (
    <Screen title="Raise a bill" subtitle="For anything but dues. It is sent at once." back={back}>
      <QueryView query={useRead(payments.choices, {})}>
        {(choices) =>
          payers ? (
            <>
              <RowsCard>
                <ListRow
                  title={'id' in payers ? payers.name : formatPeople(payers.count)}
                  actions={<Button kind="quiet" label="Change" onPress={() => setPayers(undefined)} />}
                />
              </RowsCard>
              {'id' in payers ? (
                <BillOneForm
                  choices={choices}
                  membershipId={payers.id}
                  onDone={({ id }) => router.replace(`${back}/${id}`)}
                />
              ) : (
                <BillManyForm
                  choices={choices}
                  selection={{ filter: payers.filter }}
                  count={payers.count}
                  onDone={() => goBack(back)}
                />
              )}
            </>
          ) : (
            <>
              <Tabs
                tabs={[
                  { value: 'one', label: 'One person' },
                  { value: 'many', label: 'A list' },
                ]}
                value={tab}
                onChange={setTab}
              />
              {tab === 'one' ? (
                <PersonChooser onChoose={setPayers} />
              ) : (
                <ListChooser choices={choices} onChoose={setPayers} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function PersonChooser({ onChoose }: { onChoose: (payers: Payers) => void }) {
  const [q, setQ] = useState('');
  const found = useRead(payments.payers, { q }, { enabled: q !== '' });
  return (
    <>
      <SearchField label="Search by name or number" autoFocus value={q} onChange={setQ} />
      {q === '' ? (
        <Text color="muted">First find who is to pay.</Text>
      ) : (
        <QueryView query={found} empty={<Text color="muted">Nobody matches.</Text>}>
          {({ items: people }) => (
            <RowsCard>
              {people.map((person) => (
                <ListRow
                  key={person.id}
                  title={person.name}
                  subtitle={person.number}
                  onPress={() => onChoose(person)}
                />
              ))}
            </RowsCard>
          )}
        </QueryView>
      )}
    </>
  );
}

function ListChooser({ choices, onChoose }: { choices: Choices; onChoose: (payers: Payers) => void }) {
  const lists = useRead(roll.lists, {}, { enabled: useCommunity().can(roll.lists) }).data?.items ?? [];
  const [listId, setListId] = useState<string>();
  const [own, setOwn] = useState<MemberFilter>({ status: 'active' });
  const saved = lists.find(({ id }) => id === listId);
  const filter = saved ? MemberFilter.parse(saved.view) : own;
  const count = useRead(payments.countPayers, { selection: { filter } }, { save: false }).data?.count;
  const chip = <Key extends 'status' | 'categoryId' | 'chapterId'>(key: Key) => ({
    value: own[key],
    onChange: (value: MemberFilter[Key]) => setOwn({ ...own, [key]: value }),
  });
  return (
    <>
      <Row wrap gap={8}>
        {lists.length > 0 && (
          <FilterChip
            label="Saved list"
            anyLabel="None"
            options={namedOptions(lists)}
            value={listId}
            onChange={setListId}
          />
        )}
        {!saved && (
          <>
            <FilterChip label="Status" options={labelledOptions(STATUSES)} {...chip('status')} />
            <FilterChip label="Category" options={namedOptions(choices.categories)} {...chip('categoryId')} />
            <FilterChip label="Chapter" options={namedOptions(choices.chapters)} {...chip('chapterId')} />
          </>
        )}
      </Row>
      <FormButtons
        primary={{
          label: count === undefined ? 'Counting…' : `Bill ${formatPeople(count)}`,
          busy: count === undefined,
          disabledBecause: count === 0 && 'Nobody matches.',
          onPress: () => onChoose({ filter, count: count ?? 0 }),
        }}
      />
    </>
  );
}
