import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/palette';
import { useColors } from '../theme/theme';
import { RADIUS, TAP_TARGET } from '../theme/tokens';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable, type Action } from './touchable';

const KINDS = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onSolid' },
  secondary: { fill: 'raised', edge: 'outline', ink: 'text' },
  quiet: { fill: null, edge: null, ink: 'accent' },
  danger: { fill: 'raised', edge: 'bad', ink: 'bad' },
  solidDanger: { fill: 'bad', edge: 'bad', ink: 'onSolid' },
} as const;

export interface ButtonProps extends Action {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  /** Disables it, and says why underneath. */
  disabledBecause?: string | false | null;
  'aria-label'?: string;
}

export function Button({
  label,
  kind = 'secondary',
  icon,
  busy,
  disabledBecause,
  onPress,
  ...rest
}: ButtonProps) {
  const colors = useColors();
  const { fill, edge, ink } = KINDS[kind];
  return (
    <Column gap={4} style={styles.holder}>
      <Touchable
        {...rest}
        solid={ink === 'onSolid'}
        aria-busy={busy}
        disabled={Boolean(disabledBecause)}
        onPress={busy ? undefined : onPress}
        style={[
          styles.button,
          fill && { backgroundColor: colors[fill], borderColor: colors[edge], paddingHorizontal: 16 },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden size={16} color={colors[ink]} />
        ) : (
          icon && <Icon icon={icon} color={ink} size={16} />
        )}
        <Text variant="small" weight="semibold" color={ink} align="center">
          {label}
        </Text>
      </Touchable>
      {disabledBecause ? (
        <Text variant="tiny" color="muted" align="center">
          {disabledBecause}
        </Text>
      ) : null}
    </Column>
  );
}

export function IconButton({
  label,
  icon,
  color = 'text',
  ...rest
}: Action & { label: string; icon: Glyph; color?: ColorName; disabled?: boolean }) {
  return (
    <Touchable {...rest} aria-label={label} style={styles.square}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.small } as const;

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  button: {
    ...centred,
    flexDirection: 'row',
    gap: 8,
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    paddingHorizontal: 8,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  square: { ...centred, width: TAP_TARGET, height: TAP_TARGET },
});
