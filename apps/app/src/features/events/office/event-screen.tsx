import { doorTopic } from '@rollbook/contract/door';
import { organizing } from '@rollbook/contract/organizing';
import { useLocalSearchParams } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useList, useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Button,
  dotted,
  Figure,
  ListRow,
  QueryView,
  Row,
  RowsCard,
  Screen,
  SheetButton,
  ShowMore,
  StatusPill,
  Text,
} from '@/ui';
import { placeOf } from '../home-panel';
import { describeHours, describeSeats, describeVenueHours, EVENT_STATUSES } from '../words';
import { Attendees } from './attendees';
import { EventMenu } from './event-menu';

export function OfficeEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path } = useCommunity();
  const query = useRead(organizing.get, { id });
  const { run: publish, ...publishing } = useWrite(organizing.publish, { done: 'The event is published.' });
  useLive(doorTopic(id), [organizing.get, organizing.attendees, organizing.refunds]);
  const { data } = query;
  return (
    <Screen
      title={data?.title ?? 'Event'}
      subtitle={data && dotted(describeVenueHours(data) ?? describeHours(data), placeOf(data))}
      width="full"
      fill
      back={path('admin', 'events')}
      menu={data && <EventMenu event={data} />}
      actions={
        data?.can.scan && (
          <Button
            kind="primary"
            icon={ScanLine}
            label="Open the door"
            href={`${path('admin', 'scanner')}?event=${id}`}
          />
        )
      }
    >
      <QueryView query={query}>
        {(event) =>
          event.status === 'draft' ? (
            <Banner title="This is a draft" text="Members cannot see it until you publish it.">
              <Button kind="primary" label="Publish" {...publishing} onPress={() => publish({ id })} />
              <Button label="Edit" href={path('admin', 'events', id, 'edit')} />
              <Button label="Preview" href={path('events', id)} />
            </Banner>
          ) : (
            <>
              <Row wrap gap={24}>
                <Figure label="Seats taken" value={describeSeats(event)} />
                <Figure label="Waiting" value={String(event.waitingCount)} />
                <Figure label="Checked in" value={String(event.checkedInCount)} />
                {event.status === 'cancelled' && <StatusPill {...EVENT_STATUSES.cancelled} />}
              </Row>
              <Refunds id={id} />
              <Attendees event={event} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function Refunds({ id }: { id: string }) {
  const { path, money, can } = useCommunity();
  const list = useList(organizing.refunds, { id });
  if (!list.data?.length) return null;
  return (
    <Banner tone="warn" text="Refunds are owed for this event.">
      <SheetButton label="See the refunds" title="Refunds owed">
        {(close) => (
          <>
            <Text color="muted">The finance duty refunds each from its bill.</Text>
            <RowsCard>
              {list.data?.map((bill) => (
                <ListRow
                  key={bill.id}
                  title={bill.name}
                  subtitle={`Bill ${bill.number}`}
                  trailing={<Text weight="semibold">{money(bill.amount)}</Text>}
                  {...(can({ id: 'payments.record' }) && {
                    href: path('admin', 'payments', bill.id),
                    onPress: close,
                  })}
                />
              ))}
            </RowsCard>
            <ShowMore list={list} />
          </>
        )}
      </SheetButton>
    </Banner>
  );
}
