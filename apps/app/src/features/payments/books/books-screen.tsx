import { books } from '@rollbook/contract/books';
import { CalendarDate } from '@rollbook/contract/schemas';
import { z } from 'zod';
import { useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { useToday } from '@/platform/use-today';
import { labelledOptions, NoAccess, QueryView, Screen, Tabs } from '@/ui';
import { Debts } from './debts';
import { Gateway } from './gateway';
import { Journal } from './journal';
import { BillSettings } from './settings';
import { Takings } from './takings';

const TABS = {
  owed: { label: 'Owed' },
  receipts: { label: 'Receipts' },
  journal: { label: 'Journal' },
  settings: { label: 'Settings' },
};

const View = z.object({
  tab: z.enum(['owed', 'receipts', 'journal', 'settings']).default('owed'),
  on: CalendarDate.optional(),
  from: CalendarDate.optional(),
  to: CalendarDate.optional(),
});

export function BooksScreen() {
  const [{ tab, on, from, to }, change] = useAddressState(View);
  const query = useRead(books.settings, {});
  const today = useToday(query.data);
  const period = { from: from ?? `${(to ?? today).slice(0, 7)}-01`, to: to ?? today };
  const back = useBackTo('admin');
  if (!useCommunity().can(books.settings))
    return (
      <Screen title="Books" back={back}>
        <NoAccess />
      </Screen>
    );
  return (
    <Screen title="Books" width="page" fill={tab === 'owed'} back={back}>
      <Tabs tabs={labelledOptions(TABS)} value={tab} onChange={(next) => change({ tab: next })} />
      {tab === 'owed' && <Debts on={on ?? today} onChange={(day) => change({ on: day })} />}
      {tab === 'receipts' && <Takings period={period} onChange={change} />}
      {tab === 'journal' && (
        <QueryView query={query}>
          {(settings) => <Journal settings={settings} period={period} onChange={change} />}
        </QueryView>
      )}
      {tab === 'settings' && (
        <QueryView query={query}>
          {(settings) => (
            <>
              <Gateway settings={settings} />
              <BillSettings settings={settings} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
