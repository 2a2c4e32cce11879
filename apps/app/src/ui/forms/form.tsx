import { createContext, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../basics/button';
import { Column } from '../basics/layout';
import { Banner } from '../display/banner';
import { AS_FORM } from '../keyboard/focus';
import { useWidth } from '../theme/theme';

export interface FormState {
  submit: () => void;
  busy: boolean;
  /** What went wrong, where no field shows it. */
  error: string | undefined;
  disabledBecause: string | undefined;
  /** Set while the form holds text that was typed earlier and never saved. */
  discardRestored?: () => void;
  /** True for the first field that asks after a refused submit. */
  claimFocus: () => boolean;
}

export const CurrentForm = createContext<FormState | null>(null);

interface FormProps {
  form: FormState;
  submitLabel: string;
  submitKind?: ButtonProps['kind'];
  /** A second button, such as Cancel or Back. */
  secondary?: ButtonProps;
  /** Full-width buttons at every width, as on a phone. */
  stacked?: boolean;
  children?: ReactNode;
}

export function Form({ form, submitLabel, submitKind = 'primary', secondary, stacked, children }: FormProps) {
  return (
    <Column role="form" gap={16} {...AS_FORM}>
      {form.discardRestored && (
        <Banner tone="neutral" text="What you typed earlier is still here, and is not saved yet.">
          <Button kind="quiet" label="Discard" onPress={form.discardRestored} />
        </Banner>
      )}
      <CurrentForm value={form}>{children}</CurrentForm>
      {form.error ? <Banner tone="bad" text={form.error} /> : null}
      <FormButtons
        primary={{
          kind: submitKind,
          label: submitLabel,
          busy: form.busy,
          disabledBecause: form.disabledBecause,
          onPress: form.submit,
        }}
        {...{ secondary, stacked }}
      />
    </Column>
  );
}

/** By themselves, for a step that sends nothing. */
export function FormButtons({
  primary,
  secondary,
  stacked,
}: { primary: ButtonProps } & Pick<FormProps, 'secondary' | 'stacked'>) {
  const inRow = useWidth() !== 'narrow' && !stacked;
  return (
    <Column
      gap={8}
      align={inRow ? 'flex-start' : 'stretch'}
      style={inRow && { flexDirection: 'row-reverse' }}
    >
      <Button kind="primary" {...primary} />
      {secondary && <Button {...secondary} />}
    </Column>
  );
}
