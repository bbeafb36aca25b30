import { useMutation, useQuery } from '@tanstack/react-query';
import { Refusal, Unreachable } from '#rules/failures';
import { toast } from '@/components/Prompts';
import { usePersonMutation } from '@/features/projects/queries';
import { personQuery, projectKey } from '@/store/queries';
import { signOut } from '@/store/session';
import { useUserScope } from '@/store/UserScope';
import { leaveToProjects } from '@/utils/navigation';
import { api } from '@/utils/supabase';

/** The admins who could take a project over. No change feed runs outside the project, so it is read as the person's. */
export function useOtherAdmins(project) {
  const read = (db) =>
    db
      .from('memberships')
      .select('user_id, display_name, email, sort_name')
      .match({ project_id: project.id, role: 'admin' })
      .neq('user_id', project.owner_id)
      .is('removed_at', null);
  return useQuery(
    personQuery(['admins', project.id], {
      queryFn: () => api.readAll(read, { key: 'sort_name' }),
      meta: { fleeting: true },
    }),
  );
}

export function useHandOver(project) {
  return usePersonMutation(async ({ user_id, display_name }) => {
    await api.rpc('hand_over_project', { project_id: project.id, user_id });
    toast(`${display_name} now owns ${project.name}.`);
  });
}

const DELETE_TRIES = 3;

/** A deletion may succeed though its answer is lost. The next call then finds no project. */
async function deleteProject(id) {
  for (let tries = 0; tries < DELETE_TRIES; tries += 1) {
    try {
      return await api.rpc('delete_project', { project_id: id });
    } catch (failure) {
      if (failure.key === 'not_member') return;
      if (!(failure instanceof Unreachable)) throw failure;
    }
  }
  throw new Refusal(408, 'delete_unanswered');
}

export function useDeleteProject(project) {
  const { queryClient } = useUserScope();
  return usePersonMutation(async () => {
    await deleteProject(project.id);
    queryClient.removeQueries({ queryKey: projectKey(project.id) });
    toast(`${project.name} is deleted.`);
  });
}

/** Deletes the account, and then everything that this device holds for it. */
export function useDeleteAccount() {
  const { outbox, remembered, cache } = useUserScope();
  return useMutation({
    async mutationFn() {
      await api.rpc('delete_my_account');
      leaveToProjects();
      await signOut();
      toast('Your account is deleted.');
      await cache.forget();
      for (const item of outbox.store.getState().items) await outbox.discard(item.id);
      for (const key of Object.keys(remembered.store.getState())) await remembered.set(key, undefined);
    },
  });
}
