// Who may do what to a request. Its twin is in the migration request_rules.

const OPEN = ['pending', 'approved', 'rejected'];
export const ON_THE_BOARD = ['pending', 'approved'];

const admin = (request, person) => person.role === 'admin';
const creator = (request, person) => person.user_id === request.created_by;
const handler = (request, person) => [request.assignee_id, request.escort_id].includes(person.user_id);
const operator = (request, person) => request.equipment_ids.some((id) => person.operator_of.includes(id));
// An admin has nobody to ask, and voids.
const creatorWhoCannotVoid = (request, person) => creator(request, person) && !admin(request, person);

/** From which statuses each action starts, who may take it, and what else must hold. */
const ACTIONS = {
  edit: { from: OPEN, by: [admin, creator] },
  approve: { from: ['pending'], by: [admin] },
  reject: { from: ['pending'], by: [admin] },
  assign: { from: OPEN, by: [admin] },
  void: { from: ON_THE_BOARD, by: [admin] },
  restore: { from: ['void'], by: [admin] },
  ask_cancel: { from: ON_THE_BOARD, by: [creatorWhoCannotVoid], when: (request) => !request.cancel_asked_at },
  drop_cancel: { from: ON_THE_BOARD, by: [admin, creator], when: (request) => request.cancel_asked_at },
  arrive: { from: ['approved'], by: [admin, handler, operator], when: (request) => !request.actual_start },
  complete: { from: ['approved'], by: [admin, handler] },
  correct: {
    from: ['approved', 'completed'],
    by: [admin],
    when: (request) => request.status === 'completed' || request.actual_start,
  },
};

export const ACTION_NAMES = Object.keys(ACTIONS);

/** @param {{ user_id: string, role: string, operator_of: string[] }} person */
export function allowedActions(request, person) {
  return ACTION_NAMES.filter((name) => {
    const { from, by, when = () => true } = ACTIONS[name];
    return from.includes(request.status) && when(request) && by.some((is) => is(request, person));
  });
}
