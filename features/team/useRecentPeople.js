import { useQueries } from '@tanstack/react-query';
import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { memberQuery } from './people';

const MOST_RECENT = 5;
const NOBODY = [];

const stillHere = (reads) => reads.map((read) => read.data).filter((person) => person && !person.removed_at);

/** The people last picked on this device in this project, the latest first, and the way to add one. */
export function useRecentPeople() {
  const { id } = useProject();
  const [ids, setIds] = useRemembered(`recentPeople.${id}`, NOBODY);
  const recent = useQueries({ queries: ids.map((userId) => memberQuery(id, userId)), combine: stillHere });
  return [recent, (userId) => setIds([...new Set([userId, ...ids])].slice(0, MOST_RECENT))];
}
