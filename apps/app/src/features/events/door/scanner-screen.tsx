import { cards } from '@rollbook/contract/cards';
import { door } from '@rollbook/contract/door';
import { Id } from '@rollbook/contract/schemas';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { z } from 'zod';
import { CardScanner } from '@/features/cards/card-scanner';
import { refresh, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { EmptyState, formatInstant, QueryView, Screen, Select } from '@/ui';
import { EventDoor } from './event-door';

const Address = z.object({ event: Id.optional() });
const NO_EVENT = { value: '', label: 'No event: check cards only' };

export function ScannerScreen() {
  const { can } = useCommunity();
  const [{ event: id = '' }, change] = useAddressState(Address);
  const doors = useRead(door.events, {}, { enabled: can(door.events) });
  const options = (doors.data?.items ?? []).map((event) => ({
    value: event.id,
    label: event.title,
    hint: formatInstant(event.startsAt),
  }));
  return (
    <Screen title="Scanner" width="page" back={useBackTo('admin')} onRefresh={refresh}>
      {options.length > 0 && (
        <Select
          label="Event"
          hideLabel
          options={can(cards.scan) ? [NO_EVENT, ...options] : options}
          value={id}
          onChange={(event) => change({ event })}
        />
      )}
      {can(door.events) && (id || !can(cards.scan)) ? (
        <QueryView query={doors}>
          {({ items }) => {
            const event = items.find((one) => one.id === id);
            return event ? (
              <EventDoor key={id} event={event} />
            ) : (
              <EmptyState
                icon={CalendarDays}
                title={items.length > 0 ? 'Choose the event' : 'No door is open'}
                text="An event’s door is here from a day before it starts until a day after it ends."
              />
            );
          }}
        </QueryView>
      ) : (
        <CardScanner />
      )}
    </Screen>
  );
}
