import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { RADIUS } from '../theme/tokens';

const QUIET_ZONE = 4;

/** Black on white in every theme, as cameras need. The kit's index leaves it out, to keep the encoder from Home. */
export const QrCode = memo(function QrCode({
  value,
  label,
  size,
}: {
  value: string;
  label: string;
  size: number;
}) {
  const { data, size: modules } = encode(value, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ backgroundColor: 'white', borderRadius: RADIUS.small }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
});
