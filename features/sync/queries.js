import { useQuery } from '@tanstack/react-query';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

function fieldsChangedBy({ kind, from_status, to_status, details }) {
  return [
    ...Object.keys(details.changes ?? {}),
    from_status !== to_status && 'status',
    kind === 'assigned' && 'assignee_id',
  ].filter(Boolean);
}

/** For each field of a request, the event that last changed it. */
export function useLastChanges({ id, project_id }) {
  return useQuery(
    projectQuery(project_id, ['lastChanges', id], {
      watches: [{ topic: 'requests', id }],
      async queryFn() {
        const events = await api.readAll((db) =>
          db.from('events').select().eq('request_id', id).not('version', 'is', null),
        );
        return Object.fromEntries(
          events.flatMap((event) =>
            fieldsChangedBy(event).map((field) => [field, { actor_id: event.actor_id, at: event.at }]),
          ),
        );
      },
    }),
  );
}
