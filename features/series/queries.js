import { useQueries, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { conflictsOf } from '#rules/conflicts';
import { useClosures } from '@/features/closures/queries';
import { dayQuery, useQueuedWrites } from '@/features/requests/queries';
import { datesTouchedBy, hasFailed } from '@/features/requests/useConflicts';
import { withQueued } from '@/features/requests/withQueued';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { useUserScope } from '@/store/UserScope';
import { api } from '@/utils/supabase';
import { seriesCreation } from './seriesWrite';

/** Gives `createSeries(fields, spans)`. It resolves, once the repeat is safe on the device, to its first request. */
export function useCreateSeries() {
  const { outbox, user } = useUserScope();
  const project = useProject();
  return async (fields, spans) => {
    const write = seriesCreation({ projectId: project.id, userId: user.id, fields, spans, newId: randomUUID });
    return (await outbox.add(write)).creates[0];
  };
}

/** The requests of a series in order of start, with this device's queued writes laid over them. */
export function useSeries(seriesId) {
  const { id } = useProject();
  const queued = useQueuedWrites();
  const { data, error, errorUpdateCount, refetch } = useQuery(
    projectQuery(id, ['series', seriesId], {
      watches: [{ topic: 'requests' }],
      queryFn: () => api.run((db) => db.from('requests').select().eq('project_id', id).eq('series_id', seriesId)),
    }),
  );
  const shown = useMemo(() => {
    const isKnown = data || queued.some((item) => item.args.series_id === seriesId);
    return isKnown ? withQueued(data ?? [], queued).filter((request) => request.series_id === seriesId) : undefined;
  }, [data, queued, seriesId]);
  return { data: shown, error, errorUpdateCount, refetch };
}

/**
 * The planned dates of a repeat that `needs` a gate and equipment, each with its `conflicts` once they are known,
 * or else `unchecked` if they cannot be. Only those dates are read: sixty Mondays span more than a year.
 */
export function useCheckedDates(dates, needs) {
  const project = useProject();
  const queued = useQueuedWrites();
  const closures = useClosures();
  const daysOf = (planned) => (planned.problem ? [] : datesTouchedBy(planned, project.time_zone));
  const days = [...new Set(dates.flatMap(daysOf))];
  const reads = useQueries({ queries: days.map((day) => dayQuery(project, day)) });

  return dates.map((planned) => {
    if (planned.problem) return planned;
    const own = daysOf(planned).map((day) => reads[days.indexOf(day)]);
    if (![closures, ...own].every((read) => read.data)) {
      return { ...planned, unchecked: [closures, ...own].some(hasFailed) };
    }
    const others = withQueued(
      own.flatMap((read) => read.data),
      queued,
    );
    return { ...planned, conflicts: conflictsOf({ ...planned, ...needs }, others, closures.data) };
  });
}

/** Takes `{ request, reason }`, and gives how many were voided. */
export const useVoidSeriesFrom = () =>
  useProjectMutation(({ request, reason }) =>
    api.rpc('void_series_from', { request_id: request.id, seen: request.updated_at, reason }),
  );
