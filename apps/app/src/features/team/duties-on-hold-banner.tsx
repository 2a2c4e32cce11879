import { useCommunity } from '@/platform/community';
import { Banner, Button } from '@/ui';

export function DutiesOnHoldBanner() {
  const { community, needsTwoStep } = useCommunity();
  return (
    needsTwoStep && (
      <Banner
        strip
        tone="warn"
        text={`${community.name} requires two-step sign-in of its staff. Your duties are on hold until you have it.`}
      >
        <Button label="Set it up" href="/account/two-step" />
      </Banner>
    )
  );
}
