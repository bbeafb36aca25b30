import { hashKey } from '@tanstack/react-query';
import { threadQuery } from '@/features/activity/queries';
import { peopleIn } from '@/features/activity/threadRows';
import { memberQuery } from '@/features/team/people';
import { projectQuery } from '@/store/queries';
import { chunksOf } from '@/utils/batched';
import { api } from '@/utils/supabase';

// Beyond the nearest, a thread that is only history is not worth its room in the stored cache.
const NEAREST = 100;
const THREADS_PER_CALL = 200;

const talkedAboutQuery = (projectId) =>
  projectQuery(projectId, ['talkedAbout'], {
    watches: [{ topic: 'threads' }],
    queryFn: () => api.rpc('list_threads', { project_id: projectId }),
  });

/** Puts the recent activity of these requests in the cache, in a few calls, so that their threads open with no signal. */
export async function prefetchThreads(queryClient, projectId, requestIds) {
  const talkedAbout = new Set(await queryClient.fetchQuery(talkedAboutQuery(projectId)));
  const lacking = requestIds.filter((id, index) => {
    if (index >= NEAREST && !talkedAbout.has(id)) return false;
    const held = queryClient.getQueryCache().get(hashKey(threadQuery(projectId, id).queryKey));
    // An open thread looks after itself.
    return !held || (!held.isActive() && held.isStale());
  });

  // The nearest last, since the stored cache favours the latest reads.
  for (const ids of chunksOf(lacking.reverse(), THREADS_PER_CALL)) {
    const reading = api.rpc('read_threads', { project_id: projectId, request_ids: ids });
    // Fetched rather than set, so that the change feed sees each read as in flight.
    const fetchThread = (id) =>
      queryClient.prefetchQuery({ ...threadQuery(projectId, id, { firstRead: reading }), retry: false });
    const [threads] = await Promise.all([reading, ...ids.map(fetchThread)]);
    const people = new Set(Object.values(threads).flatMap(peopleIn));
    await Promise.all([...people].map((id) => queryClient.prefetchQuery(memberQuery(projectId, id))));
  }
}
