import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '../basics/icon';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable, type Action } from '../basics/touchable';
import { useColors } from '../theme/theme';

interface ListRowProps extends Action {
  title: string;
  subtitle?: string | null;
  icon?: Glyph;
  leading?: ReactNode;
  /** Inside the row's own tap target, so nothing that can be tapped. */
  trailing?: ReactNode;
  /** Buttons beside the row's own tap target. */
  actions?: ReactNode;
  selected?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  selected,
  children,
  ...action
}: ListRowProps) {
  const { tones } = useColors();
  const content = (
    <Row gap={12} paddingX={16} paddingY={12} style={{ minHeight: 52 }}>
      {icon ? <Icon icon={icon} color="accent" /> : leading}
      <Column grow>
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {action.href && !trailing && !actions ? <Icon icon={ChevronRight} size={16} /> : null}
    </Row>
  );
  return (
    <Row style={selected && { backgroundColor: tones.accent.soft }}>
      {(action.href ?? action.onPress) ? (
        <Touchable {...action} style={{ flex: 1 }}>
          {content}
        </Touchable>
      ) : (
        <Column grow>{content}</Column>
      )}
      {actions ? <Row paddingX={8}>{actions}</Row> : null}
    </Row>
  );
}
