import { keepPreviousData, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { folded } from '#rules/text';
import { useProject } from '@/store/project';
import { projectKey, projectQuery } from '@/store/queries';
import { joinPages, usePagedQuery } from '@/store/usePagedQuery';
import { batched, chunksOf } from '@/utils/batched';
import { useIsOnline } from '@/utils/connection';
import { api } from '@/utils/supabase';

// A small first page opens as fast on any team. Whoever scrolls past it gets larger ones.
const pageSize = (after) => (after ? 200 : 25);
// The ids go in the address of the call, which must stay short.
const IDS_PER_CALL = 100;
const PICK_LIST_SIZE = 250;
const COLUMNS = 'user_id, display_name, company, role, email, phone, operator_of, removed_at';

const readMember = batched(async (projectId, userIds) => {
  // One malformed id, from a link that was cut short, would fail the whole batch.
  const wellFormed = userIds.filter((id) => z.guid().safeParse(id).success);
  const pages = await Promise.all(
    chunksOf(wellFormed, IDS_PER_CALL).map((ids) =>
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

const stillHere = (reads) => reads.map((read) => read.data).filter((person) => person && !person.removed_at);

/** Those of these people who are still on the open project. */
export function useMembers(userIds) {
  const { id } = useProject();
  return useQueries({ queries: userIds.map((userId) => memberQuery(id, userId)), combine: stillHere });
}

/** Their name; '' for nobody, and "Someone" until it is known. */
export function useMemberName(userId) {
  const member = useMember(userId);
  return userId ? (member?.display_name ?? 'Someone') : '';
}

const IN_GROUP = {
  everyone: () => true,
  admins: (person) => person.role === 'admin',
  operators: (person) => person.operator_of.length > 0,
};

/** The people whom a device holds unasked, so that they can be picked with no signal. */
export const pickListQuery = (projectId) =>
  projectQuery(projectId, ['pickList'], {
    watches: [{ topic: 'people' }],
    keep: true,
    queryFn: () =>
      api.run((db) =>
        db
          .from('memberships')
          .select(COLUMNS)
          .eq('project_id', projectId)
          .is('removed_at', null)
          .order('sort_name')
          .limit(PICK_LIST_SIZE),
      ),
  });

/** Everyone whom this device has listed or named, for when there is no signal. */
function heldPeople(queryClient, projectId) {
  const held = (kind) => queryClient.getQueriesData({ queryKey: projectKey(projectId, kind) }).map(([, data]) => data);
  const listed = held('people').flatMap((list) => list?.pages.flat());
  const people = [...listed, ...held('pickList').flat(), ...held('member')].filter(Boolean);
  return [...new Map(people.map((person) => [person.user_id, person])).values()]
    .filter((person) => !person.removed_at)
    .sort((a, b) => (folded(a.display_name) < folded(b.display_name) ? -1 : 1));
}

export function matches({ display_name, company, email }, query) {
  const text = folded([display_name, company, email].join(' '));
  return folded(query)
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** A member as a query. Their row in the list on this device serves until their own is read. */
export function usePerson(userId) {
  const { id } = useProject();
  const queryClient = useQueryClient();
  const read = useQuery(memberQuery(id, userId));
  if (read.data !== undefined) return read;
  return { ...read, data: heldPeople(queryClient, id).find((person) => person.user_id === userId) };
}

const peopleQuery = (projectId, group, query) =>
  projectQuery(projectId, ['people', group, query], {
    watches: [{ topic: 'people' }],
    keep: !query,
    fleeting: Boolean(query),
    queryFn: ({ pageParam: after }) =>
      api.rpc('search_people', { project_id: projectId, query, group, after, limit: pageSize(after) }),
    initialPageParam: '',
    getNextPageParam: (page, _, after) => (page.length === pageSize(after) ? page.at(-1).sort_name : undefined),
  });

/**
 * Keeps the team's first page ready. After a change it drops the pages that someone once scrolled through, which
 * would otherwise all be read again. A list that is open keeps its own.
 */
export async function prefetchTeam(queryClient, projectId) {
  const team = peopleQuery(projectId, 'everyone', '');
  if (queryClient.getQueryCache().find({ queryKey: team.queryKey })?.isActive()) return;
  await queryClient.prefetchInfiniteQuery({ ...team, pages: 1 });
}

/**
 * The project's people by name, a page at a time. `group` is 'everyone', 'admins' or 'operators'.
 * With no signal it searches those whom this device already knows.
 */
export function usePeopleSearch(text, group = 'everyone') {
  const { id } = useProject();
  const queryClient = useQueryClient();
  const online = useIsOnline();
  const query = text.trim();
  const found = usePagedQuery({
    ...peopleQuery(id, group, query),
    placeholderData: keepPreviousData,
    select: joinPages,
  });
  const isAnswered = found.data && !found.isPlaceholderData;
  // On a dead link the call takes half a minute to fail, so being offline is reason enough.
  if (online ? isAnswered || !found.errorUpdateCount : isAnswered && !found.hasNextPage) return found;

  const held = heldPeople(queryClient, id).filter((person) => IN_GROUP[group](person) && matches(person, query));
  return held.length ? { ...found, data: held, hasNextPage: false } : found;
}
