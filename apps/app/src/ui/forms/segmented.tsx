import { Icon, type Glyph } from '../basics/icon';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { ARROW_KEYS, tabStopAmong } from '../keyboard/arrow-keys';
import { useColors } from '../theme/theme';
import { RADIUS, TAP_TARGET } from '../theme/tokens';
import type { ControlProps } from './labelled';

interface SegmentedProps<Value> extends Pick<ControlProps<Value>, 'label' | 'value' | 'onChange'> {
  options: readonly { value: Value; label: string; icon: Glyph }[];
  disabled?: boolean;
}

/** One of two or three short options, on one line. Only screen readers get its label. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedProps<Value>) {
  const { border, tones } = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      // A choice may be saved at once, so passing over one does not make it.
      {...ARROW_KEYS.across}
      wrap
      background="raised"
      style={{ borderWidth: 1, borderColor: border, borderRadius: RADIUS.small, overflow: 'hidden' }}
    >
      {options.map((option) => {
        const checked = option.value === value;
        const color = checked ? 'accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            tabIndex={option.value === tabStopAmong(options, value) ? 0 : -1}
            solid={checked}
            onPress={() => onChange(option.value)}
            style={[{ flexGrow: 1, outlineOffset: -2 }, checked && { backgroundColor: tones.accent.soft }]}
          >
            <Row
              gap={4}
              paddingX={8}
              justify="center"
              style={{
                minHeight: TAP_TARGET,
                borderBottomWidth: 2,
                borderColor: checked ? tones.accent.strong : 'transparent',
              }}
            >
              <Icon icon={option.icon} color={color} size={16} />
              <Text variant="small" weight="medium" color={color}>
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
