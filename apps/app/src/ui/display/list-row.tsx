import type { Person } from '@rollbook/contract/members';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '../basics/icon';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable, type Action } from '../basics/touchable';
import { formatWhen } from '../format';
import { useColors } from '../theme/theme';
import { Avatar } from './avatar';

/** A `person` gives the row their photo, and their name as its title. */
type Subject = { title: string; person?: never } | { person: Pick<Person, 'name' | 'photo'>; title?: string };

interface ListRowProps extends Action {
  subtitle?: string | null;
  icon?: Glyph;
  leading?: ReactNode;
  /** When it happened, shown above `trailing`. */
  at?: string;
  /** Inside the row's own tap target, so nothing that can be tapped. */
  trailing?: ReactNode;
  /** Buttons beside the row's own tap target. */
  actions?: ReactNode;
  selected?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  person,
  title = person?.name,
  subtitle,
  icon,
  leading = person && <Avatar name={person.name} picture={person.photo} />,
  at,
  trailing,
  actions,
  selected,
  children,
  ...action
}: ListRowProps & Subject) {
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
      {at ? (
        <Column gap={4} align="flex-end">
          <Text variant="tiny" color="muted">
            {formatWhen(at)}
          </Text>
          {trailing}
        </Column>
      ) : (
        trailing
      )}
      {action.href && !at && !trailing && !actions ? <Icon icon={ChevronRight} size={16} /> : null}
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
