import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Button } from '../basics/button';
import { Icon } from '../basics/icon';
import { Column, Columns, Row } from '../basics/layout';
import { formatDay } from '../format';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { Sheet } from '../overlays/sheet';
import { DateField } from './date-field';
import { FormButtons } from './form';
import { useChipStyle } from './select';

interface Period {
  from?: string | undefined;
  to?: string | undefined;
}

interface PeriodChipProps {
  label: string;
  value: Period;
  onChange: (period: Period) => void;
}

const SHORTCUTS = [
  ['This month', 'month', 0],
  ['Last month', 'month', 1],
  ['This year', 'year', 0],
  ['Last year', 'year', 1],
] as const;

function describe({ from, to }: Period) {
  if (from && to) return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
  return from ? `From ${formatDay(from)}` : to && `Until ${formatDay(to)}`;
}

/** A span of days, as a filter. */
export function PeriodChip({ label, value, onChange }: PeriodChipProps) {
  const words = describe(value);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable solid aria-label={words && `${label}: ${words}`} onPress={() => setOpen(true)}>
        <Row gap={8} style={useChipStyle(Boolean(words))}>
          <Icon icon={CalendarRange} size={16} />
          <Text variant="small" weight="medium" numberOfLines={1}>
            {words ?? label}
          </Text>
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Chooser
            value={value}
            onChange={(period) => {
              onChange(period);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function Chooser({ value, onChange }: Omit<PeriodChipProps, 'label'>) {
  const [{ from, to }, setPeriod] = useState(value);
  const isBackward = from && to && to < from;
  return (
    <Column gap={16}>
      <Row wrap gap={8}>
        {SHORTCUTS.map(([label, unit, ago]) => {
          const then = DateTime.now().minus({ [unit]: ago });
          const period = { from: then.startOf(unit).toISODate(), to: then.endOf(unit).toISODate() };
          return <Button key={label} label={label} onPress={() => onChange(period)} />;
        })}
      </Row>
      <Columns minWidth={150}>
        <DateField label="From" value={from} onChange={(day) => setPeriod({ from: day || undefined, to })} />
        <DateField label="To" value={to} onChange={(day) => setPeriod({ from, to: day || undefined })} />
      </Columns>
      <FormButtons
        primary={{
          label: 'Apply',
          disabledBecause: isBackward && 'The period ends before it starts.',
          onPress: () => onChange({ from, to }),
        }}
        secondary={{ label: 'Reset', onPress: () => onChange({ from: undefined, to: undefined }) }}
      />
    </Column>
  );
}
