import { fact } from '#platform';
import type { BillRow } from './tables';

/** It is paid or waived: whoever raised it grants what it was for. After `billUnsettled`, it can happen again. */
export const billSettled = fact<BillRow>('billSettled');
/** It was settled, and its payment has been reversed, charged back or refunded in full. */
export const billUnsettled = fact<BillRow>('billUnsettled');
/** It is credited in full, and can never be settled. Money that still arrives is shown for refund. */
export const billCancelled = fact<BillRow>('billCancelled');
