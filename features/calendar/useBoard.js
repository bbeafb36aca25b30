import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { holdsSlot } from '#rules/conflicts';
import { addDays, datesFrom, daysBetween } from '#rules/time';
import { useClosuresOn } from '@/features/closures/queries';
import { dayQuery, useQueuedWrites } from '@/features/requests/queries';
import { withQueued } from '@/features/requests/withQueued';
import { useProject } from '@/store/project';
import { conflictFinder, daysOf } from './board';

const NO_CLOSURES = [];

function stateOf(read) {
  if (read.data) return 'known';
  return read.errorUpdateCount ? 'missing' : 'loading';
}

const combine = (reads) => ({
  lists: reads.map((read) => read.data ?? []),
  states: reads.map(stateOf),
  error: reads.find((read) => !read.data && read.error)?.error,
});

/** These site days, each as far as this device knows it, with a way to find what any request conflicts with. */
export function useBoard(first, last, passes = holdsSlot) {
  const project = useProject();
  const queryClient = useQueryClient();
  const zone = project.time_zone;

  // A day more at each end, where a request that runs past midnight may meet its conflict.
  const dates = useMemo(() => datesFrom(addDays(first, -1), daysBetween(first, last) + 3), [first, last]);
  const queries = useMemo(() => dates.map((date) => dayQuery(project, date)), [project, dates]);
  const { lists, states, error } = useQueries({ queries, combine });
  const queued = useQueuedWrites();
  const closures = useClosuresOn(dates[0], dates.at(-1)).data ?? NO_CLOSURES;
  const requests = useMemo(() => withQueued(lists.flat(), queued), [lists, queued]);

  const days = useMemo(() => {
    const wanted = dates.map((date, index) => ({ date, state: states[index] })).slice(1, -1);
    return daysOf({ dates: wanted, requests, closures, passes, zone });
  }, [dates, states, requests, closures, passes, zone]);

  return {
    days,
    conflictsOf: useMemo(() => conflictFinder(requests, closures), [requests, closures]),
    error,
    refetch: () => queries.forEach((query) => queryClient.prefetchQuery(query)),
  };
}
