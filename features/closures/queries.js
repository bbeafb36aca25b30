import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { boundsOf, overlaps } from '#rules/time';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

const COLUMNS = 'id, gate_id, equipment_id, starts_at, ends_at, reason, reopened, created_by';

/** All of a project's closures, in order of start. They are few, so one read serves every day, with or without signal. */
export const closuresQuery = (projectId) =>
  projectQuery(projectId, ['closures'], {
    watches: [{ topic: 'closures' }],
    keep: true,
    queryFn: () =>
      api.readAll((db) => db.from('closures').select(COLUMNS).eq('project_id', projectId), { sortBy: 'starts_at' }),
  });

export const useClosures = () => useQuery(closuresQuery(useProject().id));

/** The closures that touch these site days. One with neither a gate nor equipment closes the site. */
export function useClosuresOn(first, last = first) {
  const { id, time_zone } = useProject();
  const select = useCallback(
    (closures) => {
      const { from, to } = boundsOf(first, last, time_zone);
      return closures.filter((closure) => overlaps(closure.starts_at, closure.ends_at, from, to));
    },
    [first, last, time_zone],
  );
  return useQuery({ ...closuresQuery(id), select });
}

/** `{ count, requests }`: what a closure, or a draft of one, hits. A long list is cut short, but not its count. */
export function useRequestsHit({ id, gate_id, equipment_id, starts_at, ends_at }) {
  const project = useProject();
  const fields = { gate_id, equipment_id, starts_at, ends_at };
  return useQuery(
    projectQuery(project.id, ['requestsHit', fields], {
      watches: [{ topic: 'requests', from: starts_at, to: ends_at }],
      fleeting: !id,
      queryFn: () => api.rpc('requests_hit', { project_id: project.id, fields }),
    }),
  );
}

export const useCreateClosure = () =>
  useProjectMutation(({ id, ...fields }, project) =>
    api.rpc('create_closure', { project_id: project.id, closure_id: id, fields }),
  );

export const useReopenClosure = () =>
  useProjectMutation((id, project) => api.rpc('reopen_closure', { project_id: project.id, closure_id: id }));
