import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Column, Icon, RADIUS, Row, Text, Touchable } from '@/ui';
import type { Destination } from './destinations';
import { NavItem, ROW_HEIGHT } from './nav-item';

interface Group {
  title: string;
  destinations: Destination[];
}

interface AdminGroupsProps {
  groups: Group[];
  current: Destination | undefined;
  /** The height that they can take without scrolling. */
  room: number;
}

/** The first that is wanted, and as many of those after it as leave every heading in view. */
function thoseThatFit(wanted: string[], groups: Group[], room: number) {
  let rows = groups.length;
  return wanted.filter((title, index) => {
    rows += groups.find((group) => group.title === title)?.destinations.length ?? 0;
    return index === 0 || rows * ROW_HEIGHT <= room;
  });
}

/** The Admin Hub's sections in the sidebar. Where they do not all fit, the groups that were used longest ago fold up. */
export function AdminGroups({ groups, current, room }: AdminGroupsProps) {
  const [wanted, setWanted] = useState(() => groups.map(({ title }) => title));
  const open = thoseThatFit(wanted, groups, room);
  const unfold = (title: string) => setWanted([...new Set([title, ...open])]);
  const fold = (title: string) => setWanted(open.filter((other) => other !== title));

  const here = groups.find(({ destinations }) => destinations.some((one) => one === current))?.title;
  const [wasHere, setWasHere] = useState<string>();
  if (here !== wasHere) {
    setWasHere(here);
    if (here) unfold(here);
  }

  return groups.map(({ title, destinations }) => {
    const isOpen = open.includes(title);
    return (
      <Column key={title}>
        <Touchable
          aria-expanded={isOpen}
          onPress={() => (isOpen ? fold : unfold)(title)}
          style={{ borderRadius: RADIUS.small }}
        >
          <Row paddingX={12} justify="space-between" style={{ minHeight: ROW_HEIGHT }}>
            <Text variant="caption">{title}</Text>
            <Icon icon={isOpen ? ChevronDown : ChevronRight} size={16} />
          </Row>
        </Touchable>
        {isOpen && destinations.map((one) => <NavItem key={one.href} {...one} isCurrent={one === current} />)}
      </Column>
    );
  });
}
