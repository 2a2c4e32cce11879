import type { ReactNode } from 'react';
import { Column, Row } from '../basics/layout';
import { useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

/** One message: the reader's own on the right, the other person's on the left. */
export function Bubble({
  mine,
  beside,
  children,
}: {
  mine: boolean;
  beside?: ReactNode;
  children: ReactNode;
}) {
  const { tones, raised, border } = useColors();
  return (
    <Row paddingY={4} justify={mine ? 'flex-end' : 'flex-start'}>
      <Column
        paddingX={12}
        paddingY={8}
        style={{
          maxWidth: '82%',
          borderWidth: 1,
          borderColor: border,
          borderRadius: RADIUS.large,
          [mine ? 'borderBottomRightRadius' : 'borderBottomLeftRadius']: RADIUS.small,
          backgroundColor: mine ? tones.accent.soft : raised,
        }}
      >
        {children}
      </Column>
      {beside}
    </Row>
  );
}
