import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { LONGEST_HOURS } from '#rules/span';
import { HOUR, boundsOf, datesFrom, daysBetween, isoOf, msOf, overlaps } from '#rules/time';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { projectKey, projectQuery } from '@/store/queries';
import { batched } from '@/utils/batched';
import { api } from '@/utils/supabase';
import { newerOf, withQueued } from './withQueued';

const within =
  ({ from, to }) =>
  (request) =>
    overlaps(request.starts_at, request.ends_at, from, to);

function readBetween(projectId, { from, to }) {
  // The lower bound on the start adds nothing to the answer, but keeps the read on its index.
  const earliestStart = isoOf(msOf(from) - LONGEST_HOURS * HOUR);
  return api.readAll(
    (db) =>
      db
        .from('requests')
        .select()
        .eq('project_id', projectId)
        .gt('starts_at', earliestStart)
        .lt('starts_at', to)
        .gt('ends_at', from),
    { sortBy: 'starts_at', key: 'number' },
  );
}

/** Days that are asked for together and follow one another are read as one span. */
const readDay = batched(async (projectId, days) => {
  const spans = [];
  for (const day of days.sort((a, b) => msOf(a.from) - msOf(b.from))) {
    if (spans.at(-1)?.to === day.from) spans.at(-1).to = day.to;
    else spans.push({ ...day });
  }
  const read = await Promise.all(spans.map((span) => readBetween(projectId, span)));
  return (day) => read[spans.findIndex((span) => span.from <= day.from && day.to <= span.to)].filter(within(day));
});

/** Every request that touches a site day, whatever its status. */
export function dayQuery(project, date) {
  const bounds = boundsOf(date, date, project.time_zone);
  return projectQuery(project.id, ['day', project.time_zone, date], {
    watches: [{ topic: 'requests', ...bounds }],
    queryFn: () => readDay(project.id, bounds),
  });
}

function combineDays(days) {
  const missing = days.filter((day) => !day.data);
  return {
    days: missing.length ? undefined : days.map((day) => day.data),
    error: missing.find((day) => day.error)?.error,
    errorUpdateCount: missing[0]?.errorUpdateCount,
  };
}

/**
 * The requests that touch these site days, in order of start, with this device's queued writes laid over them.
 * It has the shape of a query, and no `data` until every one of the days is known.
 */
export function useRequestsOn(first, last = first) {
  const project = useProject();
  const queryClient = useQueryClient();
  const queued = useQueuedWrites();
  const queries = useMemo(
    () => datesFrom(first, daysBetween(first, last) + 1).map((date) => dayQuery(project, date)),
    [project, first, last],
  );
  const { days, ...state } = useQueries({ queries, combine: combineDays });
  const data = useMemo(
    () => days && withQueued(days.flat(), queued).filter(within(boundsOf(first, last, project.time_zone))),
    [days, queued, first, last, project.time_zone],
  );
  return { ...state, data, refetch: () => queries.forEach((query) => queryClient.prefetchQuery(query)) };
}

export function useQueuedWrites() {
  const { id } = useProject();
  return useOutboxItems((item) => item.projectId === id && (item.patch || item.creates));
}

function copyInCachedDays(queryClient, projectId, requestId) {
  return queryClient
    .getQueriesData({ queryKey: projectKey(projectId, 'day') })
    .map(([, requests]) => requests?.find((request) => request.id === requestId))
    .reduce(newerOf, undefined);
}

async function readRequest(projectId, requestId) {
  if (!z.guid().safeParse(requestId).success) return null;
  const [request] = await api.run((db) => db.from('requests').select().eq('project_id', projectId).eq('id', requestId));
  return request ?? null;
}

/** One request, likewise; its `data` is null when there is none. A cached day's copy serves with no signal. */
export function useRequest(requestId) {
  const { id } = useProject();
  const queued = useQueuedWrites();
  const {
    data: read,
    error,
    errorUpdateCount,
    refetch,
  } = useQuery(
    projectQuery(id, ['request', requestId], {
      watches: [{ topic: 'requests', id: requestId }],
      queryFn: () => readRequest(id, requestId),
    }),
  );
  const stored = newerOf(read, copyInCachedDays(useQueryClient(), id, requestId));
  const shown = useMemo(
    () => withQueued(stored ? [stored] : [], queued).find((request) => request.id === requestId),
    [stored, queued, requestId],
  );
  return { data: shown ?? read, error, errorUpdateCount, refetch };
}
