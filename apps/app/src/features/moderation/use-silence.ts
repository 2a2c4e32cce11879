import { useCommunity } from '@/platform/community';
import { useNow } from '@/platform/use-now';
import { formatInstant } from '@/ui';

/** Why this member may not post, comment or chat for now, if they may not. */
export function useSilence() {
  const { mutedUntil, verification } = useCommunity();
  const now = useNow();
  if (mutedUntil && mutedUntil > now) return `A moderator has muted you until ${formatInstant(mutedUntil)}.`;
  const isUnverified = verification === 'pending' || verification === 'failed';
  return isUnverified ? 'You can write again once you have sent the proof of your membership.' : undefined;
}
