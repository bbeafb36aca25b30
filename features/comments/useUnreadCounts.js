import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useProject } from '@/store/project';
import { projectKey, projectQuery } from '@/store/queries';
import { useRemembered } from '@/store/useRemembered';
import { useUserScope } from '@/store/UserScope';
import { api } from '@/utils/supabase';

// The device's latest marks go with every read of the counts, so one that was made with no signal needs no queue.
const MARKS_KEPT = 50;
// The feed does not see what the same person reads on another device.
const OTHER_DEVICES_MS = 30_000;
const NONE = {};

const marksKey = (projectId) => `readMarks.${projectId}`;

/** How many unread comments each of the open project's requests has, by request id. One call serves every screen. */
export function useUnreadCounts() {
  const { id } = useProject();
  const { remembered } = useUserScope();
  const [marks] = useRemembered(marksKey(id), NONE);
  const { data = NONE } = useQuery(
    projectQuery(id, ['unread'], {
      watches: [{ topic: 'threads' }],
      keep: true,
      refetchInterval: OTHER_DEVICES_MS,
      refetchOnWindowFocus: 'always',
      staleTime: OTHER_DEVICES_MS,
      queryFn: () => api.rpc('sync_read_marks', { project_id: id, marks: remembered.get(marksKey(id)) }),
    }),
  );
  return useMemo(() => {
    const unread = Object.entries(data).filter(([requestId, [, last]]) => last > (marks[requestId] ?? 0));
    return Object.fromEntries(unread.map(([requestId, [count]]) => [requestId, count]));
  }, [data, marks]);
}

/** The last entry of a thread that was seen on this device, and the function that moves that on. */
export function useReadMark({ project_id: projectId, id }) {
  const { remembered, queryClient } = useUserScope();
  const [marks] = useRemembered(marksKey(projectId), NONE);
  const markRead = useCallback(
    (entryId) => {
      const { [id]: held = 0, ...others } = remembered.get(marksKey(projectId)) ?? NONE;
      if (entryId <= held) return;
      const latest = [...Object.entries(others), [id, entryId]].slice(-MARKS_KEPT);
      remembered.set(marksKey(projectId), Object.fromEntries(latest));
      queryClient.invalidateQueries({ queryKey: projectKey(projectId, 'unread') });
    },
    [remembered, queryClient, projectId, id],
  );
  return [marks[id] ?? 0, markRead];
}
