import { useQuery } from '@tanstack/react-query';
import { Refusal } from '#rules/failures';
import { ANSWERS_AT_ONCE } from '#rules/team';
import { usePersonMutation } from '@/features/projects/queries';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { chunksOf } from '@/utils/batched';
import { api } from '@/utils/supabase';

/** The project's join code, or null while it is switched off. */
export function useJoinCode() {
  const { id } = useProject();
  return useQuery(
    projectQuery(id, ['joinCode'], {
      watches: [{ topic: 'join_code' }],
      async queryFn() {
        const [held] = await api.run((db) => db.from('join_codes').select('code').eq('project_id', id));
        return held?.code ?? null;
      },
    }),
  );
}

/** Takes true for a new code, and false for none. */
export function useSetJoinCode() {
  return useProjectMutation((on, project) =>
    api.rpc(on ? 'renew_join_code' : 'switch_off_join_code', { project_id: project.id }),
  );
}

/** Who is asking to join, the earliest first. For a member nobody is. */
export function useJoinRequests() {
  const { id, role } = useProject();
  const read = () =>
    api.readAll((db) => db.from('join_requests').select().eq('project_id', id), { sortBy: 'asked_at' });
  return useQuery(
    projectQuery(id, ['joinRequests', role], {
      watches: [{ topic: 'join_requests' }],
      queryFn: () => (role === 'admin' ? read() : []),
    }),
  );
}

/** Resolves to how many of them were still asking. */
export function useAnswerJoinRequests() {
  return useProjectMutation(async ({ userIds, letIn }, project) => {
    let answered = 0;
    for (const user_ids of chunksOf(userIds, ANSWERS_AT_ONCE)) {
      answered += await api.rpc('answer_join_requests', { project_id: project.id, user_ids, let_in: letIn });
    }
    return answered;
  });
}

/** What a code opens: `{ project_name }`, or null. A wrong one costs a try, so it is never read again unasked. */
export function useCodeLookUp(code) {
  return useQuery({
    queryKey: ['codeLookUp', code],
    meta: { fleeting: true },
    staleTime: Infinity,
    gcTime: 0,
    queryFn: () => code && api.rpc('look_up_join_code', { code }),
  });
}

export function useAskToJoin(code) {
  return usePersonMutation(async (company) => {
    if (!(await api.rpc('ask_to_join', { code, company }))) throw new Refusal(404, 'wrong_join_code');
  });
}
