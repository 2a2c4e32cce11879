import { chat } from '@rollbook/contract/chat';
import { moderation } from '@rollbook/contract/moderation';
import { directory, profiles } from '@rollbook/contract/profiles';
import { useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { blockItem, reportItem } from '@/features/moderation/menu-items';
import { ProfileView } from '@/features/profiles/profile-view';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, OptionsMenu, QueryView, Row, Screen, Skeleton } from '@/ui';

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, can } = useCommunity();
  const query = useRead(profiles.get, { id });
  const other = query.data?.can.edit ? undefined : query.data;
  const menu = other && can(moderation.report) && (
    <OptionsMenu title={other.name} items={[reportItem('person', id), blockItem(other)]} />
  );
  return (
    <Screen
      title="Profile"
      back={can(directory.list) ? path('directory') : path()}
      menu={menu}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 200]} />}>
        {(profile) => (
          <ProfileView profile={profile}>
            {profile.can.edit && (
              <Row wrap gap={8}>
                <Button icon={Pencil} label="Edit profile" href={path('me', 'profile')} />
              </Row>
            )}
            {other && can(chat.send) && (
              <Row>
                <Button icon={MessageCircle} label="Message" href={path('conversations', id)} />
              </Row>
            )}
          </ProfileView>
        )}
      </QueryView>
    </Screen>
  );
}
