import { PlausibleDay } from '@rollbook/contract/schemas';
import { useState } from 'react';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { DateField } from './date-field';

/** The day that a report is for. It says nothing of a date that is only half typed. */
export function DayChip({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (day: string) => void;
}) {
  const [halfTyped, setHalfTyped] = useState<string>();
  function change(day: string) {
    const isWhole = PlausibleDay.safeParse(day).success;
    setHalfTyped(isWhole ? undefined : day);
    if (isWhole) onChange(day);
  }
  return (
    <Row gap={12}>
      <Text variant="small" weight="medium">
        {label}
      </Text>
      <DateField label={label} hideLabel value={halfTyped ?? value} onChange={change} />
    </Row>
  );
}
