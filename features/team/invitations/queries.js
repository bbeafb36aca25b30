import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ADDRESSES_AT_ONCE } from '#rules/team';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { joinPages, usePagedQuery } from '@/store/usePagedQuery';
import { api } from '@/utils/supabase';

const SEARCH_PAGE = 100;

/** For those of the addresses that are already on the project, 'member' or 'invited'. */
export function useAlreadyHere(emails) {
  const { id } = useProject();
  return useQuery(
    projectQuery(id, ['alreadyHere', emails.join()], {
      watches: [{ topic: 'people' }, { topic: 'invitations' }],
      fleeting: true,
      enabled: emails.length > 0 && emails.length <= ADDRESSES_AT_ONCE,
      queryFn: () => api.rpc('preview_invitations', { project_id: id, emails }),
      placeholderData: keepPreviousData,
    }),
  );
}

/** The invitations that nobody has answered, by address, a page at a time. */
export function useInvitationSearch(text) {
  const { id } = useProject();
  const query = text.trim();
  return usePagedQuery(
    projectQuery(id, ['invitations', query], {
      watches: [{ topic: 'invitations' }],
      fleeting: Boolean(query),
      queryFn: ({ pageParam: after }) => api.rpc('search_invitations', { project_id: id, query, after }),
      initialPageParam: '',
      getNextPageParam: (page) => (page.length === SEARCH_PAGE ? page.at(-1).email : undefined),
      placeholderData: keepPreviousData,
      select: joinPages,
    }),
  );
}

export function useInvitePeople() {
  return useProjectMutation((invitation, project) =>
    api.rpc('invite_people', { project_id: project.id, ...invitation }),
  );
}

export function useRevokeInvitations() {
  return useProjectMutation((emails, project) => api.rpc('revoke_invitations', { project_id: project.id, emails }));
}
