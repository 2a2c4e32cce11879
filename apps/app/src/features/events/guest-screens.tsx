import { guests, ticketPath, type EventDetail } from '@rollbook/contract/events';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useForm, useRead, useWrite } from '@/platform/api';
import { InCommunity, useCommunity } from '@/platform/community';
import { Banner, Button, CoverScreen, Field, Form, QueryView } from '@/ui';
import { About, liveRegistration, Offer, Particulars } from './event-parts';
import { askingLabel, blankRequest, HoursField, RequestFields } from './fields';
import { Ticket } from './ticket';

// These need no sign-in.

type TicketKey = Record<'id' | 'key', string>;

export const PublicEventScreen = () => (
  <InCommunity>
    <PublicEvent />
  </InCommunity>
);

export const GuestTicketScreen = () => (
  <InCommunity>
    <GuestTicket />
  </InCommunity>
);

function Cover({ title, children }: { title: string; children: ReactNode }) {
  const { name, logo } = useCommunity().community;
  return (
    <CoverScreen title={title} cover={{ name, logo, about: '' }}>
      {children}
    </CoverScreen>
  );
}

function PublicEvent() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path } = useCommunity();
  const query = useRead(guests.event, { id }, { save: false });
  return (
    <Cover title={query.data?.title ?? 'Event'}>
      <QueryView query={query}>
        {(event) => (
          <>
            <Particulars event={event} />
            <About event={event} />
            <Button label="I am a member" href={path('events', id)} />
            <Offer event={event}>
              <GuestRegistration event={event} />
            </Offer>
          </>
        )}
      </QueryView>
    </Cover>
  );
}

function GuestRegistration({ event }: { event: EventDetail }) {
  const [mailedTo, setMailedTo] = useState<string>();
  if (!mailedTo) return <GuestForm event={event} onMailed={setMailedTo} />;
  const aboutPaying = event.tickets.some(({ price }) => price > 0) ? ' Open it now to pay anything due.' : '';
  return (
    <>
      <Banner
        tone="good"
        title="Check your e-mail"
        text={`The link to your ticket is on its way to ${mailedTo}.${aboutPaying}`}
      />
      <Button label="Register someone else" onPress={() => setMailedTo(undefined)} />
    </>
  );
}

function GuestForm({ event, onMailed }: { event: EventDetail; onMailed: (to: string) => void }) {
  const { slug } = useCommunity().community;
  const form = useForm(guests.register, {
    initial: blankRequest(event),
    keepDraft: false,
    onDone: ({ id, key }, { email }) =>
      id && key ? router.push(ticketPath(slug, { id, key })) : onMailed(email),
  });
  return (
    <Form form={form} stacked submitLabel={askingLabel(event)}>
      <Field label="Full name" hint="As your badge and certificate should show it." {...form.field('name')} />
      <Field label="E-mail address" kind="email" {...form.field('email')} />
      <RequestFields event={event} form={form} />
    </Form>
  );
}

function GuestTicket() {
  const { id, key } = useLocalSearchParams<TicketKey>();
  const query = useRead(guests.ticket, { id, key }, { save: false });
  const { run: cancel, ...cancelling } = useWrite(guests.cancel);
  return (
    <Cover title={query.data?.event.title ?? 'Ticket'}>
      <QueryView query={query}>
        {({ name, payUrl, event }) => (
          <>
            {!liveRegistration(event) && (
              <Banner
                tone="neutral"
                text={`This ${event.status === 'cancelled' ? 'event' : 'ticket'} is cancelled.`}
              />
            )}
            <Particulars event={event} />
            <Ticket
              event={event}
              holder={name}
              cancel={{ ...cancelling, onPress: () => cancel({ id, key }) }}
            >
              {payUrl ? (
                <Button kind="primary" label="Pay for my seat" onPress={() => void Linking.openURL(payUrl)} />
              ) : null}
              {event.can.declare && <DeclareForm event={event} ticket={{ id, key }} />}
            </Ticket>
            <About event={event} />
          </>
        )}
      </QueryView>
    </Cover>
  );
}

function DeclareForm({ event, ticket }: { event: EventDetail; ticket: TicketKey }) {
  const form = useForm(guests.declare, { initial: { ...ticket, credits: event.credits }, keepDraft: false });
  return (
    <Form form={form} stacked submitLabel="Declare my hours">
      <HoursField event={event} {...form.field('credits')} />
    </Form>
  );
}
