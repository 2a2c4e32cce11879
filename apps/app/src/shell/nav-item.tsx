import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, RADIUS, TAP_TARGET, Text, Touchable, useColors, useWidth } from '@/ui';
import type { Destination } from './destinations';

interface NavItemProps extends Destination {
  isCurrent: boolean;
  /** A screen to go back to first, so that it alone lies beneath this one. */
  over?: string;
}

/** A row of the sidebar, or an icon above its name in the rail and the tabs. */
export const NavItem = memo(function NavItem({
  label,
  tab,
  icon,
  href,
  isCurrent,
  over,
  count = 0,
}: NavItemProps) {
  const width = useWidth();
  const { tones } = useColors();
  const isRow = width === 'wide';
  const isTab = width === 'narrow';
  const color = isCurrent ? (isTab ? 'accent' : 'text') : 'muted';
  return (
    <Touchable
      href={href}
      navigation={isTab && !over ? 'switch' : 'push'}
      onPress={over ? () => router.dismissTo(over) : undefined}
      aria-current={isCurrent ? 'page' : undefined}
      style={[
        styles.item,
        isRow ? styles.row : styles.stacked,
        isTab ? styles.tab : isCurrent && { backgroundColor: tones.accent.soft },
      ]}
    >
      <Icon icon={icon} color={color} size={isTab ? 24 : 20} />
      <Text
        variant={isRow ? 'small' : 'tiny'}
        weight={isCurrent ? 'semibold' : 'medium'}
        color={color}
        grow={isRow}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {isTab ? tab : label}
      </Text>
      <View style={!isRow && styles.corner}>
        <Badge count={count} />
      </View>
    </Touchable>
  );
});

export const ROW_HEIGHT = 32;

const styles = StyleSheet.create({
  item: { alignItems: 'center', minHeight: TAP_TARGET, borderRadius: RADIUS.small },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 12, minHeight: ROW_HEIGHT },
  stacked: { paddingVertical: 4 },
  tab: { flex: 1, paddingVertical: 8 },
  corner: { position: 'absolute', top: 4, left: '54%' },
});
