import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { personKey, personQuery } from '@/store/queries';
import { joinPages, usePagedQuery } from '@/store/usePagedQuery';
import { api } from '@/utils/supabase';

const PAGE = 30;

export function useNotices() {
  return usePagedQuery(
    personQuery(['notices', 'list'], {
      queryFn: ({ pageParam }) => api.rpc('list_notices', { before: pageParam }),
      initialPageParam: null,
      getNextPageParam: (page) => (page.length === PAGE ? page.at(-1).id : undefined),
      select: joinPages,
      // Only the count is on the timer. The inbox reads the list again when that moves.
      refetchInterval: false,
    }),
  );
}

/** Reads the person's projects again too, since a notice may be the first sign of a new one. */
export function useRefreshInbox() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: personKey() }, { cancelRefetch: false }),
    [queryClient],
  );
}

/** Takes the ids `{ first, last }`. Without `first` it marks everything up to `last`. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (range) => api.rpc('mark_notices_read', range),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: personKey('notices') }),
  });
}
