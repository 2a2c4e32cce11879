import { applications, type Offer } from '@rollbook/contract/applications';
import { describePeriod } from '@/features/dues/words';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { dotted } from '@/ui';

/** The categories that take applications, and what each costs, in words. */
export function useOffers() {
  const { money } = useCommunity();
  const offers = useRead(applications.offers, {});
  const describe = ({ price, joiningFee, period }: Offer) =>
    dotted(
      price !== null && (price === 0 ? 'Free' : money(price)),
      price !== null && describePeriod(period),
      joiningFee > 0 && `${money(joiningFee)} to join`,
    );
  const costs = new Map(offers.data?.items.map((offer) => [offer.id, describe(offer)]));
  return { offers, costs };
}
