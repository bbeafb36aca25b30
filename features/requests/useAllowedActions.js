import { allowedActions } from '#rules/actions';
import { isReadOnly } from '#rules/project';
import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';

/** The signed-in person's place in the open project, as the rules take it. */
export function usePerson() {
  const { role, operator_of } = useProject();
  return { user_id: useUser().id, role, operator_of };
}

/** Gives a function that lists what the signed-in person may do to a request. */
export function useAllowedActions() {
  const project = useProject();
  const person = usePerson();
  return (request) => (isReadOnly(project) ? [] : allowedActions(request, person));
}
