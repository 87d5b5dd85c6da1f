import { useMutation, useQueryClient } from '@tanstack/react-query';

/** Fetches the focused screen's API queries again. Device queries have no `meta` and are skipped. */
export function useRefresh(): { isRefreshing: boolean; refreshScreen(): void } {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      queryClient.refetchQueries({
        type: 'active',
        predicate: (query) => query.meta !== undefined,
      }),
  });
  return { isRefreshing: isPending, refreshScreen: () => mutate() };
}
