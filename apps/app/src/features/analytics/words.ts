import type { Period, RecordFilter } from '@rollbook/contract/analytics';
import { FIGURES, type FigureId } from '@rollbook/contract/figures';
import { useCommunity } from '@/platform/community';
import { formatDay } from '@/ui';

export const useWording = (id: FigureId) => ({ ...FIGURES[id], currency: useCommunity().community.currency });

export const formatPeriod = ({ from, to }: Period) => `${formatDay(from)} to ${formatDay(to)}`;

export function useRecordsPath() {
  const { path } = useCommunity();
  return (filter: RecordFilter) => {
    const query = Object.entries(filter).flatMap(([key, value]) =>
      value ? `${key}=${encodeURIComponent(value)}` : [],
    );
    return `${path('admin', 'analytics', 'records')}?${query.join('&')}`;
  };
}
