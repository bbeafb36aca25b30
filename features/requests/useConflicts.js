import { conflictsOf } from '#rules/conflicts';
import { toSite } from '#rules/time';
import { useProject } from '@/store/project';
import { useRequestsOn } from './queries';

/** What stands in the way of a request, or of a draft with its times and resources. Undefined while that is unknown. */
export function useConflicts(request) {
  const zone = useProject().time_zone;
  const nearby = useRequestsOn(toSite(request.starts_at, zone).date, toSite(request.ends_at, zone).date).data;
  return nearby && conflictsOf(request, nearby);
}
