import { decimalsOf, formatMoney, parseAmount, toDecimal } from '@rollbook/contract/money';
import { useState } from 'react';
import { Field } from './field';
import type { Labelling } from './labelled';

interface NumberProps extends Labelling {
  value: number | null | undefined;
  /** Null while it is empty, and `NaN`, which no schema accepts, while it cannot be read. */
  onChange(value: number | null | undefined): void;
}

/** Keeps what was typed for as long as it stands for the value. */
function useTyped(
  props: NumberProps,
  write: (value: number) => string,
  read: (text: string) => number | null,
) {
  const { value = null } = props;
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  const written = value === null || Number.isNaN(value) ? '' : write(value);
  function change(text: string) {
    const next = read(text);
    setTyped({ text, value: next });
    props.onChange(next);
  }
  return { value: typed && Object.is(typed.value, value) ? typed.text : written, onChange: change };
}

/** An amount in minor units, typed as people write money. */
export function MoneyField({ currency, ...props }: NumberProps & { currency: string }) {
  const typed = useTyped(
    props,
    (amount) => toDecimal(amount, currency),
    (text) => {
      const reading = parseAmount(text, currency);
      return 'amount' in reading ? reading.amount : text.trim() ? NaN : null;
    },
  );
  const reading = parseAmount(typed.value, currency);
  const problem = Number.isNaN(props.value) && 'problem' in reading ? reading.problem : undefined;
  // A separator before three digits is easy to mean otherwise, so the field says how it reads it.
  const isWorthEchoing = props.value && decimalsOf(currency) < 3 && /[.,]\d{3}/.test(typed.value);
  return (
    <Field
      {...props}
      {...typed}
      kind="decimal"
      label={`${props.label} (${currency})`}
      hint={isWorthEchoing ? `That is ${formatMoney(props.value ?? 0, currency)}.` : props.hint}
      error={props.error && (problem ?? props.error)}
    />
  );
}

/** Empty, it is 0. Hours may also be typed as "1:30". */
export function DecimalField({ unit, ...props }: NumberProps & { unit: string }) {
  const typed = useTyped(
    props,
    (number) => String(number || ''),
    (text) => {
      const clock = unit === 'hours' && /^(\d+):([0-5]\d)$/.exec(text.trim());
      if (clock) return Number(clock[1]) + Number(clock[2]) / 60;
      return Number(text.replace(',', '.').replace(unit, ''));
    },
  );
  return <Field {...props} {...typed} kind="decimal" label={`${props.label} (${unit})`} />;
}

/** A whole number of zero or more. Empty, it is `NaN`. A fraction is kept to be refused, or "7.5" would become 75. */
export function IntegerField(
  props: Labelling & { value: number | null | undefined; onChange: (value: number) => void },
) {
  const { value, onChange } = useTyped(props, String, (text) =>
    Number.parseFloat(text.replace(/[.,](?=\d{3})/g, '').replace(',', '.')),
  );
  const change = (text: string) => /^[\d.,]{0,15}$/.test(text) && onChange(text);
  return <Field {...props} kind="integer" value={value} onChange={change} />;
}
