import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { FONTS } from '../theme/fonts';
import { useColors } from '../theme/theme';

const LETTERS = 200;

/** A rule that, seen closely, is a line of tiny repeated words, as on a banknote. */
export function Microprint({ text }: { text: string }) {
  return (
    <View aria-hidden>
      <Svg width="100%" height={6}>
        <Text
          transform="translate(0 5)"
          fontSize={5}
          fontFamily={FONTS.mono.fontFamily}
          letterSpacing={0.5}
          fill={useColors().accent}
        >
          {''.padEnd(LETTERS, `${text.toUpperCase()} · `)}
        </Text>
      </Svg>
    </View>
  );
}
