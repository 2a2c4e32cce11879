import { members } from '@rollbook/contract/members';
import { InviteAction } from '@/features/invitations/invite-action';
import { RecordActions } from '@/features/members/bulk/record-actions';
import { RollScreen } from '@/features/members/list/roll-screen';
import { BillAction } from '@/features/payments/office/bill-action';
import { VerificationAction } from '@/features/verification/verification-action';
import { useCommunity } from '@/platform/community';
import { NoAccess, Screen } from '@/ui';

export function MembersScreen() {
  return useCommunity().can(members.list) ? (
    <RollScreen
      bulkActions={(selected) => (
        <>
          <RecordActions {...selected} />
          <InviteAction {...selected} />
          <VerificationAction {...selected} />
          <BillAction {...selected} />
        </>
      )}
    />
  ) : (
    <Screen title="Members">
      <NoAccess />
    </Screen>
  );
}
