import { events, eventTopic, type EventDetail as Detail } from '@rollbook/contract/events';
import { memberTopics } from '@rollbook/contract/members';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { isFromAppStore } from '@/platform/device/checkout';
import { Banner, Button, Card, Form, QueryView, Screen, SheetButton, Skeleton, Text } from '@/ui';
import { About, Offer, Particulars } from './event-parts';
import { askingLabel, blankRequest, HoursField, RequestFields } from './fields';
import { Ticket } from './ticket';

/** `panels` come from the features above. */
export function EventDetail({ panels }: { panels: (event: Detail) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, membership } = useCommunity();
  const query = useRead(events.get, { id });
  useLive(membership && [eventTopic(id), memberTopics.member(membership.id)], [events.get]);
  return (
    <Screen
      title="Event"
      back={path('events')}
      onRefresh={query.refetch}
      actions={query.data?.can.manage && <Button label="Manage" href={path('admin', 'events', id)} />}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[200, 140]} />}>
        {(event) => (
          <>
            <Card>
              <Text variant="title" level={2}>
                {event.title}
              </Text>
              <Particulars event={event} />
            </Card>
            <MyPlace event={event} />
            {panels(event)}
            <About event={event} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MyPlace({ event }: { event: Detail }) {
  const { path, membership, community } = useCommunity();
  const { run: cancel, ...cancelling } = useWrite(events.cancel, { done: 'Your registration is cancelled.' });
  const { id, isOnline, tickets, registration } = event;
  const isSoldHere = !isOnline || !isFromAppStore || community.sellsDigitalInApps;
  const onSale = { ...event, tickets: tickets.filter(({ price }) => isSoldHere || price === 0) };
  const owes = registration?.status === 'unpaid' || registration?.status === 'offered';
  return (
    <>
      <Offer event={onSale}>
        {onSale.tickets.length > 0 ? (
          <SheetButton kind="primary" label={askingLabel(event)}>
            {(close) => <RegisterForm event={onSale} close={close} />}
          </SheetButton>
        ) : (
          <Banner tone="neutral" text="Tickets to this event are not sold in the app." />
        )}
      </Offer>
      <Ticket
        event={event}
        holder={membership?.name}
        cancel={{ ...cancelling, onPress: () => cancel({ id }) }}
      >
        {owes && registration.billId ? (
          <Button kind="primary" label="Pay for my seat" href={path('payments', registration.billId)} />
        ) : null}
        {event.can.declare && <DeclareForm event={event} />}
      </Ticket>
    </>
  );
}

function RegisterForm({ event, close }: { event: Detail; close: () => void }) {
  const { path } = useCommunity();
  const form = useForm(events.register, {
    initial: blankRequest(event),
    onDone({ billId }) {
      close();
      if (billId) router.push(path('payments', billId));
    },
  });
  const hasPrice = event.tickets.some(({ id, price }) => id === form.values.ticketId && price > 0);
  return (
    <Form form={form} submitLabel={askingLabel(event)}>
      <Text weight="semibold">{event.title}</Text>
      <RequestFields event={event} form={form} />
      {hasPrice && (
        <Text variant="small" color="muted">
          {event.isFull
            ? 'You pay nothing unless you are offered a seat.'
            : 'Your seat is held while you pay.'}
        </Text>
      )}
    </Form>
  );
}

function DeclareForm({ event }: { event: Detail }) {
  const form = useForm(events.declare, { initial: { id: event.id, credits: event.credits } });
  return (
    <Form form={form} submitLabel="Declare my hours">
      <HoursField event={event} {...form.field('credits')} />
    </Form>
  );
}
