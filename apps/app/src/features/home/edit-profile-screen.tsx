import { cards } from '@rollbook/contract/cards';
import { profiles } from '@rollbook/contract/profiles';
import { PhotoButton } from '@/features/cards/photo-button';
import { ProfileForm } from '@/features/profiles/profile-form';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Avatar, goBack, QueryView, Row, Screen, Skeleton } from '@/ui';

export function EditProfileScreen() {
  const { path, can, membership } = useCommunity();
  return (
    <Screen title="Edit profile" back={path('me')}>
      <QueryView query={useRead(profiles.mine, {})} skeleton={<Skeleton blocks={[64, 400]} />}>
        {(profile) => (
          <>
            {membership && can(cards.setPhoto) && (
              <Row gap={16}>
                <Avatar name={membership.name} picture={membership.photo} size={64} />
                <PhotoButton
                  kind="secondary"
                  hasPhoto={membership.photo !== null}
                  isLogo={profile.isOrganization}
                />
              </Row>
            )}
            <ProfileForm profile={profile} onDone={() => goBack(path('me'))} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
