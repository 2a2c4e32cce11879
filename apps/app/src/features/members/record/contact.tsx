import { valueInWords } from '@rollbook/contract/fields';
import type { OwnRecord } from '@rollbook/contract/records';
import { Details, Field, formatDay, Text } from '@/ui';
import type { Binding } from './record-edit';

interface ContactFieldsProps {
  bind: (name: 'email' | 'phone' | 'address') => Binding<string>;
  /** Only then may the device fill them in. */
  areOwn?: boolean;
}

export function ContactFields({ bind, areOwn }: ContactFieldsProps) {
  const shared = { optional: true, ...(!areOwn && { autoComplete: 'off' as const }) };
  return (
    <>
      <Field
        label="E-mail"
        kind="email"
        hint="Where the office writes to. Signing in is not affected."
        {...shared}
        {...bind('email')}
      />
      <Field label="Phone" kind="phone" {...shared} {...bind('phone')} />
      <Field label="Address" kind="multiline" {...shared} {...bind('address')} />
    </>
  );
}

export function RecordDetails({ record: { email, phone, address, fields, values } }: { record: OwnRecord }) {
  const items = [
    { label: 'E-mail', value: email },
    { label: 'Phone', value: phone },
    { label: 'Address', value: address, fullWidth: true },
    ...fields.map((field) => ({
      label: field.label,
      value: valueInWords(field, values, formatDay),
      fullWidth: field.kind === 'longText',
    })),
  ];
  const notGiven = <Text color="muted">Not given</Text>;
  return (
    <Details even minWidth={240} items={items.map((item) => ({ ...item, value: item.value || notGiven }))} />
  );
}
