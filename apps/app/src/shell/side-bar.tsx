import { usePathname } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommunity } from '@/platform/community';
import { Column, Divider, Guilloche, Text, Theme, useWidth } from '@/ui';
import { closestTo, useDestinations, type Destination } from './destinations';
import { NavItem } from './nav-item';
import { CommunitySwitcher, useUnreadCount } from './top-bar';

/** The rail, and when wide the labelled sidebar. */
export function SideBar() {
  const { forMembers, adminGroups, adminHub } = useDestinations();
  const { path, membership } = useCommunity();
  const count = useUnreadCount();
  const isWide = useWidth() === 'wide';
  const { top, bottom } = useSafeAreaInsets();

  const inbox = membership
    ? [{ label: 'Notifications', icon: Bell, href: path('notifications'), count }]
    : [];
  // Both sets together would run far below the fold, so inside the Admin Hub its sections take the members' place.
  const pathname = usePathname();
  const groups = isWide && closestTo(pathname, adminHub) ? adminGroups : [];
  const main = [...(groups.length > 0 ? forMembers.slice(0, 1) : forMembers), ...inbox, ...adminHub];
  const current = closestTo(pathname, [...main, ...groups.flatMap(({ destinations }) => destinations)]);
  const item = (destination: Destination) => (
    <NavItem key={destination.href} {...destination} isCurrent={destination === current} />
  );

  return (
    <Theme ink>
      <Column
        role="navigation"
        aria-label="Main"
        background="surface"
        style={{
          width: isWide ? 256 : 96,
          paddingTop: top,
          paddingBottom: bottom,
          overflow: 'hidden',
        }}
      >
        <Column padding={8} style={{ overflow: 'hidden' }}>
          <Guilloche pattern="rosette" width={220} height={220} right={-110} top={-130} opacity={0.2} />
          <CommunitySwitcher logoOnly={!isWide} />
        </Column>
        <Divider />
        <ScrollView>
          <Column padding={8} gap={16}>
            <Column>{main.map(item)}</Column>
            {groups.map(({ title, destinations }) => (
              <Column key={title}>
                <Column paddingX={12} paddingY={4}>
                  <Text variant="caption">{title}</Text>
                </Column>
                {destinations.map(item)}
              </Column>
            ))}
          </Column>
        </ScrollView>
        <Divider />
        <Column padding={8}>{item({ label: 'Account', icon: KeyRound, href: '/account' })}</Column>
      </Column>
    </Theme>
  );
}
