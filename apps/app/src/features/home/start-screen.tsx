import { home } from '@rollbook/contract/home';
import { communityPath, joinPath } from '@rollbook/contract/links';
import { Redirect } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { ProveAddressBanner } from '@/features/accounts/prove-address-banner';
import { refresh, useRead } from '@/platform/api';
import { BRAND } from '@/platform/brand';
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
  const slugs = (me.data?.memberships ?? [])
    .map(({ community }) => community.slug)
    .filter((own) => own === (BRAND.community ?? own));
  const slug = slugs.find((own) => own === lastSlug || slugs.length === 1);
  if (slugs.length > 0) return <Redirect href={slug ? communityPath(slug) : '/communities'} />;
  if (me.data && BRAND.community) return <NotYetAMember slug={BRAND.community} />;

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

function NotYetAMember({ slug }: { slug: string }) {
  return (
    <Screen title="Home" onRefresh={refresh}>
      <ProveAddressBanner />
      <EmptyState icon={IdCard} title="Apply to begin." text="Already a member? Claim your record there too.">
        <Button kind="primary" label="Become a member" href={joinPath(slug)} />
      </EmptyState>
    </Screen>
  );
}
