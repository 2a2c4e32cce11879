import { books } from '@rollbook/contract/books';
import { CalendarDate } from '@rollbook/contract/schemas';
import { z } from 'zod';
import { useRead } from '@/platform/api';
import { useBackTo } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { labelledOptions, QueryView, Screen, Tabs } from '@/ui';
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
  return (
    <Screen title="Books" width="page" fill={tab === 'owed'} back={useBackTo('admin')}>
      <QueryView query={useRead(books.settings, {})}>
        {(settings) => {
          const period = {
            from: from ?? `${(to ?? settings.today).slice(0, 7)}-01`,
            to: to ?? settings.today,
          };
          return (
            <>
              <Tabs tabs={labelledOptions(TABS)} value={tab} onChange={(next) => change({ tab: next })} />
              {tab === 'owed' && <Debts on={on ?? settings.today} onChange={(day) => change({ on: day })} />}
              {tab === 'receipts' && <Takings period={period} onChange={change} />}
              {tab === 'journal' && <Journal settings={settings} period={period} onChange={change} />}
              {tab === 'settings' && (
                <>
                  <Gateway settings={settings} />
                  <BillSettings settings={settings} />
                </>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
