import { allowedActions } from '#rules/actions';
import { isReadOnly } from '#rules/project';
import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';

/** Gives a function that lists what the signed-in person may do to a request. */
export function useAllowedActions() {
  const project = useProject();
  const person = { user_id: useUser().id, role: project.role, operator_of: project.operator_of };
  return (request) => (isReadOnly(project) ? [] : allowedActions(request, person));
}
