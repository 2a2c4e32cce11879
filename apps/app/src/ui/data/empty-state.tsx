import type { ReactNode } from 'react';
import { Icon, type Glyph } from '../basics/icon';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Guilloche } from '../display/guilloche';
import { MAX_WIDTH } from '../theme/tokens';

const SEAL = { width: 120, height: 120 };

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  text?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <Column
      align="center"
      gap={16}
      paddingX={16}
      paddingY={32}
      style={{ alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.form }}
    >
      <Column align="center" justify="center" style={SEAL}>
        <Guilloche pattern="rosette" opacity={0.35} {...SEAL} />
        <Icon icon={icon} color="accent" size={24} />
      </Column>
      <Column gap={4}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {text ? (
          <Text color="muted" align="center">
            {text}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Row wrap gap={8} justify="center">
          {children}
        </Row>
      ) : null}
    </Column>
  );
}
