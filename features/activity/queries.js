import { useQuery } from '@tanstack/react-query';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

/** The events that changed a request, oldest first. */
export function useHistory(request) {
  return useQuery(
    projectQuery(request.project_id, ['history', request.id], {
      watches: [{ topic: 'requests', id: request.id }],
      queryFn: () =>
        api.readAll((db) => db.from('events').select().eq('request_id', request.id).not('version', 'is', null)),
    }),
  );
}
