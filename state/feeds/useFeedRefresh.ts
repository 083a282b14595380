import { useMutation, useQueryClient } from '@tanstack/react-query';

export interface FeedRefresh {
  isRefreshing: boolean;
  refreshFeeds(): void;
}

/** Refetches every mounted query, for pull to refresh and "Try again". */
export function useFeedRefresh(): FeedRefresh {
  const queryClient = useQueryClient();
  const { isPending, mutate } = useMutation({ mutationFn: () => queryClient.invalidateQueries() });
  return { isRefreshing: isPending, refreshFeeds: () => mutate() };
}
