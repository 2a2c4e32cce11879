import { DateTime } from 'luxon';
import { useState } from 'react';
import { Labelled, useControlStyle, type ControlProps } from './labelled';

const instantOf = (local: string) => DateTime.fromISO(local).toUTC().toISO();
const localOf = (instant: string) => DateTime.fromISO(instant).toISO()?.slice(0, 'YYYY-MM-DDTHH:MM'.length);

export function InstantField({ value = null, onChange, ...labelling }: ControlProps<string | null>) {
  // What is half typed stays as it is, though it may name a time that a clock change skips.
  const [typed, setTyped] = useState('');
  return (
    <Labelled {...labelling}>
      <input
        type="datetime-local"
        max="9998-12-31T23:59"
        aria-label={labelling.label}
        aria-invalid={Boolean(labelling.error)}
        value={instantOf(typed) === value ? typed : (localOf(value ?? '') ?? '')}
        onChange={({ target }) => {
          setTyped(target.value);
          onChange(instantOf(target.value));
        }}
        style={{ ...useControlStyle(labelling.error), boxSizing: 'border-box', width: '100%' }}
      />
    </Labelled>
  );
}
