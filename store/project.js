import { useMutation } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { Unreachable } from '#rules/failures';
import { personKey } from './queries';
import { useUserScope } from './UserScope';

export const ProjectContext = createContext(null);

/** The open project, as described in rules/project.js. */
export const useProject = () => useContext(ProjectContext);

/** When the open project's reads were last known to be current, in milliseconds. */
export function useLastSynced() {
  const { feed } = useUserScope();
  const { id } = useProject();
  return useSyncExternalStore(feed.onSynced, () => feed.lastSynced(id));
}

/**
 * A write to the open project that needs a connection. It is done once the screens show its result or,
 * after a refusal, what made the server refuse.
 */
export function useProjectMutation(write) {
  const { feed, queryClient } = useUserScope();
  const project = useProject();
  return useMutation({
    mutationFn: (input) => write(input, project),
    async onSettled(_, error) {
      if (error instanceof Unreachable) return;
      // A plan runs out by the clock, which the feed does not see.
      if (error?.key === 'plan_expired') queryClient.invalidateQueries({ queryKey: personKey() });
      await feed.sync(project.id).catch(() => {});
    },
  });
}
