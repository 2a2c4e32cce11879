import type { ReactNode } from 'react';
import { Column } from '../basics/layout';
import { Text } from '../basics/text';
import { FONTS } from '../theme/fonts';
import { useColors } from '../theme/theme';
import { RADIUS, TAP_TARGET } from '../theme/tokens';

export interface Labelling {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** For a control whose place already says what it is. Screen readers still hear the label. */
  hideLabel?: boolean;
}

/** What every control takes. `form.field(name)` supplies `value`, `onChange` and `error`. */
export interface ControlProps<Value> extends Labelling {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

/** A control with its label above it, and its hint or error below. */
export function Labelled({
  label,
  hint,
  error,
  optional,
  hideLabel,
  children,
}: Labelling & { children: ReactNode }) {
  return (
    <Column gap={4}>
      {!hideLabel && (
        <Text variant="small" weight="medium">
          {label}
          {optional && (
            <Text color="muted" weight="regular">
              {' (optional)'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="small" color="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The frame and the type that fields, selects and date fields share. */
export function useControlStyle(error?: string) {
  const colors = useColors();
  return {
    ...FONTS.regular,
    fontSize: 16,
    minHeight: TAP_TARGET,
    paddingLeft: 12,
    paddingRight: 12,
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: RADIUS.small,
    borderColor: error ? colors.bad : colors.outline,
    outlineColor: error ? colors.bad : colors.accent,
    outlineOffset: -1,
    backgroundColor: colors.raised,
    color: colors.text,
  } as const;
}
