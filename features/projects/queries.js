import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { personKey, personQuery } from '@/store/queries';
import { useRemembered } from '@/store/useRemembered';
import { api } from '@/utils/supabase';

export const useProjects = () => useQuery(personQuery(['projects'], { queryFn: () => api.rpc('list_projects') }));

export const useLastProjectId = () => useRemembered('lastProject');

export function useMyInvitations() {
  return useQuery(personQuery(['invitations'], { queryFn: () => api.rpc('list_my_invitations') }));
}

/** A write that changes what belongs to the person, such as their list of projects. */
export function usePersonMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: (_, error) => error?.key !== 'unreachable' && queryClient.invalidateQueries({ queryKey: personKey() }),
  });
}

export const useCreateProject = () => usePersonMutation((project) => api.invoke('create-project', project));

export function useAnswerInvitation(invitation) {
  return usePersonMutation((accept) => api.rpc('answer_invitation', { invitation_id: invitation.id, accept }));
}
