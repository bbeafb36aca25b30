import { useQuery, useQueryClient } from '@tanstack/react-query';
import { msOf } from '#rules/time';
import { useProject } from '@/store/project';
import { projectKey, projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

const watchesOf = (id) => ['requests', 'threads', 'thread_details'].map((topic) => ({ topic, id }));

/**
 * The end of a request's thread: its last `entries`, the id of the one `older`, its `photos`, the reader's
 * `first_unread`, `unread_page` and `following`, and by how much the server's clock is `ahead` of the device's.
 * `backTo()` gives an entry that must stay in it. `firstRead` is a read of many threads that is already under way.
 */
export function threadQuery(projectId, requestId, { backTo, firstRead } = {}) {
  const begun = firstRead ? [firstRead] : [];
  return projectQuery(projectId, ['thread', requestId], {
    watches: watchesOf(requestId),
    async queryFn() {
      const { now, ...thread } =
        (await begun.pop())?.[requestId] ??
        (await api.rpc('read_thread', { project_id: projectId, request_id: requestId, back_to: backTo?.() }));
      return { ...thread, ahead: msOf(now) - Date.now() };
    },
  });
}

/** Pages of a thread in both directions, starting `{ from }` an entry or ending at one, `{ to }`. */
export const threadPagesQuery = (projectId, requestId, show, start) =>
  projectQuery(projectId, ['threadPages', requestId, show, start], {
    watches: watchesOf(requestId),
    fleeting: true,
    enabled: Boolean(start),
    initialPageParam: start,
    getPreviousPageParam: ({ older }) => (older ? { to: older } : undefined),
    getNextPageParam: ({ newer }) => (newer ? { from: newer } : undefined),
    queryFn: ({ pageParam }) =>
      api.rpc('read_thread_page', { project_id: projectId, request_id: requestId, show, ...pageParam }),
  });

/** The id of the request with this number, or null, as a query. A cached day knows it with no signal. */
export function useRequestId(number) {
  const { id } = useProject();
  const cached = useQueryClient()
    .getQueriesData({ queryKey: projectKey(id, 'day') })
    .flatMap(([, requests]) => requests ?? [])
    .find((request) => request.number === number);
  return useQuery(
    projectQuery(id, ['requestId', number], {
      watches: [{ topic: 'requests' }],
      fleeting: true,
      initialData: cached?.id,
      async queryFn() {
        const [found] = await api.run((db) => db.from('requests').select('id').match({ project_id: id, number }));
        return found?.id ?? null;
      },
    }),
  );
}
