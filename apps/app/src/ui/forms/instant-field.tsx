import { DateTime } from 'luxon';
import { useState } from 'react';
import type { ControlProps } from './labelled';
import { LocalTimeField } from './local-time-field';

const instantOf = (local: string | null) => local && DateTime.fromISO(local).toUTC().toISO();
const localOf = (instant: string) => DateTime.fromISO(instant).toISO()?.slice(0, 'YYYY-MM-DDTHH:MM'.length);

/** A date and a time of day, in the device's zone. Null when empty. */
export function InstantField({ value = null, onChange, ...labelling }: ControlProps<string | null>) {
  // What is half typed stays as it is, though it may name a time that a clock change skips.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <LocalTimeField
      {...labelling}
      value={instantOf(typed) === value ? typed : localOf(value ?? '')}
      onChange={(local) => {
        setTyped(local);
        onChange(instantOf(local));
      }}
    />
  );
}
