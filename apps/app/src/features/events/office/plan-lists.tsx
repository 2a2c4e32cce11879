import { members } from '@rollbook/contract/members';
import type { Args } from '@rollbook/contract/operation';
import { EVENT_LIMITS, type organizing } from '@rollbook/contract/organizing';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useRead, type ApiForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  CheckboxGroup,
  Column,
  Columns,
  Field,
  IconButton,
  IntegerField,
  MoneyField,
  namedOptions,
  Row,
  Section,
  type ControlProps,
} from '@/ui';
import { LocalTimeField } from '@/ui/forms/local-time-field';

export type PlanForm = Pick<ApiForm<Args<typeof organizing.create>>, 'field' | 'values'>;

const newPartId = () => `p${Date.now().toString(36)}`;
const hasPrice = ({ values }: PlanForm) => values.tickets?.some(({ price }) => price > 0);

export const LimitField = ({ onChange, ...control }: ControlProps<number | null>) => (
  <IntegerField
    optional
    hint="Otherwise no limit."
    {...control}
    onChange={(typed) => onChange(Number.isNaN(typed) ? null : typed)}
  />
);

interface ListProps<Item> extends Omit<ControlProps<Item[]>, 'label'> {
  noun: string;
  most: number;
  blank: () => Item;
  children: (index: number, item: Item) => ReactNode;
}

function EditableList<Item extends object>({
  noun,
  most,
  blank,
  value,
  onChange,
  error,
  children,
}: ListProps<Item>) {
  const items = value ?? [];
  return (
    <>
      {items.map((item, index) => (
        <Card key={'id' in item ? String(item.id) : index}>
          <Row gap={8} align="flex-start">
            <Column grow gap={12}>
              {children(index, item)}
            </Column>
            <IconButton
              icon={Trash}
              label={`Remove ${noun} ${index + 1}`}
              onPress={() => onChange(items.filter((other) => other !== item))}
            />
          </Row>
        </Card>
      ))}
      {error ? <Banner tone="bad" text={error} /> : null}
      {items.length < most && (
        <Row>
          <Button icon={Plus} label={`Add a ${noun}`} onPress={() => onChange([...items, blank()])} />
        </Row>
      )}
    </>
  );
}

function TicketKindFields({ form, index }: { form: PlanForm; index: number }) {
  const { currency } = useCommunity().community;
  const categories = useRead(members.categories, {}).data?.items ?? [];
  const [price, forGuests] = [form.field(`tickets.${index}.price`), form.field(`tickets.${index}.forGuests`)];
  return (
    <>
      <Columns minWidth={150}>
        <Field label="Ticket name" {...form.field(`tickets.${index}.name`)} />
        <MoneyField
          label="Price"
          currency={currency}
          {...price}
          onChange={(amount) => price.onChange(amount as number)}
        />
        <MoneyField
          label="Early price"
          optional
          currency={currency}
          {...form.field(`tickets.${index}.earlyPrice`)}
        />
      </Columns>
      <Checkbox label="Open to guests" {...forGuests} />
      {!forGuests.value && categories.length > 1 && (
        <CheckboxGroup
          label="Categories"
          hint="With none ticked, every member."
          options={namedOptions(categories)}
          {...form.field(`tickets.${index}.categoryIds`)}
        />
      )}
    </>
  );
}

export function TicketFields({ form }: { form: PlanForm }) {
  return (
    <Section title="Tickets">
      <EditableList
        noun="ticket"
        most={EVENT_LIMITS.tickets}
        blank={() => ({ id: newPartId(), name: '', price: 0 })}
        {...form.field('tickets')}
      >
        {(index) => <TicketKindFields form={form} index={index} />}
      </EditableList>
      {(hasPrice(form) || form.values.refundUntil) && (
        <Card>
          <Columns>
            <LocalTimeField label="Early price until" optional {...form.field('earlyUntil')} />
            <LocalTimeField
              label="Refunds until"
              optional
              hint="Otherwise the start."
              {...form.field('refundUntil')}
            />
          </Columns>
        </Card>
      )}
    </Section>
  );
}

export function CodeFields({ form }: { form: PlanForm }) {
  if (!hasPrice(form) && !form.values.codes?.length) return null;
  return (
    <Section title="Discount codes">
      <EditableList
        noun="code"
        most={EVENT_LIMITS.codes}
        blank={() => ({ code: '', percent: 10 })}
        {...form.field('codes')}
      >
        {(index) => (
          <Columns minWidth={150}>
            <Field label="Code" kind="verbatim" {...form.field(`codes.${index}.code`)} />
            <IntegerField label="Percent off" {...form.field(`codes.${index}.percent`)} />
            <LimitField label="Uses" {...form.field(`codes.${index}.uses`)} />
          </Columns>
        )}
      </EditableList>
    </Section>
  );
}

export function QuestionFields({ form }: { form: PlanForm }) {
  return (
    <Section title="Questions">
      <EditableList
        noun="question"
        most={EVENT_LIMITS.questions}
        blank={() => ({ id: newPartId(), label: '' })}
        {...form.field('questions')}
      >
        {(index) => (
          <>
            <Field
              label="Question"
              hint="Such as diet, or access needs."
              {...form.field(`questions.${index}.label`)}
            />
            <Checkbox label="Must be answered" {...form.field(`questions.${index}.required`)} />
          </>
        )}
      </EditableList>
    </Section>
  );
}
