import { useSubmitKey } from '../keyboard/use-submit-key';
import { Labelled, useControlStyle, type ControlProps } from './labelled';

export function DateField({ value, onChange, ...labelling }: ControlProps<string>) {
  return (
    <Labelled {...labelling}>
      <input
        type="date"
        max="9998-12-31"
        aria-label={labelling.label}
        aria-invalid={Boolean(labelling.error)}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value)}
        onKeyDown={useSubmitKey()}
        style={{ ...useControlStyle(labelling.error), boxSizing: 'border-box', width: '100%' }}
      />
    </Labelled>
  );
}
