import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/theme';

const TURN = 2 * Math.PI;
const STEPS = 216;

/** Strands of one wave, each a little out of phase with the last, as a rose engine cuts them. */
function engrave(strands: number, pointAt: (along: number, phase: number) => [number, number]) {
  const strand = (phase: number) =>
    Array.from({ length: STEPS + 1 }, (_, step) => pointAt((step / STEPS) * TURN, phase).map(Math.round));
  return Array.from({ length: strands }, (_, index) => `M${strand((index / strands) * TURN).join('L')}`).join(
    '',
  );
}

const ring = (middle: number, depth: number, petals: number) =>
  engrave(7, (angle, phase) => {
    const radius = middle + 90 * Math.cos(12 * angle) + depth * Math.sin(petals * angle + phase);
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });

const PATTERNS = {
  rosette: { viewBox: '-4000 -4000 8000 8000', cut: () => ring(3380, 500, 9) + ring(2400, 440, 6) },
  band: {
    viewBox: '0 -500 8000 1000',
    cut: () =>
      engrave(10, (x, phase) => [
        (x / TURN) * 8000,
        150 * Math.sin(2 * x) + (240 + 100 * Math.cos(3 * x)) * Math.sin(5 * x + phase),
      ]),
  },
};

const paths: Partial<Record<keyof typeof PATTERNS, string>> = {};
const pathOf = (pattern: keyof typeof PATTERNS) => (paths[pattern] ??= PATTERNS[pattern].cut());

type Place = Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left' | 'width' | 'height'>;

/** The engraved curves that mark what is official. It lies behind its siblings, at the place given. */
export const Guilloche = memo(function Guilloche({
  pattern,
  opacity = 0.25,
  ...place
}: Place & { pattern: keyof typeof PATTERNS; opacity?: number }) {
  const { viewBox } = PATTERNS[pattern];
  return (
    <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none', opacity, ...place }}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        <Path
          d={pathOf(pattern)}
          fill="none"
          stroke={useColors().accent}
          strokeWidth={0.7}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
});
