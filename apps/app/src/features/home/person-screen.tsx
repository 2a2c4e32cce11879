import { directory, profiles } from '@rollbook/contract/profiles';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { ProfileView } from '@/features/profiles/profile-view';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, QueryView, Row, Screen, Skeleton } from '@/ui';

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, can } = useCommunity();
  const query = useRead(profiles.get, { id });
  return (
    <Screen title="Profile" back={can(directory.list) ? path('directory') : path()} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 200]} />}>
        {(profile) => (
          <ProfileView profile={profile}>
            {profile.can.edit && (
              <Row wrap gap={8}>
                <Button icon={Pencil} label="Edit profile" href={path('me', 'profile')} />
              </Row>
            )}
          </ProfileView>
        )}
      </QueryView>
    </Screen>
  );
}
