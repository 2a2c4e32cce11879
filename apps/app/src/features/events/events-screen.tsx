import { events, EventTab } from '@rollbook/contract/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { z } from 'zod';
import { useList } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { Button, EmptyState, labelledOptions, PagedList, Screen, Tabs } from '@/ui';
import { EventRow } from './home-panel';

const TABS = {
  upcoming: {
    label: 'Upcoming',
    title: 'Nothing is planned yet',
    text: 'Events appear here as they are published.',
  },
  mine: { label: 'Mine', title: 'You have no tickets', text: 'Events that you register for appear here.' },
  past: { label: 'Past', title: 'No past events', text: 'Events appear here once they are over.' },
};
const Address = z.object({ tab: EventTab.default('upcoming') });

export function EventsScreen() {
  const { can, path } = useCommunity();
  const [{ tab }, change] = useAddressState(Address);
  return (
    <Screen
      title="Events"
      fill
      back={useBackTo('home')}
      actions={
        can({ id: 'organizing.list' }) && <Button label="Manage events" href={path('admin', 'events')} />
      }
    >
      <Tabs tabs={labelledOptions(TABS)} value={tab} onChange={(chosen) => change({ tab: chosen })} />
      <PagedList
        list={useList(events.list, { tab })}
        renderItem={(event) => <EventRow event={event} isPast={tab === 'past'} />}
        empty={<EmptyState icon={CalendarDays} {...TABS[tab]} />}
      />
    </Screen>
  );
}
