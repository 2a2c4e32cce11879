import { dayIn } from '@rollbook/contract/calendar';
import { useCommunity } from './community';
import { useNow } from './use-now';

/** The community's date. Until the server has said it, the device's clock does, so that what needs it is fetched at once. */
export function useToday(answer: { today: string } | undefined) {
  const byTheDevice = dayIn(useCommunity().community.timeZone, useNow());
  return answer?.today ?? byTheDevice;
}
