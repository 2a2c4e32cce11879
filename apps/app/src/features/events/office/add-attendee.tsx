import { door } from '@rollbook/contract/door';
import { organizing, type ManagedEvent } from '@rollbook/contract/organizing';
import { useState } from 'react';
import { personOption } from '@/features/members/words';
import { useForm, useList } from '@/platform/api';
import { Field, Form, namedOptions, RadioGroup, SearchField, Select, Text, toast } from '@/ui';

const WAYS = [
  { value: 'free', label: 'Invited', hint: 'Takes a seat, and pays nothing.' },
  { value: 'speaker', label: 'Speaker', hint: 'Takes no seat, and pays nothing.' },
  { value: 'ticket', label: 'With a ticket', hint: 'Is sent the bill for it.' },
] as const;

export function AddAttendee({ event: { id, plan }, close }: { event: ManagedEvent; close: () => void }) {
  const [q, setQ] = useState('');
  const found = useList(door.find, { id, q, limit: 6 }, { enabled: q !== '', save: false }).data;
  const form = useForm(organizing.add, {
    initial: { id, as: 'free', ticketId: plan.tickets[0]?.id },
    keepDraft: false,
    onDone({ status }) {
      toast(
        status === 'waitlisted'
          ? 'Every seat is taken, so they are on the waitlist.'
          : 'They are on the list.',
      );
      close();
    },
  });
  const member = form.field('membershipId');

  function search(typed: string) {
    setQ(typed);
    member.onChange(undefined);
  }

  return (
    <Form form={form} submitLabel="Add">
      <SearchField label="Find a member" value={q} onChange={search} />
      {q !== '' && found?.length === 0 && <Text color="muted">No current member has that name.</Text>}
      {q !== '' && found && found.length > 0 && (
        <RadioGroup label="Members found" hideLabel options={found.map(personOption)} {...member} />
      )}
      {!member.value && (
        <>
          <Field label="Or a guest’s name" {...form.field('name')} />
          <Field
            label="Guest’s e-mail address"
            kind="email"
            optional
            hint="Their ticket and certificate go there."
            {...form.field('email')}
          />
        </>
      )}
      <RadioGroup label="Add as" options={WAYS} {...form.field('as')} />
      {form.values.as === 'ticket' && (
        <Select label="Ticket" options={namedOptions(plan.tickets)} {...form.field('ticketId')} />
      )}
    </Form>
  );
}
