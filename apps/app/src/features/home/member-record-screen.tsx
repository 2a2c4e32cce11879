import { members, memberTopics } from '@rollbook/contract/members';
import { records } from '@rollbook/contract/records';
import { useLocalSearchParams } from 'expo-router';
import { CreditsPanel } from '@/features/credits/credit-parts';
import { BillsPanel } from '@/features/dues/bills-panel';
import { AccountPanel } from '@/features/invitations/account-panel';
import { ActivityPanel } from '@/features/members/activity-panel';
import { NotesPanel } from '@/features/members/notes-panel';
import { DepartureBanner, DepartureButtons } from '@/features/members/record/departure';
import { DetailsPanel } from '@/features/members/record/details-panel';
import { DocumentsPanel } from '@/features/members/record/documents-panel';
import { TermsPanel } from '@/features/members/record/terms-panel';
import { SuspensionButton } from '@/features/members/suspension-button';
import { ListingPanel } from '@/features/profiles/listing-panel';
import { VerificationPanel } from '@/features/verification/verification-panel';
import { refresh, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { QueryView, Row, Screen, Skeleton, WithAside } from '@/ui';
import { StandingCard } from './standing-card';

export function MemberRecordScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path } = useCommunity();
  const query = useRead(records.get, { id });
  useLive(memberTopics.roll, [records.get, records.documents, members.activity]);
  return (
    <Screen title="Member record" width="page" back={path('admin', 'members')} onRefresh={refresh}>
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 200]} />}>
        {(member) => (
          <WithAside aside={<ActivityPanel id={id} />}>
            <StandingCard standing={member} />
            <DepartureBanner record={member} />
            <DetailsPanel record={member} />
            <TermsPanel record={member} />
            <BillsPanel person={member} />
            <CreditsPanel id={id} />
            <DocumentsPanel record={member} />
            {member.departure !== 'died' && <AccountPanel person={member} />}
            <VerificationPanel id={id} />
            <ListingPanel id={id} />
            <NotesPanel id={id} />
            <Row wrap gap={8}>
              <SuspensionButton member={member} />
              <DepartureButtons record={member} />
            </Row>
          </WithAside>
        )}
      </QueryView>
    </Screen>
  );
}
