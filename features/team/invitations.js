import { useProjectMutation } from '@/store/project';
import { api } from '@/utils/supabase';

export function useInvitePeople() {
  return useProjectMutation((invitation, project) =>
    api.rpc('invite_people', { project_id: project.id, ...invitation }),
  );
}
