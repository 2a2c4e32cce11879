import { members, memberTopics } from '@rollbook/contract/members';
import { useLocalSearchParams } from 'expo-router';
import { AccountPanel } from '@/features/invitations/account-panel';
import { ActivityPanel } from '@/features/members/activity-panel';
import { NotesPanel } from '@/features/members/notes-panel';
import { SuspensionButton } from '@/features/members/suspension-button';
import { refresh, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { QueryView, Screen, Skeleton, WithAside } from '@/ui';
import { StandingCard } from './standing-card';

export function MemberRecordScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path } = useCommunity();
  const query = useRead(members.get, { id });
  useLive(memberTopics.roll, [members.get]);
  return (
    <Screen
      title="Member record"
      width="page"
      back={path('admin', 'members')}
      actions={query.data && <SuspensionButton member={query.data} />}
      onRefresh={refresh}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 200]} />}>
        {(member) => (
          <WithAside aside={<ActivityPanel id={id} />}>
            <StandingCard standing={member} />
            <AccountPanel person={member} />
            <NotesPanel id={id} />
          </WithAside>
        )}
      </QueryView>
    </Screen>
  );
}
