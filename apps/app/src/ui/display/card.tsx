import type { ReactNode } from 'react';
import { Column, Divided, Row, type BoxProps } from '../basics/layout';
import { Text } from '../basics/text';
import { ARROW_KEYS } from '../keyboard/arrow-keys';
import { Theme, useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Guilloche } from './guilloche';

export function Card({ padding = 16, gap = 16, style, ...rest }: BoxProps) {
  const frame = {
    borderWidth: 1,
    borderColor: useColors().border,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  } as const;
  return <Column background="raised" padding={padding} gap={gap} {...rest} style={[frame, style]} />;
}

/** A card of rows, with hairlines between them. */
export function RowsCard({ children }: { children: ReactNode }) {
  return (
    <Card padding={0} gap={0} {...ARROW_KEYS.down}>
      <Divided>{children}</Divided>
    </Card>
  );
}

/** An engraved face in the community's ink, for what is official. */
export function InkCard({ children, style, ...rest }: BoxProps) {
  return (
    <Theme ink>
      <Card background="surface" {...rest} style={[{ borderRadius: RADIUS.large }, style]}>
        <Guilloche pattern="rosette" width={260} height={260} top={-140} right={-120} />
        {children}
      </Card>
    </Theme>
  );
}

/** A captioned part of a screen. `action` is a quiet button. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap={12}>
      <Row gap={8} justify="space-between">
        <Text variant="caption" level={2}>
          {title}
        </Text>
        {action ? <Row style={{ marginVertical: -14, marginRight: -8 }}>{action}</Row> : null}
      </Row>
      {children}
    </Column>
  );
}
