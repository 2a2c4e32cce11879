import { notifications, type Notification } from '@rollbook/contract/notifications';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useList, useWrite } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { Button, EmptyState, IconButton, ListRow, PagedList, Screen, StatusPill } from '@/ui';
import { PushInvitation } from './push-invitation';

export function NotificationsScreen() {
  const list = useList(notifications.list, {});
  const { run: markRead, ...marking } = useWrite(notifications.markRead, {
    refreshes: [notifications.list, notifications.unread],
  });

  const row = ({ id, title, body, deepLink, read, at }: Notification) => (
    <ListRow
      title={title}
      subtitle={body}
      href={deepLink}
      onPress={read || marking.disabledBecause ? undefined : () => markRead({ id })}
      at={at}
      trailing={!read && <StatusPill label="New" tone="accent" />}
    />
  );

  return (
    <Screen
      title="Notifications"
      fill
      back={useBackTo('home')}
      menu={
        <IconButton
          label="Notification settings"
          icon={Settings}
          href={useCommunity().path('me', 'notifications')}
        />
      }
      actions={
        list.data?.some(({ read }) => !read) && (
          <Button label="Mark all as read" icon={CheckCheck} {...marking} onPress={() => markRead({})} />
        )
      }
    >
      <PushInvitation text="Get these on this device, even while the app is closed." />
      <PagedList
        list={list}
        renderItem={row}
        empty={
          <EmptyState icon={Bell} title="Nothing yet" text="News about your membership will appear here." />
        }
      />
    </Screen>
  );
}
