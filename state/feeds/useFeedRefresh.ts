import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

export interface FeedRefresh {
  isRefreshing: boolean;
  refreshFeeds(): void;
}

/** Refetches every mounted query, for pull to refresh and "Try again". */
export function useFeedRefresh(): FeedRefresh {
  const queryClient = useQueryClient();
  // RefreshControl retracts unless this is set synchronously, which a mutation's state is not.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshFeeds(): void {
    setIsRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshFeeds };
}
