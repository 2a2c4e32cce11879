import { usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Divider, Row } from '@/ui';
import { closestTo, useDestinations } from './destinations';
import { NavItem } from './nav-item';

export function TabBar() {
  const tabs = useDestinations().forMembers.filter(({ tab }) => tab);
  const current = closestTo(usePathname(), tabs);
  const { bottom } = useSafeAreaInsets();
  // On a phone, Back leads from any tab to Home, and from there out of the app.
  const home = process.env.EXPO_OS === 'web' ? undefined : tabs[0];
  return (
    <Column role="navigation" aria-label="Main" background="raised" style={{ paddingBottom: bottom }}>
      <Divider />
      <Row>
        {tabs.map((tab) => (
          <NavItem
            key={tab.href}
            {...tab}
            isCurrent={tab === current}
            over={tab === current || tab === home ? undefined : home?.href}
          />
        ))}
      </Row>
    </Column>
  );
}
