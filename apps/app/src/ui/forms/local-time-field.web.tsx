import { Labelled, useControlStyle, type ControlProps } from './labelled';

export function LocalTimeField({ value, onChange, ...labelling }: ControlProps<string | null>) {
  return (
    <Labelled {...labelling}>
      <input
        type="datetime-local"
        max="9998-12-31T23:59"
        aria-label={labelling.label}
        aria-invalid={Boolean(labelling.error)}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={{ ...useControlStyle(labelling.error), boxSizing: 'border-box', width: '100%' }}
      />
    </Labelled>
  );
}
