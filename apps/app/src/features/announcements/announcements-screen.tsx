import { announcements } from '@rollbook/contract/announcements';
import { EVERY_INBOX } from '@rollbook/contract/notifications';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { PushInvitation } from '@/features/notifications/push-invitation';
import { useList, useLive } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { EmptyState, ListRow, PagedList, Screen, StatusPill, Text } from '@/ui';

export function AnnouncementsScreen() {
  const { path } = useCommunity();
  useLive(EVERY_INBOX, [announcements.list]);
  return (
    <Screen title="Announcements" fill back={useBackTo('home')}>
      <PushInvitation text="Hear from the office as soon as there is news." />
      <PagedList
        list={useList(announcements.list, {})}
        empty={
          <EmptyState
            icon={Megaphone}
            title="No announcements yet"
            text="What the office sends you is kept here."
          />
        }
        renderItem={({ id, title, excerpt, sentAt, read }) => (
          <ListRow
            title={title}
            href={path('announcements', id)}
            at={sentAt}
            trailing={!read && <StatusPill label="New" tone="accent" />}
          >
            <Text variant="small" color="muted" numberOfLines={2}>
              {excerpt}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
