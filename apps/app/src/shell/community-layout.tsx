import { chat, chatTopic } from '@rollbook/contract/chat';
import { SETTINGS_TOPIC } from '@rollbook/contract/communities';
import { home } from '@rollbook/contract/home';
import { memberTopics } from '@rollbook/contract/members';
import { EVERY_INBOX, inboxTopic, notifications } from '@rollbook/contract/notifications';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { DutiesOnHoldBanner } from '@/features/team/duties-on-hold-banner';
import { VerificationBanner } from '@/features/verification/verification-banner';
import { refresh, useLive } from '@/platform/api';
import { InCommunity, useCommunity } from '@/platform/community';
import { rememberCommunity } from '@/platform/session/session';
import { Column, Row, ScreenSurroundings, SkipToContent, StatusBarInk, useWidth } from '@/ui';
import { AppBanners } from './banners';
import { HeadStart } from './head-start';
import { RequireSignIn } from './require-sign-in';
import { ScreenStack } from './screen-stack';
import { SideBar } from './side-bar';
import { TabBar } from './tab-bar';
import { CommunityTopBar } from './top-bar';

export function CommunityLayout() {
  return (
    <RequireSignIn>
      <InCommunity>
        <Navigation />
      </InCommunity>
    </RequireSignIn>
  );
}

function Navigation() {
  const { community, membership } = useCommunity();
  const isNarrow = useWidth() === 'narrow';
  // Someone whom the community does not know would have Home as their only tab.
  const hasNavigation = !isNarrow || membership !== null;
  const isOwnAndShown = useIsFocused() && membership !== null;
  useLive(membership && memberTopics.member(membership.id), () => void refresh());
  useLive(membership && [inboxTopic(membership.id), EVERY_INBOX], [notifications.unread, notifications.list]);
  useLive(membership && chatTopic(membership.id), [chat.waiting]);
  useLive(SETTINGS_TOPIC, [home.visit, home.get]);
  useEffect(() => {
    if (isOwnAndShown) rememberCommunity(community.slug);
  }, [isOwnAndShown, community.slug]);

  const surroundings = useMemo(
    () => ({
      siteName: community.name,
      topBar: <CommunityTopBar />,
      banners: (
        <>
          <AppBanners />
          <DutiesOnHoldBanner />
          <VerificationBanner />
        </>
      ),
      hasNavigation,
    }),
    [community.name, hasNavigation],
  );
  return (
    <Row grow align="stretch">
      {!isNarrow && <SkipToContent />}
      {!isNarrow && <SideBar />}
      <Column grow>
        <ScreenSurroundings value={surroundings}>
          <ScreenStack />
        </ScreenSurroundings>
        {isNarrow ? hasNavigation && <TabBar /> : <StatusBarInk />}
        <HeadStart />
      </Column>
    </Row>
  );
}
