import { announcements } from '@rollbook/contract/announcements';
import { notifications } from '@rollbook/contract/notifications';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { call, refresh, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { formatInstant, QueryView, Screen, Skeleton } from '@/ui';
import { Contents, RENEW_FILES } from './contents';

export function AnnouncementScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, community } = useCommunity();
  const query = useRead(announcements.get, { id }, RENEW_FILES);
  const { data } = query;
  const [isUnread, deepLink] = [data?.read === false, path('announcements', id)];
  useEffect(() => {
    if (!isUnread) return;
    call(notifications.markRead, { deepLink }, { slug: community.slug })
      .then(() => refresh([announcements.list]))
      .catch(() => undefined);
  }, [isUnread, deepLink, community.slug]);

  return (
    <Screen
      title="Announcement"
      subtitle={data && formatInstant(data.sentAt)}
      back={path('announcements')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[240]} />}>
        {(announcement) => <Contents heading={announcement.title} {...announcement} />}
      </QueryView>
    </Screen>
  );
}
