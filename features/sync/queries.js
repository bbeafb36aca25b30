import { useMutation, useQuery } from '@tanstack/react-query';
import { useOutbox } from '@/store/outbox/useOutbox';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';
import { namesWhatIsGone, withoutWhatIsGone } from './withoutWhatIsGone';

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

// From the server, since the write's project may not be the open one, whose lists alone are kept current.
async function equipmentInService(ids) {
  const rows = await api.run((db) => db.from('equipment').select('id').in('id', ids).eq('active', true));
  return rows.map(({ id }) => id);
}

/** Queues a refused write again, without whatever has left the site. */
export function useSendAgain() {
  const outbox = useOutbox();
  return useMutation({
    mutationFn: async (item) =>
      outbox.retry(item.id, namesWhatIsGone(item) ? await withoutWhatIsGone(item, equipmentInService) : {}),
  });
}
