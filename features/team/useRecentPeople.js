import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { useMembers } from './people';

const MOST_RECENT = 5;
const NOBODY = [];

/** The people last picked on this device in this project, the latest first, and the way to add one. */
export function useRecentPeople() {
  const { id } = useProject();
  const [ids, setIds] = useRemembered(`recentPeople.${id}`, NOBODY);
  const recent = useMembers(ids);
  return [recent, (userId) => setIds([...new Set([userId, ...ids])].slice(0, MOST_RECENT))];
}
