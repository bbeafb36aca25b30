import { useProjectMutation } from '@/store/project';
import { api } from '@/utils/supabase';

/** Takes `{ request, action, ...more }`, where `request` is the copy that the admin was looking at. */
export function useDecision() {
  return useProjectMutation(({ request, ...decision }) =>
    api.invoke('decide-request', { request_id: request.id, seen: request.updated_at, ...decision }),
  );
}
