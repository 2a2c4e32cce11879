import { home } from '@rollbook/contract/home';
import { communityPath } from '@rollbook/contract/links';
import { Redirect } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { ProveAddressBanner } from '@/features/accounts/prove-address-banner';
import { useRead } from '@/platform/api';
import { HeldLinkOr } from '@/platform/incoming-link';
import { useSession } from '@/platform/session/session';
import { Button, EmptyState, QueryView, Screen, Skeleton } from '@/ui';

export const StartScreen = () => (
  <HeldLinkOr>
    <Start />
  </HeldLinkOr>
);

/** Home for someone with no membership. Everyone else passes through to their community, or to the picker. */
function Start() {
  const me = useRead(home.me, {});
  const { lastSlug } = useSession();
  const slugs = me.data?.memberships.map(({ community }) => community.slug) ?? [];
  const slug = slugs.find((own) => own === lastSlug || slugs.length === 1);
  if (slugs.length > 0) return <Redirect href={slug ? communityPath(slug) : '/communities'} />;

  return (
    <Screen title="Home" onRefresh={me.refetch}>
      <ProveAddressBanner />
      <QueryView query={me} skeleton={<Skeleton blocks={[160]} />}>
        {() => (
          <EmptyState
            icon={IdCard}
            title="Apply to a community to begin."
            text="Find your association by name, or open the link that it sent you. Already a member? Find it, and claim your record there."
          >
            <Button kind="primary" label="Join a community" href="/communities" />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
