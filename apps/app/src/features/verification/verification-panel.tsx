import { verification, VERIFICATIONS_TOPIC } from '@rollbook/contract/verification';
import { useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, QueryView, Section, Skeleton } from '@/ui';
import { StatusCard } from './status-card';

/** On a member's record. */
export function VerificationPanel({ id }: { id: string }) {
  const { path } = useCommunity();
  useLive(VERIFICATIONS_TOPIC, [verification.get]);
  return (
    <QueryView query={useRead(verification.get, { id })} skeleton={<Skeleton blocks={[120]} />}>
      {(review) =>
        (review.verification ?? review.can.ask) && (
          <Section title="Verification">
            <StatusCard id={id} {...review}>
              {review.can.decide && (
                <Button label="Review the proof" href={path('admin', 'verifications', id)} />
              )}
            </StatusCard>
          </Section>
        )
      }
    </QueryView>
  );
}
