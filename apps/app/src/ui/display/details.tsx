import type { ReactNode } from 'react';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';

export interface Detail {
  label: string;
  /** A detail with no value is left out. */
  value: ReactNode;
  mono?: boolean;
  fullWidth?: boolean;
}

/** Named values, laid out like the fields of a passport. `even` lines them up in columns. */
export function Details({
  items,
  minWidth = 140,
  even,
}: {
  items: Detail[];
  minWidth?: number;
  even?: boolean;
}) {
  return (
    <Row wrap gap={16} align="flex-start">
      {items.map(({ label, value, mono, fullWidth }, index) =>
        value ? (
          <Column
            key={index}
            gap={4}
            style={{
              flexGrow: 1,
              flexBasis: even ? 0 : 'auto',
              minWidth: fullWidth ? '100%' : minWidth,
              maxWidth: '100%',
            }}
          >
            <Text variant="caption">{label}</Text>
            {typeof value === 'object' ? (
              value
            ) : (
              <Text selectable weight={mono ? 'mono' : 'regular'}>
                {value}
              </Text>
            )}
          </Column>
        ) : null,
      )}
    </Row>
  );
}
