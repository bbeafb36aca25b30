import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { forgetDownloads } from '@/store/forgetDownloads';
import { personKey, personQuery, projectKey } from '@/store/queries';
import { useRemembered } from '@/store/useRemembered';
import { api } from '@/utils/supabase';

// Someone who has just asked is standing in the induction room, looking at the screen.
const WAITING_POLL_MS = 4000;

/** The change feed covers only the open project, so this read is what clears any other that the person has lost. */
async function readProjects({ client, queryKey }) {
  const projects = await api.rpc('list_projects');
  const lost = client.getQueryData(queryKey)?.filter((held) => !projects.some(({ id }) => id === held.id));
  lost?.forEach(({ id }) => client.removeQueries({ queryKey: projectKey(id) }));
  if (lost?.length) forgetDownloads();
  return projects;
}

export const useProjects = () => useQuery(personQuery(['projects'], { queryFn: readProjects }));

export const useLastProjectId = () => useRemembered('lastProject');

export function useMyInvitations() {
  return useQuery(personQuery(['invitations'], { queryFn: () => api.rpc('list_my_invitations') }));
}

async function readMyJoinRequests({ client, queryKey }) {
  const asking = await api.rpc('list_my_join_requests');
  const someAnswered = client.getQueryData(queryKey)?.length > asking.length;
  if (someAnswered) await client.invalidateQueries({ queryKey: personKey('projects') }, { cancelRefetch: false });
  return asking;
}

export function useMyJoinRequests() {
  const inFront = useIsFocused();
  return useQuery(
    personQuery(['joinRequests'], {
      queryFn: readMyJoinRequests,
      refetchInterval: ({ state }) => inFront && state.data?.some((asking) => !asking.declined) && WAITING_POLL_MS,
    }),
  );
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

export function useWithdrawJoinRequest(joinRequest) {
  return usePersonMutation(() => api.rpc('withdraw_join_request', { join_request_id: joinRequest.id }));
}

export const useEndMyMembership = () => usePersonMutation((id) => api.rpc('leave_project', { project_id: id }));
