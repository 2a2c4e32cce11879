import { communityPath } from '@rollbook/contract/links';
import { notifications } from '@rollbook/contract/notifications';
import Bell from 'lucide-react-native/icons/bell';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { View } from 'react-native';
import { useRead } from '@/platform/api';
import { BRAND } from '@/platform/brand';
import { useCommunity } from '@/platform/community';
import { Avatar, Badge, Button, Icon, IconButton, RADIUS, Row, Text, Touchable } from '@/ui';

export function useUnreadCount() {
  return (
    useRead(notifications.unread, {}, { enabled: useCommunity().can(notifications.unread) }).data?.count ?? 0
  );
}

export function CommunitySwitcher({ logoOnly }: { logoOnly?: boolean }) {
  const { name, logo, slug } = useCommunity().community;
  const isTheOnlyOne = slug === BRAND.community;
  return (
    <Touchable
      href={isTheOnlyOne ? communityPath(slug) : '/communities'}
      navigation={isTheOnlyOne ? 'switch' : 'push'}
      aria-label={isTheOnlyOne ? name : `${name}: switch community`}
      style={{ flexShrink: 1, borderRadius: RADIUS.small }}
    >
      <Row gap={8} padding={8} justify={logoOnly ? 'center' : 'flex-start'}>
        <Avatar name={name} picture={logo} size={32} />
        {!logoOnly && (
          <>
            <Text variant="small" weight="semibold" numberOfLines={2}>
              {name}
            </Text>
            {!isTheOnlyOne && <Icon icon={ChevronsUpDown} size={16} />}
          </>
        )}
      </Row>
    </Touchable>
  );
}

export function CommunityTopBar() {
  const { path, membership } = useCommunity();
  const count = useUnreadCount();
  return (
    <Row grow gap={8} justify="space-between">
      <CommunitySwitcher />
      {membership && (
        <View>
          <IconButton
            label={count > 0 ? `Notifications ${count} unread` : 'Notifications'}
            icon={Bell}
            href={path('notifications')}
          />
          <View aria-hidden style={{ position: 'absolute', top: 4, right: 0, pointerEvents: 'none' }}>
            <Badge count={count} />
          </View>
        </View>
      )}
    </Row>
  );
}

export function AppTopBar() {
  return (
    <Row grow justify="space-between">
      <Touchable href="/" style={{ flexShrink: 1 }}>
        <Row paddingX={8} paddingY={12}>
          <Text variant="heading">{BRAND.name}</Text>
        </Row>
      </Touchable>
      <Button kind="quiet" label="Account" href="/account" />
    </Row>
  );
}
