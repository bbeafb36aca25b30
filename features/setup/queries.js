import { useQuery } from '@tanstack/react-query';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

const LISTS = ['gates', 'equipment', 'features'];

// Padded, so that Gate 2 comes before Gate 10.
const sortKey = (item) =>
  `${item.code ?? ''} ${item.name}`.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(9, '0'));

async function readList(projectId, list) {
  const items = await api.readAll((db) => db.from(list).select().eq('project_id', projectId));
  return items
    .map(({ project_id, ...item }) => [sortKey(item), item])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, item]) => item);
}

export function useSiteLists(projectId) {
  return useQuery(
    projectQuery(projectId, ['lists'], {
      watches: LISTS.map((topic) => ({ topic })),
      keep: true,
      queryFn: async () =>
        Object.fromEntries(await Promise.all(LISTS.map(async (list) => [list, await readList(projectId, list)]))),
    }),
  );
}

/** Whether anyone else has been asked in, and whether anything has been booked. */
export function useSetupProgress() {
  const { id } = useProject();
  const rowsOf = async (table) =>
    (await api.run((db) => db.from(table).select('project_id').eq('project_id', id).limit(2))).length;
  return useQuery(
    projectQuery(id, ['setupProgress'], {
      watches: [{ topic: 'people' }, { topic: 'invitations' }, { topic: 'join_code' }, { topic: 'requests' }],
      async queryFn() {
        const [people, invitations, codes, requests] = await Promise.all(
          ['memberships', 'invitations', 'join_codes', 'requests'].map(rowsOf),
        );
        return { invited: people > 1 || invitations > 0 || codes > 0, booked: requests > 0 };
      },
    }),
  );
}

export function useUpdateProject() {
  return useProjectMutation((fields, project) => api.rpc('update_project', { project_id: project.id, fields }));
}

export function useSetArchived() {
  return useProjectMutation((archived, project) => api.rpc('set_archived', { project_id: project.id, archived }));
}

export function useSaveListItem(list) {
  return useProjectMutation(({ id, ...fields }, project) =>
    api.rpc('save_list_item', { project_id: project.id, list, item_id: id, fields }),
  );
}

export function useRemoveListItem(list) {
  return useProjectMutation((id, project) =>
    api.rpc('remove_list_item', { project_id: project.id, list, item_id: id }),
  );
}
