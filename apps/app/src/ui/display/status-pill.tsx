import { StyleSheet, View } from 'react-native';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { useColors } from '../theme/theme';
import { RADIUS, type Tone } from '../theme/tokens';

export interface Status {
  label: string;
  tone: Tone;
}

/** A status, set like a stamp. */
export function StatusPill({ label, tone }: Status) {
  const { strong, soft } = useColors().tones[tone];
  return (
    <Row>
      <Text
        variant="caption"
        numberOfLines={1}
        style={[styles.stamp, { color: strong, backgroundColor: soft, borderColor: `${strong}55` }]}
      >
        {label}
      </Text>
    </Row>
  );
}

/** A count of things waiting. It shows nothing at zero. */
export function Badge({ count }: { count: number }) {
  const { accent } = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: accent }]}>
      <Text variant="tiny" weight="semibold" color="onSolid" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : String(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    borderWidth: 1,
    borderRadius: RADIUS.small,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
  },
  badge: {
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.large,
    alignItems: 'center',
  },
});
