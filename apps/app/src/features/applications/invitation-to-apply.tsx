import { applications } from '@rollbook/contract/applications';
import IdCard from 'lucide-react-native/icons/id-card';
import { useCommunity } from '@/platform/community';
import { Button, EmptyState } from '@/ui';

/** A community's Home for someone it does not know yet. */
export function InvitationToApply() {
  const { community, path, can } = useCommunity();
  if (!can(applications.mine))
    return <EmptyState icon={IdCard} title={community.name} text="To become a member, contact its office." />;
  return (
    <EmptyState
      icon={IdCard}
      title={`Join ${community.name}`}
      text={community.about || 'Applying takes four short steps, and you can stop and come back at any time.'}
    >
      <Button kind="primary" label="Apply" href={path('application')} />
    </EmptyState>
  );
}
