import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useProject } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { batched, chunksOf } from '@/utils/batched';
import { api } from '@/utils/supabase';

const SEARCH_PAGE = 25;
// The ids go in the address of the call, which must stay short.
const IDS_PER_CALL = 100;
const COLUMNS = 'user_id, display_name, company, role, email, phone, operator_of, removed_at';

const readMember = batched(async (projectId, userIds) => {
  const pages = await Promise.all(
    chunksOf(userIds, IDS_PER_CALL).map((ids) =>
      api.run((db) => db.from('memberships').select(COLUMNS).eq('project_id', projectId).in('user_id', ids)),
    ),
  );
  const byId = new Map(pages.flat().map((member) => [member.user_id, member]));
  return (userId) => byId.get(userId) ?? null;
});

export const memberQuery = (projectId, userId) =>
  projectQuery(projectId, ['member', userId], {
    watches: [{ topic: 'people', id: userId }],
    enabled: Boolean(userId),
    queryFn: () => readMember(projectId, userId),
  });

/** Someone who is or was on the open project. All that one screen asks for are read in one call. */
export const useMember = (userId) => useQuery(memberQuery(useProject().id, userId)).data;

/** Their name; '' for nobody, and "Someone" until it is known. */
export function useMemberName(userId) {
  const member = useMember(userId);
  return userId ? (member?.display_name ?? 'Someone') : '';
}

/** The project's people by name, a page at a time. */
export function usePeopleSearch(text) {
  const { id } = useProject();
  const query = text.trim();
  return useInfiniteQuery(
    projectQuery(id, ['people', query], {
      watches: [{ topic: 'people' }],
      keep: !query,
      fleeting: Boolean(query),
      queryFn: ({ pageParam }) => api.rpc('search_people', { project_id: id, query, after: pageParam }),
      initialPageParam: '',
      getNextPageParam: (page) => (page.length === SEARCH_PAGE ? page.at(-1).sort_name : undefined),
      placeholderData: keepPreviousData,
      select: (data) => data.pages.flat(),
    }),
  );
}
