import { useClosures } from '@/features/closures/queries';
import { usePerson } from '@/features/requests/useAllowedActions';
import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { useNow } from '@/utils/useNow';
import { useMyOpenRequests, useWithQueued } from '../queries';
import { groupOf, likelyList } from './groups';

const NONE = [];

/** The signed-in person's open requests by group, and the way to set a rejection aside on this device. */
export function useMyRequests() {
  const person = usePerson();
  const now = useNow();
  const query = useMyOpenRequests();
  const requests = useWithQueued(query.data);
  const closures = useClosures().data ?? NONE;
  const [setAside, keepAside] = useRemembered(`rejections-set-aside:${useProject().id}`, NONE);

  const groups = { attention: [], waiting: [], coming: [], past: [] };
  for (const request of requests) groups[groupOf(request, person, now, { setAside, closures })].push(request);

  function dismiss(rejected) {
    const stillListed = setAside.filter((version) => requests.some((request) => request.updated_at === version));
    keepAside([...stillListed, rejected.updated_at]);
  }
  return { query, groups, likely: likelyList(groups, person), closures, dismiss, now };
}
