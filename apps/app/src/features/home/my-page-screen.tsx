import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { ShowCardButton } from '@/features/cards/show-card-button';
import { CertificateRows } from '@/features/certificates/certificate-rows';
import { OwnRecordPanel } from '@/features/members/record/own-record-panel';
import { BlockedPanel } from '@/features/moderation/blocked-panel';
import { LeaveButton } from '@/features/privacy/leave-button';
import { ProfilePanel } from '@/features/profiles/profile-panel';
import { refresh } from '@/platform/api';
import { BRAND } from '@/platform/brand';
import { useCommunity } from '@/platform/community';
import { ListRow, NoAccess, RowsCard, Screen } from '@/ui';
import { StandingCard } from './standing-card';

export function MyPageScreen() {
  const { membership, path } = useCommunity();
  return (
    <Screen title="My Page" onRefresh={refresh}>
      {membership ? (
        <StandingCard standing={membership}>
          <ShowCardButton />
        </StandingCard>
      ) : (
        <NoAccess />
      )}
      {membership && <ProfilePanel />}
      {membership && <CertificateRows />}
      {membership && <OwnRecordPanel />}
      <RowsCard>
        {membership && <ListRow icon={Wallet} title="Payments" href={path('payments')} />}
        {membership && (
          <ListRow icon={Bell} title="Notification settings" href={path('me', 'notifications')} />
        )}
        <ListRow icon={KeyRound} title="Account" href="/account" />
        {!BRAND.community && <ListRow icon={ArrowLeftRight} title="My communities" href="/communities" />}
      </RowsCard>
      <BlockedPanel />
      <LeaveButton />
    </Screen>
  );
}
