import type { Figure } from '@rollbook/contract/analytics';
import { plot } from '@rollbook/contract/charts';
import { useState } from 'react';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { Column, Row, Text, useColors } from '@/ui';
import { FONTS } from '@/ui/theme/fonts';
import { useWording } from './words';

const HEIGHT = 240;
const FONT_SIZE = 12;
const FAINT = 0.45;

/** A figure over time, beside the year before. `names` has one for each step. */
export function Chart({ figure, names }: { figure: Figure; names: string[] }) {
  const { accent, muted, border } = useColors();
  const wording = useWording(figure.id);
  const [width, setWidth] = useState(0);
  const chart = width > 0 && plot(figure, names, wording, { width, height: HEIGHT, fontSize: FONT_SIZE });
  const type = { fill: muted, fontSize: FONT_SIZE, fontFamily: FONTS.regular.fontFamily };
  const paint = (ink: string) =>
    chart && chart.isLine
      ? ({ fill: 'none', stroke: ink, strokeWidth: 2.5, strokeLinejoin: 'round' } as const)
      : { fill: ink };

  return (
    <Column gap={8}>
      <Column
        role="img"
        aria-label={`Chart of ${wording.name}. The table has the same figures.`}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {chart && (
          <Svg width={width} height={HEIGHT}>
            {chart.ticks.map(({ y, text }) => (
              <G key={y}>
                <Line x1={chart.left} x2={width} y1={y} y2={y} stroke={border} />
                <SvgText {...type} transform={`translate(${chart.left - 8} ${y + 4})`} textAnchor="end">
                  {text}
                </SvgText>
              </G>
            ))}
            {chart.names.map(({ x, text }) => (
              <SvgText key={x} {...type} transform={`translate(${x} ${HEIGHT - 4})`} textAnchor="middle">
                {text}
              </SvgText>
            ))}
            <Path d={chart.before} {...paint(muted)} opacity={FAINT} />
            <Path d={chart.value} {...paint(accent)} />
          </Svg>
        )}
      </Column>
      <Row gap={16} justify="center" aria-hidden>
        <Key label="A year before" color={muted} opacity={FAINT} />
        <Key label="This period" color={accent} />
      </Row>
    </Column>
  );
}

function Key({ label, color, opacity }: { label: string; color: string; opacity?: number }) {
  return (
    <Row gap={4}>
      <Column style={{ width: 10, height: 10, backgroundColor: color, opacity }} />
      <Text variant="tiny" color="muted">
        {label}
      </Text>
    </Row>
  );
}
