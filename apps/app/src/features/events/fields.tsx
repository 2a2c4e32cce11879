import type { Awards } from '@rollbook/contract/credits';
import type { EventDetail, events } from '@rollbook/contract/events';
import type { Args } from '@rollbook/contract/operation';
import type { ApiForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Columns, DecimalField, Field, Labelled, RadioGroup, type ControlProps } from '@/ui';

export const blankRequest = ({ id, tickets }: EventDetail) => ({ id, ticketId: tickets[0]?.id, answers: {} });

export const askingLabel = ({ isFull }: EventDetail) => (isFull ? 'Join the waitlist' : 'Register');

export function RequestFields({
  event: { tickets, questions, takesCodes },
  form,
}: {
  event: EventDetail;
  form: Pick<ApiForm<Args<typeof events.register>>, 'field'>;
}) {
  const { money } = useCommunity();
  return (
    <>
      {tickets.length > 1 && (
        <RadioGroup
          label="Ticket"
          options={tickets.map(({ id, name, price }) => ({
            value: id,
            label: name,
            hint: price > 0 ? money(price) : 'Free',
          }))}
          {...form.field('ticketId')}
        />
      )}
      {questions.map(({ id, label, required }) => (
        <Field key={id} label={label} optional={!required} {...form.field(`answers.${id}`)} />
      ))}
      {takesCodes && <Field label="Discount code" kind="verbatim" optional {...form.field('code')} />}
    </>
  );
}

export function HoursField({
  event: { credits },
  value,
  onChange,
  ...labelling
}: Omit<ControlProps<Awards>, 'label'> & { event: Pick<EventDetail, 'credits'>; label?: string }) {
  const change = (kindId: string, hours: number) =>
    onChange([
      ...(value ?? []).filter((one) => one.kindId !== kindId),
      ...(hours === 0 ? [] : [{ kindId, hours }]),
    ]);
  return (
    <Labelled
      label="Hours that you attended"
      hint="In quarter hours. You can declare them only once, so wait until you leave."
      {...labelling}
    >
      <Columns minWidth={140}>
        {credits.map(({ kindId, kind, hours: most }) => (
          <DecimalField
            key={kindId}
            label={kind}
            unit="hours"
            hint={`Up to ${most}`}
            value={value?.find((one) => one.kindId === kindId)?.hours ?? 0}
            onChange={(hours) => change(kindId, hours ?? 0)}
          />
        ))}
      </Columns>
    </Labelled>
  );
}
