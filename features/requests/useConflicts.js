import { conflictsOf } from '#rules/conflicts';
import { msOf, toSite } from '#rules/time';
import { useClosures } from '@/features/closures/queries';
import { useProject } from '@/store/project';
import { useRequestsOn } from './queries';

// A query with no data forgets its error each time that it tries again.
export const hasFailed = (query) => !query.data && Boolean(query.error || query.errorUpdateCount);

/** The first and the last site date that a span touches. */
export const datesTouchedBy = ({ starts_at, ends_at }, zone) =>
  [starts_at, msOf(ends_at) - 1].map((instant) => toSite(instant, zone).date);

/**
 * All that can stand in a request's way on these site days: `others` and `closures`, once they are `known`.
 * They are `unavailable` when they are not on the device and could not be read.
 */
export function useObstaclesOn(first, last) {
  const requests = useRequestsOn(first, last);
  const closures = useClosures();
  return {
    others: requests.data,
    closures: closures.data,
    known: Boolean(requests.data && closures.data),
    unavailable: hasFailed(requests) || hasFailed(closures),
  };
}

/** `conflicts` are undefined while they are unknown, and `unavailable` says that waiting will not help. */
export function useConflictCheck(request) {
  const { others, closures, known, unavailable } = useObstaclesOn(...datesTouchedBy(request, useProject().time_zone));
  return { conflicts: known ? conflictsOf(request, others, closures) : undefined, unavailable };
}

/** What stands in the way of a request, or of a draft with its times and resources. Undefined while that is unknown. */
export const useConflicts = (request) => useConflictCheck(request).conflicts;
