import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';

/** A number that matters, under its name. */
export function Figure({ label, value, note }: { label: string; value: string; note?: string }) {
  return (
    <Column gap={4}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** A line of a sum. */
export function FigureRow({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }) {
  const type = isTotal ? ({ weight: 'semibold' } as const) : ({ variant: 'small' } as const);
  return (
    <Row gap={16} align="flex-start">
      <Text grow {...type}>
        {label}
      </Text>
      <Text {...type} style={{ flexShrink: 0 }}>
        {value}
      </Text>
    </Row>
  );
}
