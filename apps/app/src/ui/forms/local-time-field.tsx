import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Button } from '../basics/button';
import { Column } from '../basics/layout';
import { formatTime } from '../format';
import { DateField } from './date-field';
import type { ControlProps } from './labelled';
import { IS_INLINE, SystemPicker } from './system-picker';

/** A date and a time of day in no zone, such as `2027-03-14T09:00`. Null when empty. */
export function LocalTimeField({ value, onChange, ...labelling }: ControlProps<string | null>) {
  const [isOpen, setOpen] = useState(false);
  const [day, time = '09:00'] = value?.split('T') ?? [];
  // On a day when the device's own clocks skip nothing.
  const shown = `2001-01-01T${time}`;

  return (
    <Column gap={8}>
      <DateField
        {...labelling}
        value={day}
        onChange={(chosen) => onChange(chosen ? `${chosen}T${time}` : null)}
      />
      {value ? (
        <Button
          label={formatTime(shown)}
          aria-label={`${labelling.label}, at ${formatTime(shown)}`}
          icon={Clock}
          onPress={() => setOpen(!isOpen)}
        />
      ) : null}
      {day && isOpen ? (
        <SystemPicker
          mode="time"
          value={DateTime.fromISO(shown).toJSDate()}
          onChange={(chosen) => {
            setOpen(IS_INLINE);
            onChange(`${day}T${DateTime.fromJSDate(chosen).toFormat('HH:mm', { locale: 'en-US' })}`);
          }}
          onDismiss={() => setOpen(false)}
        />
      ) : null}
    </Column>
  );
}
