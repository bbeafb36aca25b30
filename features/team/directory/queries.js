import { useQuery } from '@tanstack/react-query';
import { ON_THE_BOARD } from '#rules/actions';
import { LONGEST_HOURS } from '#rules/span';
import { HOUR, isoOf, msOf } from '#rules/time';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

/** `{ people, companies }`: how many of each are on the project. */
export function useTeamSize() {
  const { id } = useProject();
  return useQuery(
    projectQuery(id, ['teamSize'], {
      watches: [{ topic: 'people' }],
      queryFn: () => api.rpc('describe_team', { project_id: id }),
    }),
  );
}

function readComing(projectId, userId) {
  const earliestStart = isoOf(Date.now() - LONGEST_HOURS * HOUR);
  return api.readAll(
    (db) =>
      db
        .from('requests')
        .select()
        .eq('project_id', projectId)
        .gt('starts_at', earliestStart)
        .in('status', ON_THE_BOARD)
        .or(`created_by.eq.${userId},assignee_id.eq.${userId},escort_id.eq.${userId}`),
    { sortBy: 'starts_at', key: 'number' },
  );
}

/** The open requests, not yet over, that a person made, is assigned or escorts. */
export function useComingRequests(userId) {
  const { id } = useProject();
  return useQuery(
    projectQuery(id, ['comingRequests', userId], {
      watches: [{ topic: 'requests' }],
      queryFn: () => readComing(id, userId),
      // Here and not in the read, whose answer may be shown days later.
      select: (requests) => requests.filter((request) => msOf(request.ends_at) > Date.now()),
    }),
  );
}

export function useUpdateMember(userId) {
  return useProjectMutation((fields, project) =>
    api.rpc('update_member', { project_id: project.id, user_id: userId, fields }),
  );
}

export function useRemoveMember() {
  return useProjectMutation((userId, project) => api.rpc('remove_member', { project_id: project.id, user_id: userId }));
}
