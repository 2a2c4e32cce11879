import { usePathname } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommunity } from '@/platform/community';
import { Column, Divider, Guilloche, Theme, useWidth } from '@/ui';
import { AdminGroups } from './admin-groups';
import { closestTo, useDestinations, type Destination } from './destinations';
import { NavItem, ROW_HEIGHT } from './nav-item';
import { CommunitySwitcher, useUnreadCount } from './top-bar';

const HEAD_AND_FOOT = 140;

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
  // A short rail scrolls, and these stay in view at its foot.
  const pressing = [...inbox, ...adminHub];
  const main = [...(groups.length > 0 ? forMembers.slice(0, 1) : forMembers), ...(isWide ? pressing : [])];
  const foot = [...(isWide ? [] : pressing), { label: 'Account', icon: KeyRound, href: '/account' }];
  const padding = isWide ? 8 : 0;
  const current = closestTo(pathname, [
    ...main,
    ...foot,
    ...groups.flatMap(({ destinations }) => destinations),
  ]);
  const room = useWindowDimensions().height - top - bottom - HEAD_AND_FOOT - main.length * ROW_HEIGHT;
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
          <Column padding={padding}>
            {main.map(item)}
            {groups.length > 0 && <AdminGroups groups={groups} current={current} room={room} />}
          </Column>
        </ScrollView>
        <Divider />
        <Column padding={padding}>{foot.map(item)}</Column>
      </Column>
    </Theme>
  );
}
