import { alreadyAMemberPath } from '@rollbook/contract/links';
import { InCommunity, useCommunity } from '@/platform/community';
import { withNext } from '@/platform/session/next-path';
import { useUserId } from '@/platform/session/session';
import { Banner, Button, Column, CoverScreen, QueryView, RowsCard, Section, Skeleton, Text } from '@/ui';
import { useOffers } from './use-offers';

export function JoinScreen() {
  return (
    <InCommunity>
      <Welcome />
    </InCommunity>
  );
}

function Welcome() {
  const { community, membership } = useCommunity();
  return (
    <CoverScreen title="Become a member" cover={community}>
      {!community.sectionsOff.includes('applications') && <Categories />}
      <NextStep />
      {!membership?.number && (
        <Button kind="quiet" label="Already a member?" href={alreadyAMemberPath(community.slug)} />
      )}
    </CoverScreen>
  );
}

function Categories() {
  const { offers, costs } = useOffers();
  if (offers.data?.items.length === 0) return null;
  return (
    <Section title="Categories of membership">
      <QueryView query={offers} skeleton={<Skeleton rows={2} />}>
        {({ items }) => (
          <RowsCard>
            {items.map(({ id, name, description }) => (
              <Column key={id} paddingX={16} paddingY={12}>
                <Text weight="medium">{name}</Text>
                {description ? (
                  <Text variant="small" color="muted">
                    {description}
                  </Text>
                ) : null}
                {costs.get(id) ? <Text variant="small">{costs.get(id)}</Text> : null}
              </Column>
            ))}
          </RowsCard>
        )}
      </QueryView>
    </Section>
  );
}

function NextStep() {
  const { community, membership, path } = useCommunity();
  const isSignedIn = useUserId() !== null;
  if (membership?.number) {
    return (
      <Banner tone="good" text="You are already on the roll.">
        <Button kind="primary" label="Go to Home" href={path()} />
      </Banner>
    );
  }
  if (community.sectionsOff.includes('applications')) {
    return (
      <Banner
        tone="neutral"
        title="Applications are closed"
        text={`${community.name} is not taking applications online. Contact its office about joining.`}
      />
    );
  }
  const form = path('application');
  return (
    <Button kind="primary" label="Apply to join" href={isSignedIn ? form : withNext('/sign-up', form)} />
  );
}
