import { useColors } from '../theme/theme';
import { RADIUS, TAP_TARGET } from '../theme/tokens';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable, type Action } from './touchable';

/** An icon with a count beside it. With `isOn` it is one that stays pressed. */
export function CountButton({
  label,
  icon,
  count,
  isOn,
  ...action
}: Action & { label: string; icon: Glyph; count: number; isOn?: boolean }) {
  const { tones } = useColors();
  const color = isOn ? 'accent' : 'muted';
  return (
    <Touchable
      {...action}
      {...(isOn !== undefined && { role: 'checkbox', 'aria-checked': isOn })}
      aria-label={count > 0 ? `${label} ${count}` : label}
      style={[
        { borderRadius: RADIUS.small, borderWidth: 1, borderColor: 'transparent' },
        isOn && { backgroundColor: tones.accent.soft, borderColor: tones.accent.strong },
      ]}
    >
      <Row
        gap={4}
        paddingX={8}
        justify="center"
        style={{ minWidth: TAP_TARGET - 2, minHeight: TAP_TARGET - 2 }}
      >
        <Icon icon={icon} color={color} />
        {count > 0 && (
          <Text variant="small" weight="medium" color={color}>
            {count.toLocaleString()}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
