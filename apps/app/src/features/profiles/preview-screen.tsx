import { PreviewInput, profiles } from '@rollbook/contract/profiles';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { Banner, QueryView, Screen, Skeleton, Tabs } from '@/ui';
import { ProfileView } from './profile-view';

const VIEWERS = [
  { value: 'members', label: 'As a member' },
  { value: 'public', label: 'As the public' },
] as const;

export function PreviewScreen() {
  const [viewer, setViewer] = useAddressState(PreviewInput);
  const query = useRead(profiles.preview, viewer);
  const own = useRead(profiles.mine, {}).data;
  return (
    <Screen title="As others see it" back={useCommunity().path('me')} onRefresh={query.refetch}>
      <Tabs tabs={VIEWERS} value={viewer.as} onChange={(as) => setViewer({ as })} />
      {own?.isShown === false && (
        <Banner
          tone="neutral"
          text="Others see your profile only while your membership is in good standing."
        />
      )}
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 200]} />}>
        {(profile) => <ProfileView profile={profile} />}
      </QueryView>
    </Screen>
  );
}
