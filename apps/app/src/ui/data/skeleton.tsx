import type { DimensionValue } from 'react-native';
import { Column, Row } from '../basics/layout';
import { RADIUS } from '../theme/tokens';

const Block = (size: { width?: DimensionValue; height: number }) => (
  <Column background="sunken" style={[size, { borderRadius: RADIUS.small }]} />
);

/** The shape of what is loading: rows of a list, or blocks of the heights given. */
export function Skeleton({ rows = 5, blocks }: { rows?: number; blocks?: number[] }) {
  return (
    <Column role="progressbar" aria-label="Loading" gap={blocks ? 24 : 0}>
      {blocks?.map((height, index) => <Block key={index} height={height} />) ??
        Array.from({ length: rows }, (_, index) => (
          <Row key={index} gap={12} paddingX={16} paddingY={12}>
            <Block width={40} height={40} />
            <Column grow gap={8}>
              <Block width={index % 2 ? '35%' : '50%'} height={14} />
              <Block width="70%" height={10} />
            </Column>
          </Row>
        ))}
    </Column>
  );
}
