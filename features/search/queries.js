import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useQueuedWrites } from '@/features/requests/queries';
import { withQueued } from '@/features/requests/withQueued';
import { useProject } from '@/store/project';
import { projectKey, projectQuery } from '@/store/queries';
import { joinPages, usePagedQuery } from '@/store/usePagedQuery';
import { useIsOnline } from '@/utils/connection';
import { api } from '@/utils/supabase';
import { searchAmong } from './searchAmong';

const PAGE = 30;

const cursorAfter = (page) =>
  page.length >= PAGE ? { before_start: page.at(-1).starts_at, before_number: page.at(-1).number } : undefined;

/** The project's requests that match, a page at a time. With no signal it is `partial`: only the days on this device. */
export function useRequestSearch(query) {
  const { id } = useProject();
  const queryClient = useQueryClient();
  const online = useIsOnline();
  const queued = useQueuedWrites();
  const found = usePagedQuery(
    projectQuery(id, ['search', query], {
      watches: [{ topic: 'requests' }],
      fleeting: true,
      queryFn: ({ pageParam }) => api.rpc('search_requests', { project_id: id, query, ...pageParam }),
      initialPageParam: {},
      getNextPageParam: cursorAfter,
      placeholderData: keepPreviousData,
      select: joinPages,
    }),
  );
  if (online || (found.data && !found.isPlaceholderData)) return found;

  const cached = queryClient.getQueriesData({ queryKey: projectKey(id, 'day') }).flatMap(([, day]) => day ?? []);
  return { data: searchAmong(withQueued(cached, queued), query), partial: true };
}
