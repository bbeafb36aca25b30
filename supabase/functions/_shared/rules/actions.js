const OPEN = ['pending', 'approved', 'rejected'];

/** From which statuses each action starts, and who may take it besides an admin. */
const ACTIONS = {
  edit: { from: OPEN, people: (request) => [request.created_by] },
  approve: { from: ['pending'] },
  reject: { from: ['pending'] },
  assign: { from: OPEN },
  void: { from: ['pending', 'approved'] },
  restore: { from: ['void'] },
  complete: { from: ['approved'], people: (request) => [request.assignee_id, request.escort_id] },
};

export const ACTION_NAMES = Object.keys(ACTIONS);

/** @param {{ user_id: string, role: string, operator_of: string[] }} person */
export function allowedActions(request, person) {
  return ACTION_NAMES.filter((name) => {
    const { from, people } = ACTIONS[name];
    return from.includes(request.status) && (person.role === 'admin' || people?.(request).includes(person.user_id));
  });
}
