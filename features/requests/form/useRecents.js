import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { withRecent } from './recents';

const NONE = {};

/** What this person last booked in this project from this device, and the way to add a request to it. */
export function useRecents() {
  const [recents, setRecents] = useRemembered(`recents.${useProject().id}`, NONE);
  return [recents, (request) => setRecents(withRecent(recents, request))];
}
