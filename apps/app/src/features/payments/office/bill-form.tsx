import { addToDay } from '@rollbook/contract/calendar';
import type { Selection } from '@rollbook/contract/members';
import { sumOf, Tax, withTax } from '@rollbook/contract/money';
import type { Output } from '@rollbook/contract/operation';
import { MAX_BILL_LINES, payments, type OneOffBill } from '@rollbook/contract/payments';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, type ApiForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, Columns, DateField, Field, FigureRow, Form, formatCount, MoneyField, Row } from '@/ui';
import { TaxFields } from '../tax-fields';

export type Choices = Output<typeof payments.choices>;

const EMPTY_LINE = { description: '', price: NaN };

const blankBill = ({ today, tax }: Choices) => ({
  lines: [EMPTY_LINE],
  tax,
  dueOn: addToDay(today, { days: 30 }),
});

interface Props {
  choices: Choices;
  onDone: (made: { id: string }) => void;
}

export function BillOneForm({ membershipId, choices, onDone }: Props & { membershipId: string }) {
  const form = useForm(payments.raise, {
    initial: { membershipId, ...blankBill(choices) },
    done: 'The bill is raised.',
    onDone,
  });
  return (
    <Form form={form} submitLabel="Raise the bill">
      <BillFields form={form} />
    </Form>
  );
}

export function BillManyForm({
  selection,
  count,
  choices,
  onDone,
}: Props & { selection: Selection; count: number }) {
  const form = useForm(payments.raiseMany, { initial: { selection, ...blankBill(choices) }, onDone });
  return (
    <Form
      form={count > 0 ? form : { ...form, disabledBecause: 'Nobody is in this list.' }}
      submitLabel={`Raise ${formatCount(count, 'bill')}`}
    >
      <BillFields form={form} />
    </Form>
  );
}

type Values = Pick<OneOffBill, 'lines' | 'dueOn'> & { tax?: Tax };

function BillFields({ form }: { form: Pick<ApiForm<Values>, 'field' | 'values'> }) {
  const { community, money } = useCommunity();
  const { lines } = form.values;
  const setLines = form.field('lines').onChange;
  const tax = Tax.safeParse(form.values.tax).data;
  const priced = lines.flatMap(({ price }) =>
    tax && Number.isSafeInteger(price) ? withTax(price, tax) : [],
  );
  return (
    <>
      {lines.map((_, index) => {
        const which = index > 0 ? ` ${index + 1}` : '';
        return (
          <Columns key={index} minWidth={180}>
            <Field label={`Description${which}`} {...form.field(`lines.${index}.description`)} />
            <MoneyField
              label={`Price${which}`}
              currency={community.currency}
              {...form.field(`lines.${index}.price`)}
            />
          </Columns>
        );
      })}
      <Row wrap gap={8}>
        {lines.length < MAX_BILL_LINES && (
          <Button icon={Plus} label="Add a line" onPress={() => setLines([...lines, EMPTY_LINE])} />
        )}
        {lines.length > 1 && (
          <Button kind="quiet" label="Remove the last" onPress={() => setLines(lines.slice(0, -1))} />
        )}
      </Row>
      <TaxFields form={form} />
      <DateField label="Due by" {...form.field('dueOn')} />
      <FigureRow isTotal label="Total" value={money(sumOf(priced, 'total'))} />
    </>
  );
}
