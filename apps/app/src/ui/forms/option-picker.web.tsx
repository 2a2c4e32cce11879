import { View } from 'react-native';
import { useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import type { OptionPickerProps } from './option-picker';

const SEE_THROUGH = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  appearance: 'none',
  border: 0,
  background: 'none',
  color: 'transparent',
  fontSize: 16,
  cursor: 'pointer',
  borderRadius: RADIUS.small,
  outlineOffset: -1,
} as const;

/** The browser's own select lies over the closed look, and brings its keyboard and a phone's picker with it. */
export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps<Value>) {
  const { accent, text, raised } = useColors();
  const isChosen = options.some((option) => option.value === value);
  return (
    <View>
      <View aria-hidden>{children}</View>
      <select
        aria-label={label}
        value={isChosen ? (value ?? '') : ''}
        onChange={({ target }) => onChange(target.value as Value)}
        style={{ ...SEE_THROUGH, outlineColor: accent }}
      >
        {!isChosen && <option value="" hidden />}
        {options.map((option) => (
          <option key={option.value} value={option.value} style={{ color: text, background: raised }}>
            {option.label}
          </option>
        ))}
      </select>
    </View>
  );
}
