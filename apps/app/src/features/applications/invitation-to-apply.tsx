import { applications } from '@rollbook/contract/applications';
import { alreadyAMemberPath } from '@rollbook/contract/links';
import IdCard from 'lucide-react-native/icons/id-card';
import { useCommunity } from '@/platform/community';
import { Button, EmptyState } from '@/ui';

/** A community's Home for someone it does not know yet. */
export function InvitationToApply() {
  const { community, path, can } = useCommunity();
  const claim = <Button kind="quiet" label="Already a member?" href={alreadyAMemberPath(community.slug)} />;
  if (!can(applications.mine))
    return (
      <EmptyState icon={IdCard} title={community.name} text="To become a member, contact its office.">
        {claim}
      </EmptyState>
    );
  return (
    <EmptyState
      icon={IdCard}
      title={`Join ${community.name}`}
      text={community.about || 'Applying takes four short steps, and you can stop and come back at any time.'}
    >
      <Button kind="primary" label="Apply" href={path('application')} />
      {claim}
    </EmptyState>
  );
}
