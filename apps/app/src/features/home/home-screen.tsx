import { applications } from '@rollbook/contract/applications';
import { home } from '@rollbook/contract/home';
import { waitingWork } from '@rollbook/contract/todays-work';
import { useDeferredValue, type ReactNode } from 'react';
import { ProveAddressBanner } from '@/features/accounts/prove-address-banner';
import { ApplicationBanner } from '@/features/applications/application-banner';
import { InvitationToApply } from '@/features/applications/invitation-to-apply';
import { WaitingPanel } from '@/features/applications/review/waiting-panel';
import { ShowCardButton } from '@/features/cards/show-card-button';
import { RenewalBanner } from '@/features/dues/renewal-banner';
import { LearningPanels } from '@/features/courses/home-panels';
import { EventsPanel } from '@/features/events/home-panel';
import { PostRows } from '@/features/feed/post-rows';
import { DebtBanner } from '@/features/payments/debt-banner';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useDestinations } from '@/shell/destinations';
import { Button, ListRow, QueryView, RowsCard, Screen, Section, Skeleton, useWidth } from '@/ui';
import { SetupPanel } from './setup-panel';
import { StandingCard } from './standing-card';
import { WorkPanel } from './work-panel';

export function HomeScreen() {
  const { path, ...visit } = useCommunity();
  const isKnown = visit.membership !== null;
  const query = useRead(home.get, {}, { enabled: isKnown });
  if (!isKnown) {
    return (
      <Screen title="Home">
        <InvitationToApply />
      </Screen>
    );
  }
  return (
    <Screen title="Home" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 104]} />}>
        {({ membership, application, renewal, debt, learning, events, posts }) => (
          <>
            {application && <ApplicationBanner status={application.status} />}
            {renewal && <RenewalBanner renewal={renewal} />}
            {debt && <DebtBanner {...debt} />}
            <ProveAddressBanner />
            <StandingCard standing={membership}>
              <ShowCardButton />
            </StandingCard>
            <Afterwards>
              {visit.can(applications.list) && <WaitingPanel />}
              {visit.can(waitingWork) && <WorkPanel />}
              <SetupPanel />
              <LearningPanels {...learning} />
              <EventsPanel events={events} />
              <MoreDestinations />
              {posts.length > 0 && (
                <Section
                  title="Latest posts"
                  action={<Button kind="quiet" label="See all" href={path('feed')} />}
                >
                  <PostRows posts={posts} />
                </Section>
              )}
            </Afterwards>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Drawn in a transition, so that the card shows, and can be tapped, before the panels beneath it are ready. */
const Afterwards = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;

/** What a phone's tabs have no room for. */
function MoreDestinations() {
  const { forMembers, adminHub } = useDestinations();
  const others = [...forMembers.filter(({ tab, isOnHome }) => !tab && !isOnHome), ...adminHub];
  if (useWidth() !== 'narrow' || others.length === 0) return null;
  return (
    <RowsCard>
      {others.map(({ label, hint, icon, href }) => (
        <ListRow key={href} title={label} subtitle={hint} icon={icon} href={href} />
      ))}
    </RowsCard>
  );
}
