import { useState } from 'react';

/** The spinner shows for a pull, and not for the fetches that happen by themselves. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refetch?.().finally(() => setRefreshing(false));
    },
  };
}
