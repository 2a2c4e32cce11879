import DateTimePicker from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../basics/button';
import { Column } from '../basics/layout';
import { formatTime } from '../format';
import { DateField } from './date-field';
import type { ControlProps } from './labelled';

/** A date and a time of day, in the device's zone. Null when empty. */
export function InstantField({ value, onChange, ...labelling }: ControlProps<string | null>) {
  const [isOpen, setOpen] = useState(false);
  const current = value ? DateTime.fromISO(value) : undefined;
  const change = (day: string, time: DateTime) =>
    onChange(DateTime.fromISO(day).set({ hour: time.hour, minute: time.minute }).toUTC().toISO());

  return (
    <Column gap={8}>
      <DateField
        {...labelling}
        value={current?.toISODate()}
        onChange={(day) => change(day, current ?? DateTime.fromObject({ hour: 9 }))}
      />
      {value ? (
        <Button
          label={formatTime(value)}
          aria-label={`${labelling.label}, at ${formatTime(value)}`}
          icon={Clock}
          onPress={() => setOpen(!isOpen)}
        />
      ) : null}
      {current && isOpen && (
        <DateTimePicker
          mode="time"
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={current.toJSDate()}
          onValueChange={(_, time) => {
            setOpen(Platform.OS === 'ios');
            change(current.toISODate() ?? '', DateTime.fromJSDate(time));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Column>
  );
}
