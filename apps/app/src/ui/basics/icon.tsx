import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/palette';
import { useColors } from '../theme/theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's root would add every icon to the bundle. */
export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  icon: Drawing,
  color = 'muted',
  size = 20,
}: {
  icon: Glyph;
  color?: ColorName;
  size?: 16 | 20 | 24 | 32 | 48;
}) {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={size > 20 ? 1.75 : 2} />
    </View>
  );
});
