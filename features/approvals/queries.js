import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { DAY, MINUTE, isoOf } from '#rules/time';
import { withQueued } from '@/features/requests/withQueued';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { joinPages, usePagedQuery } from '@/store/usePagedQuery';
import { useUser } from '@/store/UserScope';
import { api } from '@/utils/supabase';

const PAGE = 50;
export const MOST_OF_MINE = 300;
const MINE_DAYS_BACK = 7;

// These lists also change by the clock, which the feed does not see.
const listQuery = (projectId, key, options) =>
  projectQuery(projectId, key, { watches: [{ topic: 'requests' }], refetchInterval: MINUTE, ...options });

/** Takes `{ request, action, ...more }`, where `request` is the copy that the admin was looking at. */
export function useDecision() {
  return useProjectMutation(({ request, ...decision }) =>
    api.invoke('decide-request', { request_id: request.id, seen: request.updated_at, ...decision }),
  );
}

/** Takes `{ request_id, seen }` for each request, and gives `{ approved, left }`. */
export function useApproveClear() {
  return useProjectMutation((requests, project) =>
    api.invoke('decide-request', { action: 'approve_clear', project_id: project.id, requests }),
  );
}

export function useCorrectActuals() {
  return useProjectMutation(({ request, actual_start = null, actual_end = null }) =>
    api.rpc('correct_actuals', { request_id: request.id, seen: request.updated_at, actual_start, actual_end }),
  );
}

/** `{ waiting, urgent, unclosed }`, for admins. */
export function useApprovalCounts() {
  const { id, role } = useProject();
  return useQuery(
    listQuery(id, ['approval-counts'], {
      keep: true,
      enabled: role === 'admin',
      queryFn: () => api.rpc('approval_counts', { project_id: id }),
    }),
  ).data;
}

/** A long list, a page at a time. A tab stays mounted behind the others, so it is kept current only while in front. */
function usePages(key, options) {
  const { id } = useProject();
  return usePagedQuery(listQuery(id, key, { enabled: useIsFocused(), staleTime: MINUTE, ...options }));
}

const joinQueue = ({ pages }) => ({ entries: pages.flatMap((page) => page.entries), clear: pages[0].clear });

/** `{ entries, clear }`, as the SQL function approval_queue describes them. */
export function useQueue(urgent) {
  const { id } = useProject();
  return usePages(['approval-queue', urgent], {
    watches: [{ topic: 'requests' }, { topic: 'closures' }],
    queryFn: ({ pageParam }) => api.rpc('approval_queue', { project_id: id, urgent, after: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ entries }) => (entries.length === PAGE ? entries.at(-1).request.number : undefined),
    select: joinQueue,
  });
}

/** The requests that `narrow` leaves, the latest end first. */
function useLatestFirst(key, narrow) {
  const { id } = useProject();
  const readBefore = (last) => (db) => {
    const page = narrow(db.from('requests').select().eq('project_id', id))
      .order('ends_at', { ascending: false })
      .order('number', { ascending: false })
      .limit(PAGE);
    return last ? page.lte('ends_at', last.ends_at).or(`ends_at.lt."${last.ends_at}",number.lt.${last.number}`) : page;
  };
  return usePages(key, {
    queryFn: ({ pageParam }) => api.run(readBefore(pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === PAGE ? page.at(-1) : undefined),
    select: joinPages,
  });
}

/** Approved requests whose time is over. */
export const useUnclosed = () =>
  useLatestFirst(['unclosed'], (requests) => requests.eq('status', 'approved').lt('ends_at', isoOf(Date.now())));

/** The filter for what the signed-in person booked, is assigned, escorts or operates the equipment of. */
function useInvolvement() {
  const { operator_of } = useProject();
  const { id } = useUser();
  return [
    ...['created_by', 'assignee_id', 'escort_id'].map((column) => `${column}.eq.${id}`),
    ...(operator_of.length > 0 ? [`equipment_ids.ov.{${operator_of}}`] : []),
  ].join();
}

/** The person's requests that are still open, soonest first. The tab's count reads them, so they are there with no signal. */
export function useMyOpenRequests() {
  const { id } = useProject();
  const involved = useInvolvement();
  const read = (db) =>
    db
      .from('requests')
      .select()
      .eq('project_id', id)
      .or(involved)
      .in('status', ['pending', 'approved', 'rejected'])
      .gt('starts_at', isoOf(Date.now() - MINE_DAYS_BACK * DAY))
      .order('starts_at')
      .limit(MOST_OF_MINE);
  return useQuery(
    projectQuery(id, ['my-open', involved], {
      watches: [{ topic: 'requests' }],
      keep: true,
      queryFn: () => api.run(read),
    }),
  );
}

/** The person's requests that are closed, or whose time is over. */
export function useMyPastRequests() {
  const involved = useInvolvement();
  return useLatestFirst(['my-past', involved], (requests) =>
    requests.or(involved).or(`status.in.(completed,void),ends_at.lt."${isoOf(Date.now())}"`),
  );
}

/** These requests in order of start, with this device's queued writes laid over them, and any that only it has yet. */
export function useWithQueued(requests) {
  const { id } = useProject();
  const queued = useOutboxItems((item) => item.projectId === id && (item.patch || item.creates));
  return useMemo(() => withQueued(requests ?? [], queued), [requests, queued]);
}
