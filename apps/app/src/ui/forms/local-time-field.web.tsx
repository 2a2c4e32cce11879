import { use, useEffect, useRef } from 'react';
import { useSubmitKey } from '../keyboard/use-submit-key';
import { CurrentForm } from './form';
import { Labelled, useControlStyle, type ControlProps } from './labelled';

export function LocalTimeField({ value, onChange, ...labelling }: ControlProps<string | null>) {
  const form = use(CurrentForm);
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (labelling.error && form?.claimFocus()) input.current?.focus();
  }, [labelling.error, form]);
  return (
    <Labelled {...labelling}>
      <input
        ref={input}
        type="datetime-local"
        max="9998-12-31T23:59"
        aria-label={labelling.label}
        aria-invalid={Boolean(labelling.error)}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        onKeyDown={useSubmitKey()}
        style={{ ...useControlStyle(labelling.error), boxSizing: 'border-box', width: '100%' }}
      />
    </Labelled>
  );
}
